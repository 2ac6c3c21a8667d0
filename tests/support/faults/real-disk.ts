import assert from "node:assert/strict";
import { appendFileSync, rmSync, statfsSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { setTimeout as pause } from "node:timers/promises";
import { underLoad, type Trial } from "./trials";
import { until } from "./until";

const MB = 2 ** 20;
/** Longer than the embedded engine waits between checkpoints. */
const SPELL_MS = 45_000;

function fill(path: string) {
  try {
    for (;;) appendFileSync(path, Buffer.alloc(MB));
  } catch (error) {
    if (Object(error).code !== "ENOSPC") throw error;
  }
}

/** Fills the disk that holds TMPDIR, and with it the database, `spells` times under load. */
export async function fillDisk(source: Trial["source"], spells: number, seed: number) {
  const { blocks, bsize } = statfsSync(tmpdir());
  assert.ok(blocks * bsize <= 512 * MB, "This trial fills TMPDIR. Put that on a disk of at most 512 MB.");
  const ballast = join(tmpdir(), `courier-ballast-${process.pid}`);

  return underLoad({ source, seed }, async (traffic, fleet) => {
    const health = async () => (await fetch(`${fleet.url}/health`)).status;
    for (let spell = 0; spell < spells; spell++) {
      await traffic.see(200, "acknowledged");
      try {
        // The database frees a little by itself, which is taken too.
        for (const end = Date.now() + SPELL_MS; Date.now() < end; await pause(500)) fill(ballast);
        await traffic.see(4, "unavailable");
        fill(ballast);
        assert.equal(await health(), 503);
      } finally {
        rmSync(ballast);
      }
      await until("it is healthy", async () => (await health()) === 200);
      await traffic.see(200, "acknowledged");
    }
  });
}
