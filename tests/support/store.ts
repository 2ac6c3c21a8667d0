import { join } from "node:path";
import { expect, inject, onTestFinished } from "vitest";
import { databaseSource, readSettings } from "../../server/settings";
import { createDatabase } from "./postgres";
import { scratchFolder } from "./scratch";
import { spawnCourier } from "./server-process";

type Engine = "embedded" | "postgres";

/** Somewhere new to keep data, by default on the project's engine, and the `courier` command set to it. */
export async function newStore(engine: Engine = inject("postgresUrl") ? "postgres" : "embedded") {
  const settings: Record<string, string> =
    engine === "postgres"
      ? { DATABASE_URL: await createDatabase(inject("postgresUrl")) }
      : { DATA_DIR: join(scratchFolder(), "data") };
  return {
    source: databaseSource(readSettings(settings)),
    run: (...args: string[]) => spawnCourier(args, settings).ended,
    async serve() {
      const server = spawnCourier(["serve"], settings);
      onTestFinished(async () => void (await server.stop("SIGKILL")));
      return { ...server, url: await server.listening() };
    },
  };
}

/** How a command ends when the host has something to put right: one line, and no stack. */
export const refusal = (cause: string) => ({
  code: 1,
  stdout: "",
  stderr: expect.stringMatching(new RegExp(`^courier: .*${cause}.*\n$`)),
});
