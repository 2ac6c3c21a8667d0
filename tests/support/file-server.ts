import { afterAll, expect, inject } from "vitest";
import { createDatabase } from "./postgres";
import { startServer, type ServerOptions } from "./server";

/** Await this at the top of a test file: a server on a new database of the project's engine, which must log no fault. */
export async function serverForFile(options: ServerOptions = {}) {
  const cluster = inject("postgresUrl");
  const server = await startServer({
    source: cluster ? { url: await createDatabase(cluster) } : "borrowed",
    ...options,
  });
  afterAll(async () => {
    await server.close();
    expect(server.logLines.filter((line) => "fault" in JSON.parse(line))).toEqual([]);
  });
  return server;
}
