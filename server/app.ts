import { createServer, type Server } from "node:http";
import express from "express";
import type { Logger } from "pino";
import { loadGeocoder } from "./integrations/geocoder";
import { packagePath } from "./paths";
import { startFanOut } from "./realtime/fan-out";
import { startHub } from "./realtime/hub";
import { notFound } from "./refusal";
import { ROUTE_MODULES } from "./routes";
import { drainer } from "./routes/http/drain";
import { answerErrors, describeFault, observe } from "./routes/http/observe";
import { createRegistry } from "./routes/http/registry";
import { securityHeaders, webApp } from "./routes/http/web-app";
import type { Clock, Context } from "./services/context";
import { mayWatch } from "./services/reading";
import { startSchedule } from "./services/schedule";
import { identify } from "./services/sessions";
import { createThrottle } from "./services/throttle";
import type { Database } from "./storage/database";

export interface AppParts {
  database: Database;
  clock: Clock;
  logger: Logger;
  settings: {
    /** A function, because the port may not be known until the server listens. */
    publicUrl: () => string;
    trustProxy?: boolean | number | string;
    rateLimitFactor: number;
    mapTileUrl?: string | null;
    mapTileCredit?: string | null;
  };
}

export interface App {
  /** Not yet listening. */
  server: Server;
  context: Context;
  /** Lets running calls finish, then stops everything but the database. */
  close(): Promise<void>;
}

export async function createApp({ database, clock, logger, settings }: AppParts): Promise<App> {
  const {
    publicUrl,
    trustProxy = false,
    rateLimitFactor,
    mapTileUrl = null,
    mapTileCredit = null,
  } = settings;
  const app = express();
  // Longer than proxies keep an idle connection, or one could send a call down it just as we close it.
  const server = createServer({ keepAliveTimeout: 130_000 }, app);
  const drain = drainer(server);
  const context: Context = {
    database,
    clock,
    publicUrl,
    geocoder: await loadGeocoder(),
    publish: (notices) => fanOut.publish(notices),
  };
  const hub = startHub(server, {
    identify: (token) => identify(context, token),
    maySee: ({ tokenHash }, requestId) => mayWatch(context, tokenHash, requestId),
  });
  const fanOut = await startFanOut(database.engine, hub);
  const throttle = createThrottle(database.db, rateLimitFactor);

  app.disable("x-powered-by").set("trust proxy", trustProxy);
  app.use(observe(logger, clock), securityHeaders(mapTileUrl));
  const kit = {
    on: createRegistry(app.router, context, throttle),
    context,
    throttle,
    mapTileUrl,
    mapTileCredit,
  };
  for (const register of ROUTE_MODULES) register(kit);
  app.use(webApp(packagePath("dist/web")), (_request, _response, next) => next(notFound("route")));
  app.use(answerErrors(logger));

  const stopSchedule = startSchedule(context, (error) =>
    logger.error({ fault: describeFault(error) }, "Scheduled work failed"),
  );

  async function close(): Promise<void> {
    const drained = drain();
    hub.close();
    await Promise.all([drained, stopSchedule()]);
    await fanOut.close();
  }

  return { server, context, close };
}
