import { MarketplaceScreen } from "@/screens/operator/MarketplaceScreen";
import { MyBidsScreen } from "@/screens/operator/MyBidsScreen";
import { OperatorRequestScreen } from "@/screens/operator/OperatorRequestScreen";
import { JobRunScreen } from "@/screens/operator/JobRunScreen";
import { JobsScreen } from "@/screens/operator/JobsScreen";
import { COMMON_SCREENS } from "./common-screens";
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
    { name: "MyBids", path: "bids", title: "My Bids", icon: "tag", component: MyBidsScreen },

    { name: "Jobs", path: "jobs", title: "Jobs", icon: "truck", component: JobsScreen },
    ...COMMON_SCREENS.tabs,
  ],
  stack: [
    { name: "OperatorRequest", path: "requests/:id", title: "Request", component: OperatorRequestScreen },

    { name: "JobRun", path: "jobs/:id", title: "Job", component: JobRunScreen, over: "Jobs" },
    ...COMMON_SCREENS.stack,
  ],
};
