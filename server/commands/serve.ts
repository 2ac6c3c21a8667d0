import { once } from "node:events";
import type { Server } from "node:http";
import { isIPv6, type AddressInfo } from "node:net";
import { createApp } from "../app";
import { startDemo } from "../demo";
import { HostError, reasonOf } from "../host-error";
import { describeFault } from "../routes/http/observe";
import { tileCredit, type Settings } from "../settings";
import { hangUpOnSilence } from "../storage/engines/postgres";
import { openDatabase, type DatabaseSource } from "../storage/open";
import { listenForTasks } from "./control";
import { createLogger } from "./log";
import { runTask } from "./tasks";

function addressOf(server: Server, host: string): string {
  return `http://${isIPv6(host) ? `[${host}]` : host}:${(server.address() as AddressInfo).port}`;
}

async function listen(server: Server, { PORT, HOST }: Settings): Promise<string> {
  await once(server.listen(PORT, HOST), "listening").catch((error: NodeJS.ErrnoException) => {
    throw new HostError(
      error.code === "EADDRINUSE"
        ? `Port ${PORT} is in use. Stop what has it, or set PORT.`
        : `Cannot listen on HOST ${HOST} and PORT ${PORT}: ${reasonOf(error)}.`,
    );
  });
  return addressOf(server, HOST);
}

/** Runs until SIGTERM or Ctrl+C, then lets running calls finish. */
export async function serve(settings: Settings, source: DatabaseSource, withDemo: boolean): Promise<void> {
  const stopping = new Promise((resolve) => process.on("SIGTERM", resolve).on("SIGINT", resolve));
  const logger = createLogger(settings.LOG_LEVEL);
  const closers: (() => Promise<unknown>)[] = [];
  let address = "";
  try {
    const database = await openDatabase(source);
    closers.push(() => database.engine.close());
    hangUpOnSilence(database.engine);
    const app = await createApp({
      database,
      clock: Date.now,
      logger,
      settings: {
        publicUrl: () => settings.PUBLIC_URL ?? address,
        trustProxy: settings.TRUST_PROXY,
        rateLimitFactor: settings.RATE_LIMIT_FACTOR,
        mapTileUrl: settings.MAP_TILE_URL,
        mapTileCredit: tileCredit(settings),
      },
    });
    closers.push(app.close);
    if ("directory" in source) {
      closers.push(
        await listenForTasks(source.directory, (task, progress) => runTask(app.context, task, progress)),
      );
    }
    if (withDemo) {
      const demo = await startDemo(app.context, (error) => logger.error({ fault: describeFault(error) }));
      closers.push(demo.stop);
      console.log(demo.greeting);
    }
    address = await listen(app.server, settings);
    console.log(`Courier Marketplace is listening on ${address}`);
    await stopping;
  } finally {
    for (const close of closers.reverse()) await close();
  }
}
