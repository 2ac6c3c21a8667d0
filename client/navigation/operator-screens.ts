import { MarketplaceScreen } from "@/screens/operator/MarketplaceScreen";
import { COMMON_SCREENS } from "./common-screens";
import { later } from "./later";
import type { ScreenMap } from "./screen-map";

export const OPERATOR_SCREENS: ScreenMap = {
  tabs: [
    {
      name: "Marketplace",
      path: "marketplace",
      title: "Marketplace",
      icon: "compass",
      component: MarketplaceScreen,
    },
    { name: "MyBids", path: "bids", title: "My Bids", icon: "tag", component: later("MyBidsScreen") },
    { name: "Jobs", path: "jobs", title: "Jobs", icon: "truck", component: later("JobsScreen") },
    ...COMMON_SCREENS.tabs,
  ],
  stack: [
    {
      name: "OperatorRequest",
      path: "requests/:id",
      title: "Request",
      component: later("OperatorRequestScreen"),
    },
    { name: "JobRun", path: "jobs/:id", title: "Job", component: later("JobRunScreen"), over: "Jobs" },
    ...COMMON_SCREENS.stack,
  ],
};
