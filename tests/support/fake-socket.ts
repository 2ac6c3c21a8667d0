import type { ClientMessage, ServerMessage } from "@shared/contract/socket";

type Listener = (event: { data: string; code: number }) => void;

/** A step of a script: wait so many milliseconds, say something, or hang up. */
type Step = number | ServerMessage | { close: number };

/** The socket's stand-in. It plays the server's side from a script, and records what the app sent. */
export class FakeSocket {
  readonly sent: ClientMessage[] = [];
  closed = false;
  private readonly listeners = new Map<string, Listener>();

  constructor(script: Step[] = []) {
    let at = 0;
    setTimeout(() => this.fire("open"));
    for (const step of script) {
      if (typeof step === "number") at += step;
      else setTimeout(() => this.play(step), at);
    }
  }

  play(step: Exclude<Step, number>) {
    if ("close" in step) this.fire("close", { code: step.close });
    else this.fire("message", { data: JSON.stringify(step) });
  }

  addEventListener(type: string, listener: Listener) {
    this.listeners.set(type, listener);
  }

  send(data: string) {
    this.sent.push(JSON.parse(data));
  }

  close() {
    this.closed = true;
  }

  private fire(type: string, event = {}) {
    this.listeners.get(type)?.({ data: "", code: 0, ...event });
  }
}
