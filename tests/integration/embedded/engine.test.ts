import fs from "node:fs";
import { join } from "node:path";
import { describe, expect, it, onTestFinished, vi } from "vitest";
import { dump } from "../../../server/storage/backup/dump";
import { checkBackupFile, countRows } from "../../../server/storage/backup/file";
import { startPglite } from "../../../server/storage/engines/pglite";
import { tidy } from "../../../server/storage/engines/upkeep";
import { openDatabase, openEngine } from "../../../server/storage/open";
import { scratchFolder } from "../../support/scratch";

describe("the embedded engine", () => {
  it("syncs its log to the disk at a commit, and not before", async () => {
    const directory = join(scratchFolder(), "cluster");
    fs.mkdirSync(`${directory}.new/left-by-a-kill`, { recursive: true });
    const pglite = await startPglite(directory, expect.unreachable);
    await pglite.exec("create table notes (body text)");
    const log = join(directory, "pg_wal");
    const segments = fs.readdirSync(log).map((name) => fs.statSync(join(log, name)).ino);
    const fsync = vi.spyOn(fs, "fsyncSync");
    const logSyncs = () =>
      fsync.mock.calls.filter(([file]) => segments.includes(fs.fstatSync(file).ino)).length;

    await pglite.exec("begin; insert into notes values ('kept')");
    expect(logSyncs()).toBe(0);
    await pglite.exec("commit");
    expect(logSyncs()).toBe(1);

    fsync.mockRestore();
    await pglite.close();
  });

  it("starts a new connection clean, whatever the last one left", async () => {
    const { pool, close } = await openEngine({ memory: true });
    onTestFinished(close);
    await pool.query("create table notes (body text)");
    const count = { name: "count", text: "select count(*) from notes" };
    const client = await pool.connect();
    await client.query("begin; insert into notes values ('abandoned')");
    expect((await client.query(count)).rows).toEqual([{ count: "1" }]);
    client.release(true);

    expect((await pool.query(count)).rows).toEqual([{ count: "0" }]);
  });

  it("serves others during a backup, which sees none of their writes and outlives their failures", async () => {
    const database = await openDatabase({ memory: true });
    const { pool, close } = database.engine;
    onTestFinished(close);
    await pool.query("create table numbers as select generate_series(1, 5000)");
    const file = join(scratchFolder(), "today.backup");
    let others: Promise<unknown> | undefined;
    let progressed = 0;
    await dump(database, file, 0, (_step, done) => {
      progressed = done;
      others ??= pool
        .query("select 1 / 0")
        .catch(() => pool.query("delete from numbers"))
        .then(() => progressed);
    });

    expect(await others).toBeLessThan(5000);
    expect(countRows(await checkBackupFile(file, () => {}))).toBe(5000);
    expect((await pool.query("select name from pg_cursors")).rows).toEqual([]);
  });

  it("vacuums a table full of dead rows", async () => {
    const { pool, close } = await openEngine({ memory: true });
    onTestFinished(close);
    await pool.query("create table numbers as select generate_series(1, 5000)");
    await pool.query("delete from numbers");
    await tidy(pool);
    expect((await pool.query("select pg_relation_size('numbers') as bytes")).rows).toEqual([{ bytes: "0" }]);
  });
});
