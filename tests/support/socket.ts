import { once } from "node:events";
import { WebSocket, type ClientOptions } from "ws";
import { SOCKET_PATH, type ServerMessage } from "@shared/contract/socket";

/** A socket that keeps all it hears. With a token it signs in first. */
export async function openSocket(url: string, token?: string, options?: ClientOptions) {
  const socket = new WebSocket(url.replace("http", "ws") + SOCKET_PATH, options);
  const heard: ServerMessage[] = [];
  const taken = new Set<ServerMessage>();
  socket.on("message", (data) => heard.push(JSON.parse(String(data))));
  const closed = new Promise<number>((resolve) => socket.on("close", resolve));
  await once(socket, "open");

  const send = (message: unknown) =>
    socket.send(typeof message === "string" ? message : JSON.stringify(message));

  /** The first message of one of these types that has not been taken yet. */
  async function next(...types: ServerMessage["type"][]) {
    for (;;) {
      const message = heard.find((each) => types.includes(each.type) && !taken.has(each));
      if (message) return taken.add(message) && message;
      await once(socket, "message");
    }
  }

  if (token) {
    send({ type: "auth", token });
    await next("ready");
  }
  return {
    heard,
    closed,
    send,
    next,
    subscribe: (request_id: string) => (send({ type: "subscribe", request_id }), next("subscribed", "error")),
    /** Once this resolves, everything that was sent before it has arrived. */
    drain: () => (send({ type: "heartbeat" }), next("heartbeat")),
    close: () => socket.terminate(),
  };
}
