import { spawn } from "node:child_process";
import { once } from "node:events";
import { readdirSync, readFileSync, statSync } from "node:fs";
import { dirname, join } from "node:path";
import { text } from "node:stream/consumers";
import { packagePath } from "../server/paths";

/** Expo would otherwise ask its own servers about versions, and report its use. */
const QUIET_EXPO = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };

/** Runs a command of an installed package with this Node, so that no shell is involved. False if it fails. */
export async function runTool(
  name: string,
  args: string[],
  { bin = name, quiet = false } = {},
): Promise<boolean> {
  const manifest = packagePath(`node_modules/${name}/package.json`);
  const commands: string | Record<string, string> = JSON.parse(readFileSync(manifest, "utf8")).bin;
  const script = join(dirname(manifest), typeof commands === "string" ? commands : `${commands[bin]}`);
  const child = spawn(process.execPath, [script, ...args], {
    cwd: packagePath(""),
    env: { ...process.env, ...QUIET_EXPO },
    stdio: ["ignore", quiet ? "pipe" : "inherit", "inherit"],
  });
  const [[status], held] = await Promise.all([once(child, "close"), child.stdout && text(child.stdout)]);
  if (status !== 0 && held) process.stdout.write(held);
  return status === 0;
}

/** Every file at or below `path`, in a fixed order. */
export function filesIn(path: string): string[] {
  if (statSync(path).isFile()) return [path];
  return readdirSync(path)
    .sort()
    .flatMap((name) => filesIn(join(path, name)));
}
