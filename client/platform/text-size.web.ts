import type { TextStyle } from "react-native";

const USUAL_FONT_SIZE = 16;

// react-native-web sizes text in pixels, which the browser's font size setting leaves alone.
const SCALE = Math.max(1, parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_FONT_SIZE);

export function useTextScale(): number {
  return SCALE;
}

export function enlarged(
  { fontSize, lineHeight }: { fontSize: number; lineHeight?: number },
  scale: number,
): TextStyle | null {
  return scale === 1 ? null : { fontSize: fontSize * scale, lineHeight: lineHeight && lineHeight * scale };
}
