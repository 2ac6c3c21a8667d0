import { setBackgroundColorAsync } from "expo-system-ui";

/** Matches what the system draws behind and around the app to the theme. */
export function paintSystem(page: string, _dark: boolean): void {
  void setBackgroundColorAsync(page);
}
