import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { restore } from "../../../server/commands/restore";
import { dump } from "../../../server/storage/backup/dump";
import { checkBackupFile, readBatches } from "../../../server/storage/backup/file";
import { checkLogs } from "../../../server/storage/log-check";
import { openDatabase } from "../../../server/storage/open";
import { carryOn, fillMarketplace } from "../../support/keepsakes";
import { scratchFolder } from "../../support/scratch";
import { startServer, type TestServer } from "../../support/server";
import { newStore } from "../../support/store";

const ENGINES = ["embedded", "postgres"] as const;
const quiet = () => {};

async function backUp({ context, now }: TestServer) {
  const file = join(scratchFolder(), "today.backup");
  await dump(context.database, file, now(), quiet);
  return file;
}

async function rowsIn(file: string) {
  const rows: string[] = [];
  for await (const batch of readBatches(file))
    rows.push(...batch.rows.map((row) => JSON.stringify([batch.table, row])));
  return rows.sort();
}

async function serverOn(source: Parameters<typeof openDatabase>[0]) {
  const server = await startServer({ source });
  onTestFinished(server.close);
  return server;
}

test.each(ENGINES)(
  "a backup of the %s engine restores to both, row for row, and work goes on",
  async (from) => {
    const original = await serverOn((await newStore(from)).source);
    const keepsakes = await fillMarketplace(original);
    const file = await backUp(original);
    expect((await checkBackupFile(file, quiet)).tables.filter(({ rows }) => rows === 0)).toEqual([]);

    for (const to of ENGINES) {
      const store = await newStore(to);
      expect(await store.run("restore", file)).toMatchObject({
        code: 0,
        stderr: expect.stringContaining("Restoring: "),
      });
      const copy = await serverOn(store.source);
      expect(await rowsIn(await backUp(copy))).toEqual(await rowsIn(file));
      await carryOn(copy, keepsakes);
      expect((await checkLogs(copy.context.database.db, quiet)).faults).toEqual([]);

      const rules = `select conname as name from pg_constraint where contype = 'f'
      union all select tgname from pg_trigger where not tgisinternal and tgenabled = 'O' order by 1`;
      expect(await copy.sql(rules)).toEqual(await original.sql(rules));
    }
  },
);

test.each(ENGINES)(
  "a backup of the %s engine is of one moment, whatever is written while it runs",
  async (engine) => {
    const server = await serverOn((await newStore(engine)).source);
    const { vendor, operator } = await server.job("delivered");
    let writing = true;
    const writer = (async () => {
      while (writing) await server.job("delivered", { vendor, operator });
    })();
    const files = [];
    for (let round = 0; round < 3; round++) files.push(await backUp(server));
    writing = false;
    await writer;

    for (const file of files) {
      const { source } = await newStore();
      await restore(source, file, quiet);
      const copy = await openDatabase(source);
      expect((await checkLogs(copy.db, quiet)).faults).toEqual([]);
      await copy.engine.close();
    }
  },
);
