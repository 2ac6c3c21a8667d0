import {
  CommonActions,
  StackActions,
  useNavigation,
  useRoute,
  type NavigationAction,
  type RouteProp,
} from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";
import { useMemo } from "react";
import { TAB_NAMES, type ScreenParams } from "@/constants/routes";

type AppNavigation = NativeStackNavigationProp<ScreenParams>;

export interface Dispatcher {
  dispatch: (action: NavigationAction) => void;
}

/** Opens a screen, or goes back to it if it is open already. A tab is reached by name from any depth. */
export function openScreen(navigation: Dispatcher, name: keyof ScreenParams, params?: object): void {
  navigation.dispatch(
    TAB_NAMES.includes(name)
      ? StackActions.popTo("Tabs", { screen: name, params })
      : CommonActions.navigate(name, params, { pop: true }),
  );
}

/** React Navigation's object, with `openScreen` as its `navigate`. */
export function useAppNavigation(): AppNavigation {
  const navigation = useNavigation<AppNavigation>();
  return useMemo(() => {
    const navigate = (name: keyof ScreenParams, params?: object): void =>
      openScreen(navigation, name, params);
    return { ...navigation, navigate } as AppNavigation;
  }, [navigation]);
}

export function useParams<Name extends keyof ScreenParams>(): ScreenParams[Name] {
  return useRoute<RouteProp<ScreenParams, Name>>().params as ScreenParams[Name];
}
