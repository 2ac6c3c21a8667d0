import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { spacing } from "@/constants/theme";
import { Stack } from "../Layout";
import { OfflineBanner } from "../OfflineBanner";
import { Screen } from "../Screen";

/** The centred column of the screens that come before a role's own. */
export function AuthPage({ children }: { children: ReactNode }): ReactElement {
  return (
    <SafeAreaView role="main" edges={["top"]} style={styles.page}>
      <Screen column="narrow" centered top={<OfflineBanner />}>
        <Stack gap="lg" style={styles.content}>
          {children}
        </Stack>
      </Screen>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { paddingTop: spacing.lg },
});
