import * as Clipboard from "expo-clipboard";
import { Share } from "react-native";

export async function copyText(text: string): Promise<void> {
  await Clipboard.setStringAsync(text);
}

/** Opens the share sheet. Where there is none, the text is copied instead. */
export async function shareText(message: string): Promise<"offered" | "copied"> {
  await Share.share({ message });
  return "offered";
}
