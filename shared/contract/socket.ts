import { z } from "zod";
import { id } from "./common";
import type { ErrorCode } from "./errors";
import type { Ping } from "./jobs";

export const SOCKET_PATH = "/socket";

/** The close code for a token that is wrong or has ended. */
export const SOCKET_UNAUTHENTICATED = 4401;

export const ClientMessage = z.discriminatedUnion("type", [
  z.object({ type: z.literal("auth"), token: z.string() }),
  z.object({ type: z.literal("subscribe"), request_id: id }),
  z.object({ type: z.literal("unsubscribe"), request_id: id }),
  /** Answered in kind, so that an app can tell a quiet socket from a dead one. */
  z.object({ type: z.literal("heartbeat") }),
]);
export type ClientMessage = z.output<typeof ClientMessage>;

/**
 * News of your own requests and bids comes unasked. Pings, and news of an open request that you have
 * not bid on, need a subscription, which ends with a `not_found` error once you may no longer see it.
 */
export type ServerMessage =
  | { type: "ready" | "heartbeat" }
  | { type: "subscribed" | "bid" | "status" | "notification"; request_id: string }
  | ({ type: "ping"; request_id: string } & Ping)
  | { type: "error"; code: ErrorCode; message: string; request_id?: string };
