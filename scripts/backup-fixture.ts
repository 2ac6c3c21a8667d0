import { mkdirSync, writeFileSync } from "node:fs";
import { dirname } from "node:path";
import manifest from "../package.json";
import { packagePath } from "../server/paths";
import { dump } from "../server/storage/backup/dump";
import { fillMarketplace } from "../tests/support/keepsakes";
import { startServer } from "../tests/support/server";

/** Writes this version's sample backup. Once the version is released, its sample never changes. */
async function main(): Promise<void> {
  const name = packagePath(`tests/fixtures/backups/${manifest.version}`);
  mkdirSync(dirname(name), { recursive: true });
  const server = await startServer();
  try {
    const keepsakes = await fillMarketplace(server);
    await dump(server.context.database, `${name}.backup`, server.now(), () => {});
    writeFileSync(`${name}.json`, `${JSON.stringify(keepsakes, null, 2)}\n`);
    console.log(`Wrote ${name}.backup`);
  } finally {
    await server.close();
  }
}

void main();
