import { createContext, use, useMemo, type ReactElement, type ReactNode } from "react";
import { useColorScheme } from "react-native";
import { buildTheme, type Accent, type Theme } from "@/constants/theme";
import { useTextScale } from "@/platform/text-size";
import { usePreferences } from "@/stores/preferences";

const ThemeContext = createContext<Theme>(buildTheme(false, "vendor", 1));

/** Nest one to draw a part of the page in the other role's accent. */
export function ThemeProvider({ role, children }: { role: Accent; children: ReactNode }): ReactElement {
  const system = useColorScheme();
  const choice = usePreferences((preferences) => preferences.theme);
  const dark = (choice === "system" ? system : choice) === "dark";
  const textScale = useTextScale();
  const theme = useMemo(() => buildTheme(dark, role, textScale), [dark, role, textScale]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
