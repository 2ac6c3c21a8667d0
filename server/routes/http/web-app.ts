import type { RequestHandler } from "express";
import expressStaticGzip from "express-static-gzip";
import helmet from "helmet";

const APP_PATH = /^\/(welcome|vendor|operator)(\/|$|\?)/;
const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;

/** The content policy allows no outside host but the one that serves the map's tiles. */
export function securityHeaders(mapTileUrl: string | null): RequestHandler {
  const tiles = mapTileUrl?.match(/^https?:\/\/[^/]+/)?.[0].replace("{s}", "*");
  return helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],

        scriptSrc: ["'self'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", "data:", "blob:", ...(tiles ? [tiles] : [])],
        connectSrc: ["'self'", "data:", "blob:"],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'self'"],
      },
    },
  });
}

/** Serves the built web app, precompressed, with its page for each of its own paths. */
export function webApp(directory: string): RequestHandler {
  const serve = expressStaticGzip(directory, {
    enableBrotli: true,
    orderPreference: ["br"],
    serveStatic: {
      setHeaders: (response, path) =>
        response.setHeader(
          "cache-control",
          HASHED_NAME.test(path) ? "public, max-age=31536000, immutable" : "no-cache",
        ),
    },
  });
  return (request, response, next) => {
    if (APP_PATH.test(request.url)) request.url = "/index.html";
    void serve(request, response, next);
  };
}
