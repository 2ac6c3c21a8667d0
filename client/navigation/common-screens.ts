import { later } from "./later";
import type { ScreenMap } from "./screen-map";

export const COMMON_SCREENS: ScreenMap = {
  tabs: [
    {
      name: "Metrics",
      path: "metrics",
      title: "Metrics",
      icon: "bar-chart-2",
      column: "full",
      component: later("MetricsScreen"),
    },
    { name: "Account", path: "account", title: "Account", icon: "user", component: later("AccountScreen") },
  ],
  stack: [
    {
      name: "MetricRows",
      path: "metrics/rows",
      title: "Behind the figure",
      component: later("MetricRowsScreen"),
      over: "Metrics",
    },
    {
      name: "Record",
      path: "history/:id",
      title: "Delivery",
      component: later("RecordScreen"),
      over: "Metrics",
    },
    {
      name: "Rate",
      path: "history/:id/rate",
      title: "Rate",
      component: later("RateScreen"),
      over: "Metrics",
    },
    { name: "Alerts", path: "alerts", title: "Alerts", component: later("AlertsScreen") },
    {
      name: "EditProfile",
      path: "account/profile",
      title: "Edit profile",
      component: later("EditProfileScreen"),
      over: "Account",
    },
    {
      name: "ChangePassword",
      path: "account/password",
      title: "Change password",
      component: later("ChangePasswordScreen"),
      over: "Account",
    },
  ],
};
