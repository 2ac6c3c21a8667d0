import { once } from "node:events";
import { createServer, request } from "node:http";
import type { AddressInfo } from "node:net";
import { pipeline } from "node:stream";
import { setTimeout as pause } from "node:timers/promises";
import { spawnCourier } from "../server-process";

export type Fleet = Awaited<ReturnType<typeof startFleet>>;

/** Server processes behind a proxy that hands each call to the next one alive, and answers 502 for one that dies. */
export async function startFleet(size: number, environment: Record<string, string>) {
  const spawn = () => spawnCourier(["serve"], { LOG_LEVEL: "error", ...environment });
  const servers = Array.from({ length: size }, spawn);
  const urls: (string | undefined)[] = await Promise.all(servers.map((server) => server.listening()));
  let turn = 0;

  const proxy = createServer((call, answer) => {
    const alive = urls.filter(Boolean);
    const target = alive[turn++ % alive.length];
    const fail = () => void (answer.headersSent ? answer.destroy() : answer.writeHead(502).end());
    if (!target) return fail();
    const { method, headers } = call;
    const passed = request(target + call.url, { method, headers }, (reply) =>
      pipeline(reply, answer.writeHead(reply.statusCode!, reply.headers), () => {}),
    );
    call.pipe(passed.on("error", fail));
  });
  await once(proxy.listen(0, "127.0.0.1"), "listening");

  async function end(index: number, signal: NodeJS.Signals) {
    const server = servers[index]!;
    if (server.child.exitCode !== null || server.child.signalCode)
      throw new Error(`A server ended by itself: ${server.output.stderr}`);
    urls[index] = undefined;
    await server.stop(signal);
  }

  return {
    url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    /** `kill -9`, then a new process. With `againAfterMs`, that one is killed too, as it recovers. */
    async kill(index: number, againAfterMs?: number) {
      await end(index, "SIGKILL");
      if (againAfterMs !== undefined) {
        servers[index] = spawn();
        await pause(againAfterMs);
        await end(index, "SIGKILL");
      }
      servers[index] = spawn();
      urls[index] = await servers[index].listening();
    },
    /** Where each fault that the present processes logged came from. */
    log: () => servers.map(({ output }) => output.stdout + output.stderr).join(""),
    async close() {
      proxy.close().closeAllConnections();
      await Promise.all(servers.map((_, index) => end(index, "SIGKILL")));
    },
  };
}
