import { readFileSync, truncateSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { sql } from "drizzle-orm";
import { expect, inject, onTestFinished, test } from "vitest";
import { hangUpOnSilence } from "../../../server/storage/engines/postgres";
import { connect } from "../../../server/storage/database";
import { isOutage } from "../../../server/storage/errors";
import { openEngine } from "../../../server/storage/open";
import { disturbCluster, underLoad } from "../../support/faults/trials";
import { until } from "../../support/faults/until";
import { createDatabase, runSql } from "../../support/postgres";
import { scratchFolder } from "../../support/scratch";
import { BUILT, spawnCourier } from "../../support/server-process";

test("two servers finish every delivery while each is killed and the database crashes", async () => {
  const outcome = await disturbCluster(24, 3, 1);
  expect(outcome).toMatchObject({ kills: 2, crashes: 1 });
  expect(outcome.deliveries).toBeGreaterThanOrEqual(24);
});

// Every write stores its outcome last, so all its other rows are there to be undone.
const FILL_DISK = `
  create function no_space() returns trigger language plpgsql as $$ begin raise disk_full; end $$;
  create trigger no_space before insert on write_outcomes execute function no_space()`;

test("a full disk gives 503 and leaves nothing half-written, and the server goes on once there is room", async () => {
  const url = await createDatabase(inject("postgresUrl"));
  const outcome = await underLoad({ source: { url } }, async (traffic) => {
    for (let round = 0; round < 3; round++) {
      await runSql(url, FILL_DISK);
      await traffic.see(8, "unavailable");
      await runSql(url, "drop function no_space cascade");
      await traffic.see(17, "acknowledged");
    }
  });
  expect(outcome.unanswered).toBe(0);
});

test("a database that goes silent counts as lost, and the next call gets a new connection", async () => {
  const engine = await openEngine({ url: inject("postgresUrl") });
  onTestFinished(engine.close);
  hangUpOnSilence(engine, 2000);
  await expect(engine.pool.query("select pg_sleep(600)")).rejects.toSatisfy(isOutage);
  expect((await engine.pool.query("select 1 as one")).rows).toEqual([{ one: 1 }]);
});

test("a server whose log has no room goes on answering, and logs again once it has", async () => {
  const LOG = join(scratchFolder(), "log");
  const DATABASE_URL = await createDatabase(inject("postgresUrl"));
  const withSmallLog = ["sh", "-c", 'ulimit -f 2; exec "$@" >> "$LOG"', "sh", ...BUILT];
  writeFileSync(LOG, "");
  const server = spawnCourier(["serve"], { DATABASE_URL, LOG }, withSmallLog);
  onTestFinished(() => void server.child.kill("SIGKILL"));
  const logged = () => readFileSync(LOG, "utf8");
  await until("it listens", () => logged().includes("listening"));
  const health = `${/http\S+/.exec(logged())}/health`;

  for (let call = 0; call < 40; call++) expect((await fetch(health)).status).toBe(200);
  expect(logged().length).toBeLessThanOrEqual(2048);
  truncateSync(LOG);
  await fetch(health);
  await until("it logs again", () => logged().includes("/health"));
  expect((await server.stop()).code).toBe(0);
});

test("a failed transaction reports its cause, though a later statement's failure is heard first", async () => {
  const database = connect(await openEngine({ url: inject("postgresUrl") }));
  onTestFinished(database.engine.close);
  const failing = database.transaction(async (tx, unawaited) => {
    const cause = tx.execute(sql`do $$ begin raise disk_full; end $$`).execute();
    const consequence = tx.execute(sql`select 1`).execute();
    unawaited(Promise.allSettled([cause, consequence]).then(() => cause));
    unawaited(consequence);
  });
  await expect(failing).rejects.toSatisfy(isOutage);
});
