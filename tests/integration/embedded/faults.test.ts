import { rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { packagePath } from "../../../server/paths";
import { openDatabase } from "../../../server/storage/open";
import { killEmbedded, underLoad } from "../../support/faults/trials";
import { scratchFolder } from "../../support/scratch";
import { spawnCourier } from "../../support/server-process";
import { refusal } from "../../support/store";

const fullDiskIn = (folder: string) => ({
  FULL_DISK: folder,
  NODE_OPTIONS: `--require ${JSON.stringify(packagePath("tests/support/faults/full-disk.cjs"))}`,
});

test("a server killed in its first start, under load and as it recovers keeps each acknowledged write once", async () => {
  const outcome = await killEmbedded(scratchFolder(), 3, 1);
  expect(outcome.duringFirstStart).toBeGreaterThan(0);
  expect(outcome.unanswered).toBeGreaterThan(0);
});

test("a full disk gives 503 and leaves nothing half-written, and the server goes on once there is room", async () => {
  const folder = scratchFolder();
  const environment = fullDiskIn(folder);
  const outcome = await underLoad(
    { source: { directory: join(folder, "data") }, environment },
    async (traffic, fleet) => {
      const health = async () => (await fetch(`${fleet.url}/health`)).status;
      for (const failing of ["growth", "every-write"]) {
        writeFileSync(join(folder, failing), "");
        expect(await health()).toBe(503);
        if (failing === "every-write")
          await traffic.waitUntil("the database fails to restart", () => fleet.log().includes("57P03"));
        await traffic.see(12, "unavailable");
        rmSync(join(folder, failing));
        await traffic.see(40, "acknowledged");
        expect(await health()).toBe(200);
      }
    },
  );
  expect(outcome.unanswered).toBe(0);
});

test("on a full disk a first start says so, and a backup to another disk still works", async () => {
  const folder = scratchFolder();
  const settings = { ...fullDiskIn(folder), DATA_DIR: join(folder, "data") };
  const courier = (...args: string[]) => spawnCourier(args, settings);
  const full = join(folder, "growth");
  writeFileSync(full, "");
  expect(await courier("serve").ended).toEqual(refusal("No space left on device"));

  rmSync(full);
  // Too much for the engine to set aside in memory.
  const { engine } = await openDatabase({ directory: settings.DATA_DIR });
  await engine.pool.query("create table notes as select repeat('x', 1000) from generate_series(1, 9000)");
  await engine.close();
  const server = courier("serve");
  onTestFinished(async () => void (await server.stop("SIGKILL")));
  await server.listening();
  writeFileSync(full, "");
  expect(await courier("backup", join(folder, "backup")).ended).toMatchObject({
    code: 0,
    stderr: "Backing up: 500 of 9,000\n",
  });
});
