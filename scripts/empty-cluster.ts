import { existsSync, mkdirSync, renameSync, writeFileSync } from "node:fs";
import { dirname } from "node:path";
import { PGlite } from "@electric-sql/pglite";
import { EMPTY_CLUSTER_PATH } from "../server/storage/engines/empty-cluster";

export async function ensureEmptyCluster(): Promise<void> {
  if (existsSync(EMPTY_CLUSTER_PATH)) return;
  console.log("Building the empty database…");
  const pglite = await PGlite.create();
  const archive = await pglite.dumpDataDir("gzip");
  await pglite.close();
  mkdirSync(dirname(EMPTY_CLUSTER_PATH), { recursive: true });
  writeFileSync(`${EMPTY_CLUSTER_PATH}.part`, Buffer.from(await archive.arrayBuffer()));
  renameSync(`${EMPTY_CLUSTER_PATH}.part`, EMPTY_CLUSTER_PATH);
}
