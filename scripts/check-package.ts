import { deepStrictEqual, match, strictEqual } from "node:assert";
import { execFileSync } from "node:child_process";
import { mkdtempSync, readdirSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { routes } from "../shared/contract";
import { packagePath } from "../server/paths";
import { carryOn, fillMarketplace } from "../tests/support/keepsakes";
import { spawnCourier } from "../tests/support/server-process";
import { worldAt } from "../tests/support/world";

const npm = (...args: string[]): unknown =>
  execFileSync("npm", [...args, "--loglevel=error"], { cwd: packagePath("."), stdio: "inherit" });

const listing = (folder: string): string[] =>
  readdirSync(folder, { recursive: true, encoding: "utf8" }).sort();

async function exercise(url: string): Promise<void> {
  const page = await (await fetch(`${url}/vendor/requests`)).text();
  const script = await fetch(url + /<script src="([^"]+)"/.exec(page)?.[1]);
  match(`${script.headers.get("content-type")}`, /javascript/);

  const world = worldAt(url);
  await carryOn(world, await fillMarketplace(world));
  // Spreadsheets are read by a thread with a bundle of its own.
  const file = "Pickup,Drop-off\n4 Kirkgate Leeds,12 Dock Rd Bradford\n";
  strictEqual((await (await world.vendor()).ok(routes.previewImport, { file })).rows.length, 1);
}

/** Installs the tarball outside the checkout, as a host would, and runs deliveries on it. */
async function checkIn(folder: string): Promise<void> {
  npm("pack", "--pack-destination", folder);
  npm("install", "--global", "--prefix", folder, join(folder, `${readdirSync(folder)[0]}`));

  const installed = join(folder, "lib/node_modules/courier-marketplace");
  const built = listing(packagePath("dist")).filter((file) => !file.startsWith("."));
  deepStrictEqual(listing(join(installed, "dist")), built);
  deepStrictEqual(
    readdirSync(join(installed, "node_modules")).filter((name) => /^@?(react|expo)/.test(name)),
    [],
  );

  const courier = (command: string): ReturnType<typeof spawnCourier> =>
    spawnCourier([command], { DATA_DIR: join(folder, "data") }, [join(folder, "bin/courier")]);
  const server = courier("serve");
  try {
    await exercise(await server.listening());
    match((await courier("verify").ended).stdout, /every log is sound/);
  } finally {
    await server.stop();
  }
  strictEqual((await server.ended).code, 0);
  console.log("The installed package served the web app and ran its deliveries.");
}

const folder = mkdtempSync(join(tmpdir(), "courier-package-"));
void checkIn(folder).finally(() => rmSync(folder, { recursive: true, force: true }));
