import { EditRequestScreen } from "@/screens/vendor/EditRequestScreen";
import { ImportScreen } from "@/screens/vendor/ImportScreen";
import { PostScreen } from "@/screens/vendor/PostScreen";
import { RequestsScreen } from "@/screens/vendor/RequestsScreen";
import { TrackingScreen } from "@/screens/vendor/TrackingScreen";
import { VendorRequestScreen } from "@/screens/vendor/VendorRequestScreen";
import { COMMON_SCREENS } from "./common-screens";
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
      component: PostScreen,
    },
    ...COMMON_SCREENS.tabs,
  ],
  stack: [
    { name: "VendorRequest", path: "requests/:id", title: "Request", component: VendorRequestScreen },
    { name: "Tracking", path: "requests/:id/tracking", title: "Tracking", component: TrackingScreen },

    { name: "EditRequest", path: "requests/:id/edit", title: "Edit request", component: EditRequestScreen },

    { name: "Import", path: "import", title: "Import requests", component: ImportScreen },
    ...COMMON_SCREENS.stack,
  ],
};
