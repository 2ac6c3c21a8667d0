import type { NavigatorScreenParams } from "@react-navigation/native";

type ById = { id: string };

export type PeriodParams = { days?: string; from?: string; to?: string };

export type TabParams = {
  Requests: undefined;
  Post: { again?: string } | undefined;
  Marketplace: undefined;
  MyBids: undefined;
  Jobs: undefined;
  Metrics: PeriodParams | undefined;
  Account: undefined;
};

/** Params travel in the address on the web, so each is a string. */
export type StackParams = {
  SignIn: undefined;
  SignUp: undefined;
  RoleSetup: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  VendorRequest: ById;
  EditRequest: ById;
  Import: undefined;
  Tracking: ById;
  OperatorRequest: ById;
  JobRun: ById;
  Record: ById;
  Rate: ById;
  MetricRows: PeriodParams & { figure: string; currency?: string };
  Alerts: undefined;
  EditProfile: undefined;
  ChangePassword: undefined;
};

export type ScreenParams = TabParams & StackParams;

export const TAB_NAMES: string[] = [
  "Requests",
  "Post",
  "Marketplace",
  "MyBids",
  "Jobs",
  "Metrics",
  "Account",
] satisfies (keyof TabParams)[];
