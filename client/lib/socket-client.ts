import { SOCKET_UNAUTHENTICATED, type ClientMessage, type ServerMessage } from "@shared/contract/socket";
import { SECOND } from "@shared/rules/time";
import { backoff } from "./backoff";

/** A socket that has been silent for this long is asked whether it is alive. */
export const QUIET = 20 * SECOND;
/** How long the server has to answer that, or to accept a new socket. */
export const PATIENCE = 8 * SECOND;

/** The part of a WebSocket that is used here. */
export interface Wire {
  send: (data: string) => void;
  close: () => void;
  addEventListener: ((type: "open", listener: () => void) => void) &
    ((type: "message", listener: (event: { data: string }) => void) => void) &
    ((type: "close", listener: (event: { code: number }) => void) => void);
}

interface Options {
  token: string;
  connect: () => Wire;
  /** The requests to follow, asked for on every connection. */
  subscriptions: () => Iterable<string>;
  /** Every connection starts with `ready`, which means that events may have been missed. */
  onMessage: (message: ServerMessage) => void;
  onLost: () => void;
  onRefused: () => void;
}

/** One signed-in socket that notices when it has died, and comes back until it is closed. */
export class SocketClient {
  private wire: Wire | null = null;
  private ready = false;
  private failures = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly options: Options) {
    this.open();
  }

  /** Dropped while there is no connection: subscriptions are renewed on the next. */
  send(message: ClientMessage): void {
    if (this.ready) this.wire?.send(JSON.stringify(message));
  }

  /** Cuts a wait short, when the network or the app has just come back. */
  wake(): void {
    if (!this.wire) this.open();
    else if (this.ready) this.probe();
  }

  close(): void {
    clearTimeout(this.timer);
    const { wire } = this;
    this.wire = null;
    this.ready = false;
    wire?.close();
  }

  private after(delay: number, act: () => void): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(act, delay);
  }

  private open(): void {
    const wire = this.options.connect();
    this.wire = wire;
    this.after(PATIENCE, () => this.retry());
    wire.addEventListener("open", () => {
      // Android cannot close a socket that is still connecting, so one that was given up may yet open.
      if (this.wire !== wire) return wire.close();
      wire.send(JSON.stringify({ type: "auth", token: this.options.token } satisfies ClientMessage));
    });
    wire.addEventListener("message", ({ data }) => {
      if (this.wire === wire) this.receive(JSON.parse(data));
    });
    wire.addEventListener("close", ({ code }) => {
      if (this.wire !== wire) return;
      if (code !== SOCKET_UNAUTHENTICATED) return this.retry();
      this.close();
      this.options.onRefused();
    });
  }

  private receive(message: ServerMessage): void {
    if (message.type === "ready") {
      this.ready = true;
      this.failures = 0;
      for (const request_id of this.options.subscriptions()) this.send({ type: "subscribe", request_id });
    }
    this.after(QUIET, () => this.probe());
    this.options.onMessage(message);
  }

  private probe(): void {
    this.after(PATIENCE, () => this.retry());
    this.send({ type: "heartbeat" });
  }

  private retry(): void {
    this.close();
    this.after(backoff(this.failures++), () => this.open());
    this.options.onLost();
  }
}
