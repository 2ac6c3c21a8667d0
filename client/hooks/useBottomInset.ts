import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { use } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

interface BottomInset {
  /** The padding that keeps content off the home bar. A tab bar has it already. */
  padding: number;
  /** How far above the window's edge the padded content ends. */
  offset: number;
}

export function useBottomInset(): BottomInset {
  const tabBar = use(BottomTabBarHeightContext) ?? 0;
  const { bottom } = useSafeAreaInsets();
  return tabBar > 0 ? { padding: 0, offset: tabBar } : { padding: bottom, offset: bottom };
}
