import assert from "node:assert/strict";
import { existsSync } from "node:fs";
import { join } from "node:path";
import { setTimeout as pause } from "node:timers/promises";
import { createDice } from "../../../server/demo/dice";
import type { DatabaseSource } from "../../../server/storage/open";
import { startCluster } from "../postgres";
import { spawnCourier } from "../server-process";
import { auditDatabase, auditFigures } from "./audit";
import { startFleet, type Fleet } from "./fleet";
import { startTraffic, type Traffic } from "./traffic";
import { until } from "./until";

export interface Trial {
  source: Exclude<DatabaseSource, { memory: true }>;
  servers?: number;
  lanes?: number;
  seed?: number;
  environment?: Record<string, string>;
}

/** Runs deliveries while `disturb` does its worst, and then holds the database against every acknowledgement. */
export async function underLoad(
  { source, servers = 1, lanes = 4, seed = 1, environment }: Trial,
  disturb: (traffic: Traffic, fleet: Fleet) => Promise<unknown>,
) {
  const place: Record<string, string> =
    "url" in source ? { DATABASE_URL: source.url } : { DATA_DIR: source.directory };
  const fleet = await startFleet(servers, { ...place, ...environment });
  let traffic: Traffic;
  try {
    traffic = await startTraffic(fleet.url, lanes, seed);
    await disturb(traffic, fleet);
    await traffic.finish();
    await auditFigures(traffic);
  } catch (cause) {
    throw new Error(`The trial failed. The servers' log ends:\n${fleet.log().slice(-3000)}`, { cause });
  } finally {
    await fleet.close();
  }
  await auditDatabase(source, traffic);
  return { deliveries: traffic.deliveries.length, ...traffic.calls };
}

/** The folder that appears as each stage of a first start begins: making the cluster, then the schema. */
const FIRST_START = ["postgres.new", "postgres"];

/** Kills a new embedded server in each stage of its first start, then `kills` times under load. Every third is killed again as it recovers. */
export async function killEmbedded(directory: string, kills: number, seed: number) {
  const dice = createDice(seed * 7919);
  let duringFirstStart = 0;
  for (const stage of FIRST_START) {
    const server = spawnCourier(["serve"], { DATA_DIR: directory });
    await until(
      `${stage} is made`,
      () => existsSync(join(directory, stage)) || server.child.exitCode !== null,
    );
    await pause(dice.between(0, 500));
    const { code, stdout, stderr } = await server.stop("SIGKILL");
    assert.equal(code, null, stderr);
    if (!stdout.includes("listening")) duringFirstStart++;
  }

  let duringRestart = 0;
  const outcome = await underLoad({ source: { directory }, seed }, async (traffic, fleet) => {
    let restartMs = 0;
    for (let kill = 1; kill <= kills; kill++) {
      await traffic.see(dice.between(5, 60), "acknowledged");
      await pause(dice.between(0, 20));
      if (kill % 3 === 0) {
        await fleet.kill(0, dice.between(0.3, 0.9) * restartMs);
        duringRestart++;
      } else {
        const began = Date.now();
        await fleet.kill(0);
        restartMs = Date.now() - began;
      }
    }
  });
  return { underLoad: kills, duringFirstStart, duringRestart, ...outcome };
}

/** Two servers carry `total` deliveries. At even steps one is killed, and at every third PostgreSQL goes down instead. */
export async function disturbCluster(total: number, faults: number, seed: number) {
  const dice = createDice(seed * 7919);
  const cluster = await startCluster();
  const done = { kills: 0, crashes: 0, shutdowns: 0 };
  try {
    const trial = { source: { url: cluster.url }, servers: 2, lanes: total < 100 ? 4 : 8, seed };
    const outcome = await underLoad(trial, async (traffic, fleet) => {
      for (let fault = 1; fault <= faults; fault++) {
        const due = (total * fault) / (faults + 1);
        await traffic.waitUntil(`${due} are delivered`, () => traffic.deliveries.length >= due);
        await traffic.see(dice.between(1, 20), "acknowledged");
        if (fault % 3 !== 0) await fleet.kill(done.kills++ % 2);
        else {
          const crash = fault % 2 === 1;
          await cluster.stop(crash ? "immediate" : "fast");
          await traffic.see(4, "unavailable");
          assert.equal((await fetch(`${fleet.url}/health`)).status, 503);
          await cluster.start();
          done[crash ? "crashes" : "shutdowns"]++;
        }
      }
      await traffic.finish(total);
    });
    return { ...done, ...outcome };
  } finally {
    await cluster.remove();
  }
}
