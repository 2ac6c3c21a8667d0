import { rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { expect, test } from "vitest";
import { packagePath } from "../../../server/paths";
import { killEmbedded, underLoad } from "../../support/faults/trials";
import { scratchFolder } from "../../support/scratch";

test("a server killed in its first start, under load and as it recovers keeps each acknowledged write once", async () => {
  const outcome = await killEmbedded(scratchFolder(), 3, 1);
  expect(outcome.duringFirstStart).toBeGreaterThan(0);
  expect(outcome.unanswered).toBeGreaterThan(0);
});

test("a full disk gives 503 and leaves nothing half-written, and the server goes on once there is room", async () => {
  const folder = scratchFolder();
  const environment = {
    FULL_DISK: folder,
    NODE_OPTIONS: `--require ${JSON.stringify(packagePath("tests/support/faults/full-disk.cjs"))}`,
  };

  const outcome = await underLoad(
    { source: { directory: join(folder, "data") }, environment },
    async (traffic, fleet) => {
      for (const failing of ["growth", "every-write"]) {
        writeFileSync(join(folder, failing), "");
        if (failing === "every-write")
          await traffic.waitUntil("the database fails to restart", () => fleet.log().includes("57P03"));
        await traffic.see(12, "unavailable");
        rmSync(join(folder, failing));
        await traffic.see(40, "acknowledged");
      }
    },
  );
  expect(outcome.unanswered).toBe(0);
});
