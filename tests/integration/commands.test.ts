import { existsSync, statSync } from "node:fs";
import { join } from "node:path";
import { expect, test } from "vitest";
import { routes } from "@shared/contract";
import { SOCKET_UNAUTHENTICATED } from "@shared/contract/socket";
import { checkBackupFile } from "../../server/storage/backup/file";
import { connect } from "../../server/storage/database";
import { migrate, schemaVersion } from "../../server/storage/migrate";
import { openEngine } from "../../server/storage/open";
import { scratchFolder } from "../support/scratch";
import { startServer } from "../support/server";
import { openSocket } from "../support/socket";
import { newStore, refusal } from "../support/store";
import { PASSWORD, worldAt } from "../support/world";

test("beside a running server, every command works but restore", async () => {
  const store = await newStore();
  const world = worldAt((await store.serve()).url);
  const { vendor, operator } = await world.job("delivered");
  const socket = await openSocket(world.url, vendor.token);

  const reset = await store.run("reset-password", vendor.email.toUpperCase());
  expect(await socket.closed).toBe(SOCKET_UNAUTHENTICATED);
  expect((await vendor.call(routes.getProfile)).status).toBe(401);
  expect((await operator.call(routes.getProfile)).status).toBe(200);
  const signIn = async (password?: string) =>
    (await world.anonymous.call(routes.signIn, { body: { email: vendor.email, password } })).status;
  expect(await signIn(PASSWORD)).toBe(401);
  expect(await signIn(reset.stdout.trim().split("\n").at(-1))).toBe(200);

  const file = join(scratchFolder(), "today.backup");
  expect(
    await Promise.all([
      store.run("backup", file),
      store.run("backup", join(file, "..", "missing", "today.backup")),
      store.run("verify"),
      store.run("reset-password", "nobody@example.com"),
    ]),
  ).toMatchObject([
    { code: 0, stdout: expect.stringContaining("Backed up") },
    { code: 1, stderr: expect.stringContaining("courier: Cannot write") },
    { code: 0, stdout: "Checked 5 entries of 1 request: every log is sound.\n" },
    refusal("No account has the e-mail nobody@example.com"),
  ]);
  expect(statSync(file).mode & 0o777).toBe(0o600);
  if ("directory" in store.source)
    expect(statSync(join(store.source.directory, "control")).mode & 0o777).toBe(0o700);
  expect(await store.run("restore", file)).toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/is in use by another courier|A server is using this database/),
  });
});

test("verify fails a log that was tampered with, and names its first bad entry", async () => {
  const store = await newStore();
  const server = await startServer({ source: store.source });
  const { request } = await server.job("delivered");
  await server.sql(`set local session_replication_role = replica;
    update status_events set occurred_at = occurred_at - interval '1 hour' where position >= 3`);
  await server.close();
  expect(await store.run("verify")).toMatchObject({
    code: 1,
    stdout:
      `Request ${request.reference} (${request.id}), entry 3 (picked_up): it does not match its hash.\n` +
      "Checked 5 entries of 1 request: 1 log failed.\n",
  });
});

test("a command refuses to make the database that it was meant to find", async () => {
  const store = await newStore();
  const file = join(scratchFolder(), "today.backup");
  for (const args of [["backup", file], ["verify"]])
    expect(await store.run(...args)).toEqual(refusal("(no database in|database is empty)"));
  expect(existsSync(file)).toBe(false);
  if ("directory" in store.source) expect(existsSync(store.source.directory)).toBe(false);
});

test("only serve upgrades a database, and nothing opens a newer one", async () => {
  const store = await newStore();
  const older = connect(await openEngine(store.source));
  await older.transaction((tx) => migrate(tx, 2));
  await older.engine.close();

  const file = join(scratchFolder(), "before-upgrade.backup");
  expect((await store.run("backup", file)).code).toBe(0);
  expect((await checkBackupFile(file, () => {})).schema).toBe(2);
  expect(await store.run("verify")).toEqual(refusal("from an earlier release"));

  const server = await startServer({ source: store.source });
  const version = await schemaVersion(server.context.database.db);
  expect(version).toBeGreaterThan(2);
  await server.sql("insert into schema_versions values ($1)", [version + 1]);
  await server.close();
  expect(await store.run("serve")).toEqual(refusal("from a newer release"));
});
