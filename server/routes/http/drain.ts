import type { Server } from "node:http";
import type { Socket } from "node:net";
import { SECOND } from "@shared/rules/time";

/** Node stops enforcing its own timeouts once a server closes, so a stalled upload would hold it for ever. */
const FINISH_WITHIN = 30 * SECOND;
const CHECK_MS = 50;

/** Gives the function that stops taking calls and waits for those that are running. */
export function drainer(server: Server): () => Promise<void> {
  const connections = new Set<Socket>();
  server.on("connection", (socket) => connections.add(socket.on("close", () => connections.delete(socket))));

  function closeIdle(): void {
    server.closeIdleConnections();
    // Browsers open connections ahead of need, which Node does not count as idle.
    for (const socket of connections) if (socket.bytesRead === 0) socket.destroy();
  }

  return async () => {
    // Repeated, since a connection that was busy would otherwise be kept alive for its next call.
    const idling = setInterval(closeIdle, CHECK_MS);
    const deadline = setTimeout(() => server.closeAllConnections(), FINISH_WITHIN);
    await new Promise((resolve) => server.close(resolve));
    clearInterval(idling);
    clearTimeout(deadline);
  };
}
