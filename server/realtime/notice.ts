import type { ServerMessage } from "@shared/contract/socket";

/** News for sockets on any server. It is published only after its transaction has committed. */
export type Notice =
  | { to: string; message: ServerMessage }
  /** An open request changed. Its other watchers are told if they may still see it. */
  | { recheck: string; parties: (string | null)[] }
  | { endSession: string };
