export const HELP = `Courier Marketplace: Vendors post deliveries, Operators bid and deliver.

Usage: courier COMMAND

  serve                  Run the API and the web app until SIGTERM or Ctrl+C.
    --memory             Keep the data in memory, and forget it at exit.
    --demo               As --memory, with sample data and simulated couriers.
  backup FILE            Write everything, photos too, to one file.
  restore FILE           Load a backup into an empty database of either engine.
  verify                 Check every status log against its hash chain and its request.
  reset-password EMAIL   Print a new password for the account, and end its sessions.

Every command but restore works beside a running server. Give it the same DATA_DIR or DATABASE_URL.

Settings, from the environment:

  PORT, HOST             Where to listen. Default: 3000 on 127.0.0.1.
  DATA_DIR               The embedded database. Default: ./data.
  DATABASE_URL           Use this PostgreSQL (15 or later) instead.
  PUBLIC_URL             The address that people use, for pass links. Default: from HOST and PORT.
  TRUST_PROXY            How many proxies are in front, or their addresses. Default: none.
  RATE_LIMIT_FACTOR      Multiplies every rate limit. Default: 1.
  MAP_TILE_URL           Tiles for the web map, such as https://tiles.example.com/{z}/{x}/{y}.png.
  MAP_TILE_CREDIT        The credit that the map prints for them. Default: their host's name.
  LOG_LEVEL              debug, info, warn, error or silent. Default: info.`;
