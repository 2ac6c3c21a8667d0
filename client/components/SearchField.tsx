import type { ReactElement } from "react";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { Input, InputAction, type InputProps } from "./Input";

interface Props extends InputProps {
  /** Not drawn: it names the field for a screen reader, and is the default placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...input }: Props): ReactElement {
  return (
    <Input
      role="searchbox"
      aria-label={label}
      placeholder={label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      left={<Icon name="search" size={18} color="muted" />}
      right={
        input.value !== "" && (
          <InputAction>
            <IconButton icon="x" label="Clear" color="muted" onPress={() => input.onChangeText("")} />
          </InputAction>
        )
      }
      {...input}
    />
  );
}
