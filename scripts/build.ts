import { createHash } from "node:crypto";
import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { packagePath } from "../server/paths";
import { buildServer } from "./build/server";
import { buildWeb } from "./build/web";
import { ensureEmptyCluster } from "./empty-cluster";
import { ensureGazetteer } from "./gazetteer/ensure";
import { filesIn } from "./run";

const EVERY_PART = ["shared", "scripts/build", "package-lock.json"];

const PARTS = {
  server: {
    doing: "Building the server.",
    output: "dist/courier.mjs",
    sources: ["server"],
    build: buildServer,
  },
  web: {
    doing: "Building the web app. The first time takes a minute or two.",
    output: "dist/web/index.html",
    sources: ["client", "public", "app.config.ts", "babel.config.js", "metro.config.js"],
    build: buildWeb,
  },
};

function fingerprint(sources: string[]): string {
  const hash = createHash("sha256");
  for (const file of sources.map(packagePath).flatMap(filesIn)) hash.update(file).update(readFileSync(file));
  return hash.digest("hex");
}

/** Builds the parts named, or all, skipping any whose sources have not changed. */
async function main(only: string[]): Promise<void> {
  mkdirSync(packagePath("dist"), { recursive: true });
  await ensureGazetteer();
  await ensureEmptyCluster();
  for (const [name, { doing, output, sources, build }] of Object.entries(PARTS)) {
    if (only.length > 0 && !only.includes(name)) continue;
    const stamp = packagePath(`dist/.${name}-sources`);
    const current = fingerprint([...sources, ...EVERY_PART]);
    if (existsSync(packagePath(output)) && existsSync(stamp) && readFileSync(stamp, "utf8") === current)
      continue;
    console.log(doing);
    rmSync(stamp, { force: true });
    await build();
    writeFileSync(stamp, current);
  }
}

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
