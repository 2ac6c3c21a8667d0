import { existsSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { gunzipSync, gzipSync } from "node:zlib";
import { expect, onTestFinished, test } from "vitest";
import manifest from "../../package.json";
import { restore } from "../../server/commands/restore";
import { packagePath } from "../../server/paths";
import { checkLogs } from "../../server/storage/log-check";
import { openExisting } from "../../server/storage/open";
import { carryOn, type Keepsakes } from "../support/keepsakes";
import { scratchFolder } from "../support/scratch";
import { startServer } from "../support/server";
import { newStore } from "../support/store";

const SAMPLES = packagePath("tests/fixtures/backups");
const RELEASES = readdirSync(SAMPLES).flatMap((name) => name.match(/.+(?=\.backup$)/) ?? []);
const quiet = () => {};

test.each(RELEASES)("a backup made by %s restores, once, and work goes on", async (release) => {
  const file = join(SAMPLES, `${release}.backup`);
  const keepsakes: Keepsakes = JSON.parse(readFileSync(join(SAMPLES, `${release}.json`), "utf8"));
  const { source } = await newStore();
  await restore(source, file, quiet);
  await expect(restore(source, file, quiet)).rejects.toThrow("already holds data");

  const server = await startServer({ source, frozenAt: keepsakes.made_at });
  onTestFinished(server.close);
  await carryOn(server, keepsakes);
  expect((await checkLogs(server.context.database.db, quiet)).faults).toEqual([]);
});

const whole = readFileSync(join(SAMPLES, `${manifest.version}.backup`));
const rewritten = (pattern: RegExp, text: string) =>
  gzipSync(gunzipSync(whole).toString().replace(pattern, text));

test.each([
  ["cut short", whole.subarray(0, -4), "damaged"],
  ["with one bit changed", whole.map((byte, at) => (at === whole.length >> 1 ? byte ^ 1 : byte)), "damaged"],
  ["without its last rows", rewritten(/.*\n$/, ""), "damaged"],
  ["that is empty", "", "damaged"],
  ["of another kind", "Pickup,Drop-off\n", "not a backup"],
  ["in a newer format", rewritten(/"version":\d+/, '"version":999'), "newer release"],
  ["of a newer schema", rewritten(/"schema":\d+/, '"schema":999'), "newer release"],
])("a file %s is refused before anything is made", async (_, bytes, cause) => {
  const file = join(scratchFolder(), "bad.backup");
  writeFileSync(file, bytes);
  const { source } = await newStore();
  await expect(restore(source, file, quiet)).rejects.toThrow(cause);
  if ("directory" in source) expect(existsSync(source.directory)).toBe(false);
  else await expect(openExisting(source)).rejects.toThrow("empty");
});
