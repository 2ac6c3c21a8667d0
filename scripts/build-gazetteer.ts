import { ensureGazetteer } from "./gazetteer/ensure";

void ensureGazetteer();
