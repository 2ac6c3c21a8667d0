import { useState, type ReactElement } from "react";
import { useController, type Control, type FieldPath, type FieldValues } from "react-hook-form";
import { IconButton } from "./IconButton";
import { Input, InputAction, type InputProps } from "./Input";
import { Labelled, type LabelledProps } from "./Labelled";

export interface FieldProps extends LabelledProps, InputProps {
  /** Hides the text, with an eye that shows it. */
  password?: boolean;
}

export function Field({ label, optional, hint, error, password, ...input }: FieldProps): ReactElement {
  const [shown, setShown] = useState(false);
  const secret: InputProps = {
    secureTextEntry: !shown,
    autoCapitalize: "none",
    autoCorrect: false,
    right: (
      <InputAction>
        <IconButton
          icon={shown ? "eye-off" : "eye"}
          label={shown ? "Hide what I typed" : "Show what I typed"}
          color="muted"
          onPress={() => setShown(!shown)}
        />
      </InputAction>
    ),
  };
  return (
    <Labelled label={label} optional={optional} hint={hint} error={error}>
      <Input aria-label={label} invalid={Boolean(error)} {...(password && secret)} {...input} />
    </Labelled>
  );
}

interface FormFieldProps<Values extends FieldValues, Output> extends FieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A Field bound to one text value of a form. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: FormFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Field
      ref={ref}
      value={value ?? ""}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...rest}
    />
  );
}
