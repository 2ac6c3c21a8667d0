import { spawn } from "node:child_process";
import { once } from "node:events";
import { packagePath } from "../../server/paths";

type Environment = Record<string, string>;

/** `npm test` and `npm run bench` build it first. */
export const BUILT = [process.execPath, packagePath("dist/courier.mjs")];

/** Runs the real `courier` command. It inherits no setting, so it can never reach a developer's own database. */
export function spawnCourier(args: string[], environment: Environment = {}, [program, ...before] = BUILT) {
  const child = spawn(program!, [...before, ...args], {
    cwd: packagePath("."),
    env: { PATH: process.env.PATH, PORT: "0", RATE_LIMIT_FACTOR: "100000", ...environment },
  });
  const output = { stdout: "", stderr: "" };
  child.stdout.setEncoding("utf8").on("data", (text) => (output.stdout += text));
  child.stderr.setEncoding("utf8").on("data", (text) => (output.stderr += text));
  const ended = once(child, "close").then(([code]) => ({ code: code as number | null, ...output }));

  /** Its address, once it listens. */
  function listening() {
    return new Promise<string>((resolve, reject) => {
      const look = () => {
        const url = /listening on (http\S+)/.exec(output.stdout)?.[1];
        if (!url) return;
        child.stdout.off("data", look);
        resolve(url);
      };
      child.stdout.on("data", look);
      look();
      void ended.then(({ stderr }) => reject(new Error(`The server ended: ${stderr}`)));
    });
  }

  function stop(signal: NodeJS.Signals = "SIGTERM") {
    child.kill(signal);
    return ended;
  }

  return { child, output, ended, listening, stop };
}

/** Runs a command to its end. */
export const runCourier = (args: string[], environment?: Environment) =>
  spawnCourier(args, environment).ended;

/** `courier serve` on a free port and the real clock. Give DATABASE_URL or DATA_DIR. */
export async function startServerProcess(environment: Environment, flags: string[] = []) {
  const server = spawnCourier(["serve", ...flags], environment);
  return { ...server, url: await server.listening() };
}
