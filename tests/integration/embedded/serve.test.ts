import { once } from "node:events";
import { mkdirSync, writeFileSync } from "node:fs";
import { request } from "node:http";
import { connect } from "node:net";
import { join } from "node:path";
import { expect, test } from "vitest";
import { routes } from "@shared/contract";
import { readSettings } from "../../../server/settings";
import { freePort } from "../../support/free-port";
import { scratchFolder } from "../../support/scratch";
import { spawnCourier } from "../../support/server-process";
import { openSocket } from "../../support/socket";
import { newStore, refusal } from "../../support/store";
import { worldAt } from "../../support/world";

const courier = (args: string[], settings?: Record<string, string>) => spawnCourier(args, settings).ended;

test("--help explains every command and setting", async () => {
  const { code, stdout } = await courier(["--help"]);
  expect(code).toBe(0);
  const settings = [...Object.keys(readSettings({})), "DATABASE_URL", "PUBLIC_URL", "MAP_TILE_URL"];
  for (const word of ["serve", "backup", "restore", "verify", "reset-password", ...settings])
    expect(stdout).toContain(word);
});

test("each reason not to start is one line that names it", async () => {
  const store = await newStore();
  const { port } = new URL((await store.serve()).url);
  const newer = scratchFolder();
  mkdirSync(join(newer, "postgres"));
  writeFileSync(join(newer, "postgres/PG_VERSION"), "99\n");

  const [unreachable, ...others] = await Promise.all([
    courier(["serve"], { DATABASE_URL: `postgres://courier:hunter2@127.0.0.1:${await freePort()}/courier` }),
    courier(["serve"], { PORT: "eighty" }),
    courier(["serve", "--memory"], { PORT: port }),
    store.run("serve"),
    courier(["serve"], { DATA_DIR: newer }),
    courier(["serve", "--memroy"]),
  ]);
  expect(unreachable).toEqual(refusal("Cannot use the database in DATABASE_URL"));
  expect(unreachable.stderr).not.toContain("hunter2");
  expect(others).toEqual([
    refusal("PORT must be a whole number"),
    refusal(`Port ${port} is in use`),
    refusal("in use by another courier process"),
    refusal("holds PostgreSQL 99 files"),
    refusal("Usage: courier serve"),
  ]);
});

test("SIGTERM lets a running call finish, waits for no idle connection, and keeps the write", async () => {
  const store = await newStore();
  const server = await store.serve();
  const world = worldAt(server.url);
  const vendor = await world.vendor();
  const silent = connect(Number(new URL(server.url).port), "127.0.0.1").resume();
  const socket = await openSocket(server.url, vendor.token);
  const call = request(server.url + routes.postRequest.path, {
    method: "POST",
    headers: { authorization: `Bearer ${vendor.token}`, expect: "100-continue" },
  });
  await once(call, "continue");

  const ended = server.stop("SIGTERM");
  await Promise.all([socket.closed, once(silent, "close")]);
  await expect(fetch(server.url)).rejects.toThrow();
  const [answer] = await once(call.end(JSON.stringify(world.requestBody())), "response");
  expect(answer.resume().statusCode).toBe(201);
  expect(await ended).toMatchObject({ code: 0, stderr: "" });
  expect((await store.run("verify")).stdout).toContain("of 1 request:");
});
