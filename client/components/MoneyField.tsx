import type { ReactElement } from "react";
import { currencyDecimals, currencySymbol } from "@shared/rules/money";
import { Field, type FieldProps } from "./Field";
import { Text } from "./Text";

/** Holds an amount as it was typed. `readMoney` says what it means. */
export function MoneyField({ currency, ...field }: FieldProps & { currency: string }): ReactElement {
  return (
    <Field
      inputMode={currencyDecimals(currency) > 0 ? "decimal" : "numeric"}
      autoComplete="off"
      maxLength={24}
      left={<Text color="muted">{currencySymbol(currency)}</Text>}
      {...field}
    />
  );
}
