import { RequestsScreen } from "@/screens/vendor/RequestsScreen";
import { COMMON_SCREENS } from "./common-screens";
import { later } from "./later";
import type { ScreenMap } from "./screen-map";

export const VENDOR_SCREENS: ScreenMap = {
  tabs: [
    { name: "Requests", path: "requests", title: "Requests", icon: "list", component: RequestsScreen },
    {
      name: "Post",
      path: "post",
      title: "Post a request",
      label: "Post",
      icon: "plus-circle",
      component: later("PostScreen"),
    },
    ...COMMON_SCREENS.tabs,
  ],
  stack: [
    {
      name: "VendorRequest",
      path: "requests/:id",
      title: "Request",
      component: later("VendorRequestScreen"),
    },
    {
      name: "Tracking",
      path: "requests/:id/tracking",
      title: "Tracking",
      component: later("TrackingScreen"),
    },
    {
      name: "EditRequest",
      path: "requests/:id/edit",
      title: "Edit request",
      component: later("EditRequestScreen"),
    },
    {
      name: "Import",
      path: "import",
      title: "Import requests",
      component: later("ImportScreen"),
      over: "Post",
    },
    ...COMMON_SCREENS.stack,
  ],
};
