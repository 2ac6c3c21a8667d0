import type { FieldError, FieldPath, FieldValues, UseFormReturn } from "react-hook-form";
import type { Problems } from "@shared/rules/problems";
import type { ApiError } from "./api-error";

/** The shared rules' verdict, as a resolver gives it. */
export function fieldErrors(problems: Problems): Record<string, FieldError> {
  return Object.fromEntries(
    Object.entries(problems).map(([name, message]) => [name, { type: "rule", message }]),
  );
}

/** Puts a refusal under the fields that it names, or else on the form as `errors.root`. */
export function showRefusal<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, "setError" | "getValues">,
  { fields, message }: Pick<ApiError, "fields" | "message">,
): void {
  const named = Object.entries(fields).filter(([name]) => name in form.getValues());
  named.forEach(([name, problem], index) =>
    form.setError(name as FieldPath<Values>, { message: problem }, { shouldFocus: index === 0 }),
  );
  if (named.length === 0) form.setError("root", { message: Object.values(fields)[0] ?? message });
}
