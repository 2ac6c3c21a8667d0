import type { Server } from "node:http";
import { WebSocketServer, type RawData, type WebSocket } from "ws";
import {
  ClientMessage,
  SOCKET_PATH,
  SOCKET_UNAUTHENTICATED,
  type ServerMessage,
} from "@shared/contract/socket";
import { notFound, Refusal, unauthenticated } from "../refusal";
import type { Notice } from "./notice";

const MAX_MESSAGE_BYTES = 1024;
const MAX_SUBSCRIPTIONS = 200;
const MAX_SOCKETS_PER_USER = 50;
const MAX_MESSAGES_PER_CHECK = 1000;
const MAX_UNSENT_BYTES = 1024 * 1024;
const AUTH_WITHIN_MS = 10_000;
const CHECK_MS = 30_000;
const CLOSE = { goingAway: 1001, overLimit: 1008, reconnect: 1012 };

interface Identity {
  accountId: string;
  tokenHash: string;
}

/** The hub knows no rules of its own. It asks these. */
interface Gate {
  identify(token: string): Promise<Identity>;
  maySee(identity: Identity, requestId: string): Promise<boolean>;
}

interface Peer {
  socket: WebSocket;
  identity?: Identity;
  watching: Set<string>;
  answered: boolean;
  messages: number;
}

export interface Hub {
  deliver(notices: Notice[]): void;
  /** Makes every app reconnect, and so refetch. */
  resync(): void;
  close(): void;
}

class PeerIndex {
  private readonly sets = new Map<string, Set<Peer>>();

  get(key: string): ReadonlySet<Peer> {
    return this.sets.get(key) ?? new Set();
  }

  add(key: string, peer: Peer): void {
    this.sets.set(key, (this.sets.get(key) ?? new Set<Peer>()).add(peer));
  }

  delete(key: string, peer: Peer): void {
    const set = this.sets.get(key);
    if (set?.delete(peer) && set.size === 0) this.sets.delete(key);
  }
}

function send({ socket }: Peer, message: ServerMessage): void {
  if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
  else socket.send(JSON.stringify(message));
}

function refuse(peer: Peer, { body: { code, message } }: Refusal, request_id?: string): void {
  send(peer, { type: "error", code, message, request_id });
  if (code === "unauthenticated") peer.socket.close(SOCKET_UNAUTHENTICATED);
}

function check(peer: Peer): void {
  if (peer.answered) peer.socket.ping();
  else peer.socket.terminate();
  peer.answered = false;
  peer.messages = 0;
}

function parse(data: RawData): ClientMessage {
  try {
    return ClientMessage.parse(JSON.parse(String(data)));
  } catch {
    throw new Refusal("malformed", "That is not a message that this socket takes.");
  }
}

export function startHub(server: Server, gate: Gate): Hub {
  const sockets = new WebSocketServer({
    noServer: true,
    path: SOCKET_PATH,
    maxPayload: MAX_MESSAGE_BYTES,
    clientTracking: false,
  });
  const peers = new Set<Peer>();
  const byUser = new PeerIndex();
  const bySession = new PeerIndex();
  const byRequest = new PeerIndex();

  function unwatch(peer: Peer, requestId: string): void {
    peer.watching.delete(requestId);
    byRequest.delete(requestId, peer);
  }

  async function admit(peer: Peer, token: string): Promise<void> {
    const identity = await gate.identify(token);
    if (!peers.has(peer)) return;
    if (byUser.get(identity.accountId).size >= MAX_SOCKETS_PER_USER)
      return peer.socket.close(CLOSE.overLimit);
    peer.identity = identity;
    byUser.add(identity.accountId, peer);
    bySession.add(identity.tokenHash, peer);
    send(peer, { type: "ready" });
  }

  async function watch(peer: Peer, identity: Identity, request_id: string): Promise<void> {
    if (peer.watching.size >= MAX_SUBSCRIPTIONS) {
      return refuse(
        peer,
        new Refusal("too_large", `Watch at most ${MAX_SUBSCRIPTIONS} requests.`),
        request_id,
      );
    }
    if (!(await gate.maySee(identity, request_id))) return refuse(peer, notFound(), request_id);
    if (!peers.has(peer)) return;
    peer.watching.add(request_id);
    byRequest.add(request_id, peer);
    send(peer, { type: "subscribed", request_id });
  }

  async function receive(peer: Peer, data: RawData): Promise<void> {
    if (!peers.has(peer)) return;
    const message = parse(data);
    if (!peer.identity) {
      if (message.type !== "auth") throw unauthenticated();
      return admit(peer, message.token);
    }
    if (message.type === "subscribe") return watch(peer, peer.identity, message.request_id);
    if (message.type === "unsubscribe") return unwatch(peer, message.request_id);
    if (message.type === "heartbeat") return send(peer, { type: "heartbeat" });
    throw new Refusal("malformed", "This socket is signed in already.");
  }

  function onFailure(peer: Peer): (error: unknown) => void {
    return (error) => (error instanceof Refusal ? refuse(peer, error) : peer.socket.close(CLOSE.reconnect));
  }

  function accept(socket: WebSocket): void {
    const peer: Peer = { socket, watching: new Set(), answered: true, messages: 0 };
    const patience = setTimeout(() => peer.identity ?? socket.close(CLOSE.reconnect), AUTH_WITHIN_MS);
    // A timer each: checking 10,000 sockets at once would hold up every message for a third of a second.
    const checks = setInterval(check, CHECK_MS, peer);
    let inOrder = Promise.resolve();
    peers.add(peer);
    socket.on("error", () => socket.terminate());
    socket.on("pong", () => (peer.answered = true));
    socket.on("message", (data) => {
      if (++peer.messages > MAX_MESSAGES_PER_CHECK) return socket.close(CLOSE.overLimit);
      inOrder = inOrder.then(() => receive(peer, data)).catch(onFailure(peer));
    });
    socket.on("close", () => {
      clearTimeout(patience);
      clearInterval(checks);
      peers.delete(peer);
      for (const requestId of peer.watching) unwatch(peer, requestId);
      if (!peer.identity) return;
      byUser.delete(peer.identity.accountId, peer);
      bySession.delete(peer.identity.tokenHash, peer);
    });
  }

  async function recheck(peer: Peer, identity: Identity, request_id: string): Promise<void> {
    if (await gate.maySee(identity, request_id)) return send(peer, { type: "status", request_id });
    unwatch(peer, request_id);
    refuse(peer, notFound(), request_id);
  }

  function deliverOne(notice: Notice): void {
    if ("to" in notice) {
      const { message } = notice;
      for (const peer of byUser.get(notice.to)) {
        if (message.type !== "ping" || peer.watching.has(message.request_id)) send(peer, message);
      }
    } else if ("recheck" in notice) {
      for (const peer of byRequest.get(notice.recheck)) {
        if (!peer.identity || notice.parties.includes(peer.identity.accountId)) continue;
        recheck(peer, peer.identity, notice.recheck).catch(onFailure(peer));
      }
    } else {
      for (const peer of bySession.get(notice.endSession)) refuse(peer, unauthenticated());
    }
  }

  server.on("upgrade", (request, stream, head) => sockets.handleUpgrade(request, stream, head, accept));

  return {
    deliver: (notices) => notices.forEach(deliverOne),
    resync: () => peers.forEach(({ socket }) => socket.close(CLOSE.reconnect)),
    close() {
      sockets.close();
      for (const { socket } of peers) {
        socket.close(CLOSE.goingAway);
        socket.terminate();
      }
    },
  };
}
