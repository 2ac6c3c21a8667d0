import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState, type ComponentProps, type ReactElement } from "react";
import { Linking, StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import type { StackParams } from "@/constants/routes";
import { useSession } from "@/contexts/SessionContext";
import { useTheme } from "@/contexts/ThemeContext";
import { paintSystem } from "@/platform/system-look";
import { SignInScreen } from "@/screens/auth/SignInScreen";
import { SignUpScreen } from "@/screens/auth/SignUpScreen";
import { later, preloadScreens } from "./later";
import { roleLinks, SETUP_LINKS, SIGNED_OUT_LINKS, stateFromUrl } from "./links";
import { OPERATOR_SCREENS } from "./operator-screens";
import { RoleNavigator } from "./RoleNavigator";
import { screenLayout } from "./ScreenFrame";
import { VENDOR_SCREENS } from "./vendor-screens";

const Stack = createNativeStackNavigator<StackParams>();

const RoleSetupScreen = later("RoleSetupScreen");

const ROLES = {
  vendor: { screens: VENDOR_SCREENS, links: roleLinks("vendor", VENDOR_SCREENS) },
  operator: { screens: OPERATOR_SCREENS, links: roleLinks("operator", OPERATOR_SCREENS) },
};

function Container(props: ComponentProps<typeof NavigationContainer<StackParams>>): ReactElement {
  const { colors, dark } = useTheme();
  useEffect(preloadScreens, []);
  const base = dark ? DarkTheme : DefaultTheme;
  useEffect(() => paintSystem(colors.page, dark), [colors.page, dark]);
  return (
    <SafeAreaView edges={["left", "right"]} style={[styles.page, { backgroundColor: colors.page }]}>
      <StatusBar style={dark ? "light" : "dark"} />
      <NavigationContainer
        theme={{
          ...base,
          colors: { ...base.colors, background: colors.page, card: colors.page, primary: colors.accent },
        }}
        documentTitle={{
          formatter: (options) => (options?.title ? `${options.title} · Courier` : "Courier"),
        }}
        {...props}
      />
    </SafeAreaView>
  );
}

export function RootNavigator(): ReactElement {
  const { token, profile } = useSession();

  // The link that started the app waits for a sign-in, and is followed only once.
  const [launchLink, setLaunchLink] = useState<string | null>(null);
  const [followed, setFollowed] = useState(false);
  useEffect(() => {
    void Linking.getInitialURL().then(setLaunchLink);
  }, []);

  if (profile) {
    const { screens, links } = ROLES[profile.role];
    return (
      <Container
        key={profile.id}
        linking={followed ? { ...links, getInitialURL: () => null } : links}
        initialState={launchLink && !followed ? stateFromUrl(launchLink, links) : undefined}
        onReady={() => setFollowed(true)}
      >
        <RoleNavigator {...screens} />
      </Container>
    );
  }
  return (
    <Container key={token ? "setup" : "signed-out"} linking={token ? SETUP_LINKS : SIGNED_OUT_LINKS}>
      <Stack.Navigator screenLayout={screenLayout} screenOptions={{ headerShown: false }}>
        {token ? (
          <Stack.Screen name="RoleSetup" component={RoleSetupScreen} options={{ title: "Set up" }} />
        ) : (
          <>
            <Stack.Screen name="SignIn" component={SignInScreen} options={{ title: "Sign in" }} />
            <Stack.Screen name="SignUp" component={SignUpScreen} options={{ title: "Create account" }} />
          </>
        )}
      </Stack.Navigator>
    </Container>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
});
