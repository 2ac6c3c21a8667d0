import { readdirSync, statSync } from "node:fs";
import { GAZETTEER_PATH } from "../../server/integrations/geocoder/gazetteer-file";
import { packagePath } from "../../server/paths";

const changedAt = (path: string): number => statSync(path, { throwIfNoEntry: false })?.mtimeMs ?? 0;

/** Builds the town file if it is missing, or older than the code that decides what it holds. */
export async function ensureGazetteer(): Promise<void> {
  const sources = [
    ...readdirSync(packagePath("scripts/gazetteer")).map((name) => `scripts/gazetteer/${name}`),
    "server/integrations/geocoder/gazetteer-file.ts",
    "server/integrations/geocoder/words.ts",
  ];
  if (sources.every((source) => changedAt(packagePath(source)) < changedAt(GAZETTEER_PATH))) return;
  console.log("Building the list of towns…");
  const { buildGazetteer } = await import("./build");
  await buildGazetteer();
}
