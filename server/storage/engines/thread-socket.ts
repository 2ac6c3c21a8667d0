import { Duplex } from "node:stream";
import type { MessagePort } from "node:worker_threads";

/** What the pg driver takes for a TCP socket, leading to the database's thread. */
export class ThreadSocket extends Duplex {
  private port?: MessagePort;

  constructor(private readonly dial: () => Promise<MessagePort>) {
    super();
  }

  connect(): void {
    this.dial().then(
      (port) => {
        this.port = port;
        port.on("message", (bytes: Uint8Array) => this.push(Buffer.from(bytes.buffer)));
        port.on("close", () => this.destroy());
        this.emit("connect");
      },
      (error) => this.destroy(error),
    );
  }

  setNoDelay(): void {}
  ref(): void {}
  unref(): void {}
  override _read(): void {}

  // The driver writes whole messages and corks those of one query, so each post can run as it is.
  override _writev(writes: { chunk: Buffer }[], done: () => void): void {
    const bytes = new Uint8Array(Buffer.concat(writes.map(({ chunk }) => chunk)));
    this.port?.postMessage(bytes, [bytes.buffer]);
    done();
  }

  override _destroy(error: Error | null, done: (error: Error | null) => void): void {
    this.port?.close();
    done(error);
  }
}
