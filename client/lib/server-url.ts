import { build } from "@/platform/build";
import { usePreferences } from "@/stores/preferences";

export function serverUrl(): string {
  return usePreferences.getState().serverUrl ?? build.serverUrl;
}
