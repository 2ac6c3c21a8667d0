import { getStateFromPath, type LinkingOptions } from "@react-navigation/native";
import type { Role } from "@shared/rules/lifecycle";
import type { StackParams } from "@/constants/routes";
import type { ScreenMap } from "./screen-map";

type Links = LinkingOptions<StackParams>;

const PREFIXES = ["courier://"];

export function roleLinks(role: Role, { tabs, stack }: ScreenMap): Links {
  const paths = (entries: { name: string; path: string }[]): Record<string, string> =>
    Object.fromEntries(entries.map(({ name, path }) => [name, `${role}/${path}`]));
  return {
    prefixes: PREFIXES,
    // With the tabs beneath it, a screen opened by a link has somewhere to go back to.
    config: { initialRouteName: "Tabs", screens: { Tabs: { screens: paths(tabs) }, ...paths(stack) } },
    getStateFromPath: (path, config) => {
      const state = getStateFromPath(path, config) ?? { routes: [{ name: "Tabs" }] };
      const top = state.routes[1];
      const over = stack.find(({ name }) => name === top?.name)?.over;
      return top && over
        ? { ...state, routes: [{ name: "Tabs", state: { routes: [{ name: over }] } }, top] }
        : state;
    },
  };
}

export const SIGNED_OUT_LINKS: Links = {
  prefixes: PREFIXES,
  config: { initialRouteName: "SignIn", screens: { SignIn: "welcome", SignUp: "welcome/create-account" } },
};

export const SETUP_LINKS: Links = { prefixes: PREFIXES, config: { screens: { RoleSetup: "welcome/setup" } } };

/** The screen of this role that `url` names, or else its first tab. */
export function stateFromUrl(url: string, links: Links): ReturnType<typeof getStateFromPath> {
  return links.getStateFromPath?.(url.replace(/^https?:\/\/[^/]+|^courier:\/\//, ""), links.config);
}
