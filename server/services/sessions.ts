import { hash, randomBytes } from "node:crypto";
import { DAY, iso } from "@shared/rules/time";
import { unauthenticated } from "../refusal";
import {
  deleteSession,
  deleteSessionsOf,
  extendSession,
  findSession,
  insertSession,
} from "../storage/accounts";
import type { Context, Viewer } from "./context";
import { transact, type Work } from "./work";

/** A session ends after this long unused. Use renews it, at most once a day. */
const IDLE_LIMIT = 60 * DAY;

export interface Caller {
  accountId: string;
  tokenHash: string;
  /** Null before role setup. */
  viewer: Viewer | null;
}

export async function startSession(
  { tx, clock }: Pick<Work, "tx" | "clock">,
  account_id: string,
): Promise<string> {
  const token = randomBytes(32).toString("base64url");
  await insertSession(tx, {
    token_hash: hash("sha256", token),
    account_id,
    expires_at: iso(clock() + IDLE_LIMIT),
  });
  return token;
}

export async function resumeSession(
  { database: { db }, clock }: Context,
  tokenHash: string,
): Promise<Caller> {
  const now = clock();
  const session = await findSession(db, tokenHash, iso(now));
  if (!session) throw unauthenticated();
  if (Date.parse(session.expires_at) < now + IDLE_LIMIT - DAY)
    await extendSession(db, tokenHash, iso(now + IDLE_LIMIT));
  return { accountId: session.account_id, tokenHash, viewer: session.viewer };
}

export function identify(context: Context, token: string): Promise<Caller> {
  return resumeSession(context, hash("sha256", token));
}

export function signOut(context: Context, { tokenHash }: Caller): Promise<void> {
  return transact(context, async (work) => {
    await deleteSession(work.tx, tokenHash);
    work.notices.push({ endSession: tokenHash });
  });
}

/** Ends their sockets too. */
export async function endSessions(work: Work, accountId: string, keepHash?: string): Promise<void> {
  for (const endSession of await deleteSessionsOf(work.tx, accountId, keepHash))
    work.notices.push({ endSession });
}
