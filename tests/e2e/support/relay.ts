import { once } from "node:events";
import { connect, createServer, type AddressInfo, type Socket } from "node:net";

/** One user's line to the server, which a test can cut. Playwright's own offline mode only stalls an open WebSocket. */
export async function startRelay(serverUrl: string) {
  const { hostname, port } = new URL(serverUrl);
  const sockets = new Set<Socket>();
  let cut = false;

  const relay = createServer({ noDelay: true }, (browser) => {
    if (cut) return void browser.destroy();
    const server = connect({ host: hostname, port: Number(port), noDelay: true });
    for (const [from, to] of [
      [browser, server],
      [server, browser],
    ] as const) {
      sockets.add(from);
      from
        .on("error", () => to.destroy())
        .on("close", () => sockets.delete(from))
        .pipe(to);
    }
  });
  await once(relay.listen(0, "127.0.0.1"), "listening");

  function setCut(value: boolean) {
    cut = value;
    if (cut) for (const socket of sockets) socket.destroy();
  }

  return {
    url: `http://127.0.0.1:${(relay.address() as AddressInfo).port}`,
    setCut,
    close() {
      setCut(true);
      relay.close();
    },
  };
}
