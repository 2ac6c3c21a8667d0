export * from "./accounts";
export * from "./columns";
export * from "./jobs";
export * from "./requests";
