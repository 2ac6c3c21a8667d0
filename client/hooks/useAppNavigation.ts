import { StackActions, useNavigation, useRoute, type RouteProp } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";
import { useMemo } from "react";
import { TAB_NAMES, type ScreenParams } from "@/constants/routes";

type AppNavigation = NativeStackNavigationProp<ScreenParams>;

/** React Navigation's object, whose `navigate` also reaches a tab by name from any depth. */
export function useAppNavigation(): AppNavigation {
  const navigation = useNavigation<AppNavigation>();
  return useMemo(() => {
    const navigate = (name: string, params?: object): void =>
      navigation.dispatch(
        TAB_NAMES.includes(name)
          ? StackActions.popTo("Tabs", { screen: name, params })
          : { type: "NAVIGATE", payload: { name, params } },
      );
    return { ...navigation, navigate } as AppNavigation;
  }, [navigation]);
}

export function useParams<Name extends keyof ScreenParams>(): ScreenParams[Name] {
  return useRoute<RouteProp<ScreenParams, Name>>().params as ScreenParams[Name];
}
