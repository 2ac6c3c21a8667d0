import { AccountScreen } from "@/screens/common/AccountScreen";
import { AlertsScreen } from "@/screens/common/AlertsScreen";
import { ChangePasswordScreen } from "@/screens/common/ChangePasswordScreen";
import { EditProfileScreen } from "@/screens/common/EditProfileScreen";
import { MetricRowsScreen } from "@/screens/common/MetricRowsScreen";
import { MetricsScreen } from "@/screens/common/MetricsScreen";
import { RateScreen } from "@/screens/common/RateScreen";
import { RecordScreen } from "@/screens/common/RecordScreen";
import type { ScreenMap } from "./screen-map";

export const COMMON_SCREENS: ScreenMap = {
  tabs: [
    {
      name: "Metrics",
      path: "metrics",
      title: "Metrics",
      icon: "bar-chart-2",
      column: "full",
      component: MetricsScreen,
    },
    { name: "Account", path: "account", title: "Account", icon: "user", component: AccountScreen },
  ],
  stack: [
    { name: "MetricRows", path: "metrics/rows", title: "Behind the figure", component: MetricRowsScreen },
    { name: "Record", path: "history/:id", title: "Delivery", component: RecordScreen },
    { name: "Rate", path: "history/:id/rate", title: "Rate", component: RateScreen },
    { name: "Alerts", path: "alerts", title: "Alerts", component: AlertsScreen },
    { name: "EditProfile", path: "account/profile", title: "Edit profile", component: EditProfileScreen },
    {
      name: "ChangePassword",
      path: "account/password",
      title: "Change password",
      component: ChangePasswordScreen,
    },
  ],
};
