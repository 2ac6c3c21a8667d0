import type { ComponentType } from "react";
import type { IconName } from "@/components";
import type { StackParams, TabParams } from "@/constants/routes";
import type { Column } from "@/constants/theme";

interface ScreenEntry<Name> {
  name: Name;
  /** Its address below the role's own, on the web and in links. */
  path: string;
  title: string;
  component: ComponentType;
  /** The width of its content, which the header lines up with on a wide screen. */
  column?: Column;
}

export type TabEntry = ScreenEntry<keyof TabParams> & { icon: IconName; label?: string };
export type StackEntry = ScreenEntry<keyof StackParams> & {
  /** The tab that Back leads to after a link or a reload, if not the first. */
  over?: keyof TabParams;
};

/** All of one role's screens. The navigators, the tab bar, the sidebar and the links are drawn from it. */
export interface ScreenMap {
  tabs: TabEntry[];
  /** Screens that open over the tabs. */
  stack: StackEntry[];
}
