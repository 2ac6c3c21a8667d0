export { ensureGazetteer as setup } from "../../scripts/gazetteer/ensure";
