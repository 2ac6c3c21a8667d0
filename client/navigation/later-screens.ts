// Every screen that the app cannot open on, loaded as one file once the first is showing. One file, because
// Metro loads at the start whatever two late files share.
export { RoleSetupScreen } from "@/screens/auth/RoleSetupScreen";
export { AccountScreen } from "@/screens/common/AccountScreen";
export { AlertsScreen } from "@/screens/common/AlertsScreen";
export { ChangePasswordScreen } from "@/screens/common/ChangePasswordScreen";
export { EditProfileScreen } from "@/screens/common/EditProfileScreen";
export { MetricRowsScreen } from "@/screens/common/MetricRowsScreen";
export { MetricsScreen } from "@/screens/common/MetricsScreen";
export { RateScreen } from "@/screens/common/RateScreen";
export { RecordScreen } from "@/screens/common/RecordScreen";
export { JobRunScreen } from "@/screens/operator/JobRunScreen";
export { JobsScreen } from "@/screens/operator/JobsScreen";
export { MyBidsScreen } from "@/screens/operator/MyBidsScreen";
export { OperatorRequestScreen } from "@/screens/operator/OperatorRequestScreen";
export { EditRequestScreen } from "@/screens/vendor/EditRequestScreen";
export { ImportScreen } from "@/screens/vendor/ImportScreen";
export { PostScreen } from "@/screens/vendor/PostScreen";
export { TrackingScreen } from "@/screens/vendor/TrackingScreen";
export { VendorRequestScreen } from "@/screens/vendor/VendorRequestScreen";
