import { createRequire } from "node:module";
import { basename } from "node:path";
import { Worker, type WorkerOptions } from "node:worker_threads";
import { packagePath } from "./paths";

/**
 * Runs `server/<module>.ts` in a thread. The build bundles each `*-worker.ts` beside the server.
 * Node 20 does not pass tsx on to threads, so from source each one loads it again.
 */
export function startWorker(module: `${string}-worker`, options: WorkerOptions): Worker {
  if (!new URL(import.meta.url).pathname.endsWith(".ts"))
    return new Worker(packagePath(`dist/${basename(module)}.mjs`), options);
  const files = [createRequire(import.meta.url).resolve("tsx/cjs"), packagePath(`server/${module}.ts`)];
  return new Worker(`${JSON.stringify(files)}.forEach((file) => require(file))`, {
    ...options,
    eval: true,
    execArgv: [],
  });
}
