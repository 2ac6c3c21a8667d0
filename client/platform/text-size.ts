import { useWindowDimensions, type TextStyle } from "react-native";

export function useTextScale(): number {
  return useWindowDimensions().fontScale;
}

/** What enlarges text of this size by `scale`. A phone does it unasked. */
export function enlarged(_size: { fontSize: number; lineHeight?: number }, _scale: number): TextStyle | null {
  return null;
}
