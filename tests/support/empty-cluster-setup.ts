export { ensureEmptyCluster as setup } from "../../scripts/empty-cluster";
