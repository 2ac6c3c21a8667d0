import { once } from "node:events";
import { chmodSync, existsSync, mkdirSync, rmSync } from "node:fs";
import { connect, createServer, type Socket } from "node:net";
import { join } from "node:path";
import { createInterface } from "node:readline";
import { HostError, reasonOf } from "../host-error";
import type { Progress } from "../progress";
import type { Outcome, Task } from "./tasks";

/** The server answers one task with lines of progress, then one outcome or error. */
type Reply = { progress: Parameters<Progress> } | { outcome: Outcome } | { error: string };
type Runner = (task: Task, progress: Progress) => Promise<Outcome>;

const SOCKET = "courier.sock";
const addressIn = (folder: string): string =>
  process.platform === "win32" ? join("\\\\?\\pipe", folder) : SOCKET;
const folderIn = (directory: string): string => join(directory, "control");

/** A socket's path holds only about 100 bytes, so it is named from inside its folder. `open` binds or connects at once. */
function fromFolder<T>(folder: string, open: (address: string) => T): T {
  const previous = process.cwd();
  process.chdir(folder);
  try {
    return open(addressIn(folder));
  } finally {
    // Under `sudo -u`, the folder that we started in may be closed to us. Every path is absolute by now.
    if (existsSync(`${previous}/.`)) process.chdir(previous);
  }
}

async function answer(socket: Socket, run: Runner): Promise<void> {
  const send = (reply: Reply): void => void socket.write(`${JSON.stringify(reply)}\n`);
  try {
    const [line] = await once(createInterface({ input: socket }), "line");
    send({ outcome: await run(JSON.parse(line), (...progress) => send({ progress })) });
  } catch (error) {
    send({ error: reasonOf(error) });
  }
  socket.end();
}

/**
 * Only one process can open the embedded database, so commands ask the server that has it.
 * The caller holds the directory's lock. Returns the function that waits for running tasks and stops.
 */
export async function listenForTasks(directory: string, run: Runner): Promise<() => Promise<unknown>> {
  const folder = folderIn(directory);
  mkdirSync(folder, { recursive: true });
  chmodSync(folder, 0o700);
  rmSync(join(folder, SOCKET), { force: true });
  const server = createServer(
    (socket) =>
      void answer(
        socket.on("error", () => {}),
        run,
      ),
  );
  await once(
    fromFolder(folder, (address) => server.listen(address)),
    "listening",
  );
  return () =>
    once(
      fromFolder(folder, () => server.close()),
      "close",
    );
}

/** Gives nothing if no server is listening. */
export async function askServer(
  directory: string,
  task: Task,
  progress: Progress,
): Promise<Outcome | undefined> {
  let socket: Socket;
  try {
    socket = fromFolder(folderIn(directory), (address) => connect(address));
    await once(socket, "connect");
  } catch {
    return undefined;
  }
  socket.write(`${JSON.stringify(task)}\n`);
  for await (const line of createInterface({ input: socket })) {
    const reply: Reply = JSON.parse(line);
    if ("error" in reply) throw new HostError(reply.error);
    if ("outcome" in reply) return reply.outcome;
    progress(...reply.progress);
  }
  throw new HostError("The server stopped before it had finished.");
}
