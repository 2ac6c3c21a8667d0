import { useId, useState, type ReactElement } from "react";
import { Platform, StyleSheet, View, type TextInputKeyPressEvent } from "react-native";
import { Field, Icon, Stack, Text, Touchable, type FieldProps, type IconName } from "@/components";
import { radius, sizes, spacing } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";

export interface Suggestion {
  icon: IconName;
  title: string;
  detail: string;
  choose: () => void;
}

interface Props extends FieldProps {
  suggestions: readonly Suggestion[];
}

/** React Native knows no list box. In a browser, pressing one must not take the focus from the field. */
const LIST_BOX = Platform.select<object>({
  web: { role: "listbox", onMouseDown: (event: Event) => event.preventDefault() },
  default: { role: "list" },
});

/** A text field with suggestions under it. The arrow keys walk them, Enter takes one, Escape shuts them. */
export function SuggestField({
  suggestions,
  onChangeText,
  onFocus,
  onBlur,
  onSubmitEditing,
  ...field
}: Props): ReactElement {
  const { colors } = useTheme();
  const listId = useId();
  const [open, setOpen] = useState(false);
  const [marked, setMarked] = useState(-1);
  const shown = open ? suggestions : [];

  const show = (visible: boolean): void => {
    setOpen(visible);
    setMarked(-1);
  };

  const take = ({ choose }: Suggestion): void => {
    show(false);
    choose();
  };

  const onKeyPress = (event: TextInputKeyPressEvent): void => {
    const { key } = event.nativeEvent;
    if (key === "Escape") show(false);
    if (key !== "ArrowDown" && key !== "ArrowUp") return;
    event.preventDefault();
    setOpen(true);
    setMarked(key === "ArrowDown" ? Math.min(marked + 1, suggestions.length - 1) : Math.max(marked - 1, -1));
  };

  return (
    <Stack gap="xs">
      <Field
        {...field}
        role="combobox"
        aria-expanded={shown.length > 0}
        aria-autocomplete="list"
        aria-controls={shown.length > 0 ? listId : undefined}
        aria-activedescendant={shown[marked] && `${listId}-${marked}`}
        autoComplete="off"
        autoCorrect={false}
        onKeyPress={onKeyPress}
        onChangeText={(text) => {
          show(true);
          onChangeText?.(text);
        }}
        onFocus={(event) => {
          show(!field.value);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          show(false);
          onBlur?.(event);
        }}
        onSubmitEditing={(event) => {
          const suggestion = shown[marked];
          if (suggestion) take(suggestion);
          else onSubmitEditing?.(event);
        }}
      />
      {shown.length > 0 && (
        <View
          {...LIST_BOX}
          id={listId}
          aria-label="Suggestions"
          style={[styles.list, { borderColor: colors.border }]}
        >
          {shown.map((suggestion, index) => (
            <Touchable
              key={index}
              id={`${listId}-${index}`}
              role="option"
              tabIndex={-1}
              aria-selected={index === marked}
              onPress={() => take(suggestion)}
              style={[styles.option, index === marked && { backgroundColor: colors.card }]}
            >
              <Icon name={suggestion.icon} size={18} color={index === marked ? "accent" : "muted"} />
              <Stack gap="none" grow>
                <Text variant="small" bold numberOfLines={2}>
                  {suggestion.title}
                </Text>
                <Text variant="caption" color="muted" numberOfLines={1}>
                  {suggestion.detail}
                </Text>
              </Stack>
            </Touchable>
          ))}
        </View>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  list: { borderWidth: 1, borderRadius: radius.control, overflow: "hidden" },
  option: {
    minHeight: sizes.input,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
});
