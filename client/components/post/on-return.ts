import type { TextInputProps } from "react-native";

/** Makes the return key carry on with `action`, and keeps the keyboard up meanwhile. */
export function onReturn(action: () => void): TextInputProps {
  // react-native-web reads only the older `blurOnSubmit`.
  return {
    enterKeyHint: "next",
    submitBehavior: "submit",
    blurOnSubmit: false,
    onSubmitEditing: () => action(),
  };
}
