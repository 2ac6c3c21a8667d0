import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import {
  getFocusedRouteNameFromRoute,
  type ParamListBase,
  type StackNavigationState,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { StackParams, TabParams } from "@/constants/routes";
import { useAlertDelivery } from "@/hooks/useAlertDelivery";
import { openScreen, type Dispatcher } from "@/hooks/useAppNavigation";
import { useLiveSession } from "@/hooks/useLiveSession";
import { useWide } from "@/hooks/useWide";
import { AppHeader } from "./AppHeader";
import { JobUpkeep } from "./JobUpkeep";
import type { ScreenMap, TabEntry } from "./screen-map";
import { screenLayout, WhileFocused } from "./ScreenFrame";
import { Sidebar } from "./Sidebar";
import { TabBar } from "./TabBar";

const Stack = createNativeStackNavigator<StackParams>();
const Tab = createBottomTabNavigator<TabParams>();

const requestIn = (params?: object): string | undefined =>
  params && "id" in params ? String(params.id) : undefined;

function Tabs({ tabs }: { tabs: TabEntry[] }): ReactElement {
  return (
    <Tab.Navigator
      backBehavior="history"
      screenLayout={(screen) => <WhileFocused grow>{screenLayout(screen)}</WhileFocused>}
      tabBar={(bar) => <TabBar tabs={tabs} {...bar} />}
    >
      {tabs.map(({ name, title, component, column }, index) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title,
            header: ({ options }) => (
              <WhileFocused>
                <AppHeader
                  home={index === 0}
                  title={options.title}
                  column={column}
                  right={options.headerRight?.({ canGoBack: false })}
                />
              </WhileFocused>
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}

interface FrameProps {
  tabs: TabEntry[];
  state: StackNavigationState<ParamListBase>;
  navigation: Dispatcher;
  children: ReactNode;
}

/** Stands around every screen of a role for as long as it is signed in. */
function Frame({ tabs, state, navigation, children }: FrameProps): ReactElement {
  const wide = useWide();
  useLiveSession();
  const top = state.routes.at(-1);
  useAlertDelivery(navigation, requestIn(top?.params));
  const [base] = state.routes;
  const tab = (base && getFocusedRouteNameFromRoute(base)) ?? tabs[0]?.name;
  const current = top?.name === "Alerts" ? "Alerts" : tab;
  return (
    <View style={styles.frame}>
      <JobUpkeep navigation={navigation} showing={requestIn(top?.params)} />
      {wide && <Sidebar tabs={tabs} current={current} onOpen={(name) => openScreen(navigation, name)} />}
      <View role="main" style={styles.content}>
        {children}
      </View>
    </View>
  );
}

export function RoleNavigator({ tabs, stack }: ScreenMap): ReactElement {
  return (
    <Stack.Navigator screenLayout={screenLayout} layout={(frame) => <Frame tabs={tabs} {...frame} />}>
      <Stack.Screen name="Tabs" options={{ headerShown: false }}>
        {() => <Tabs tabs={tabs} />}
      </Stack.Screen>
      {stack.map(({ name, title, component, column }) => (
        <Stack.Screen
          key={name}
          name={name}
          component={component}
          // Another request is another screen, with nothing typed for the last one left in it.
          getId={({ params }) => requestIn(params)}
          options={{
            title,
            header: ({ options, navigation }) => (
              <AppHeader
                title={options.title}
                column={column}
                onBack={navigation.goBack}
                right={options.headerRight?.({ canGoBack: true })}
              />
            ),
          }}
        />
      ))}
    </Stack.Navigator>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: "row" },
  content: { flex: 1 },
});
