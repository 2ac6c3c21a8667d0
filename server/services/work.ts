import { iso } from "@shared/rules/time";
import type { Notice } from "../realtime/notice";
import { Refusal } from "../refusal";
import type { Db, Unawaited } from "../storage/database";
import { insertAlerts, type NewAlert } from "../storage/notifications";
import { findOutcome, insertOutcome, isKeyTaken, type Outcome } from "../storage/outcomes";
import type { Context } from "./context";

/** One transaction, with the news that it will publish if it commits. */
export interface Work extends Pick<Context, "clock" | "geocoder"> {
  tx: Db;
  unawaited: Unawaited;
  notices: Notice[];
  alerts: NewAlert[];
}

export async function transact<T>(context: Context, act: (work: Work) => Promise<T>): Promise<T> {
  const { clock, geocoder } = context;
  const notices: Notice[] = [];
  const result = await context.database.transaction(async (tx, unawaited) => {
    const alerts: NewAlert[] = [];
    const value = await act({ tx, unawaited, clock, geocoder, notices, alerts });
    if (alerts.length > 0) unawaited(insertAlerts(tx, alerts, iso(clock())));
    for (const { profile_id, request_id } of alerts) {
      notices.push({ to: profile_id, message: { type: "notification", request_id } });
    }
    return value;
  });
  context.publish(notices);
  return result;
}

/**
 * A write gives the ids that its answer is rebuilt from. A refusal that it throws undoes its work; one
 * that it returns keeps it, as a wrong code must.
 */
export type Write<Ids extends string[]> = (work: Work) => Promise<Ids | Refusal>;

interface Key {
  account_id: string;
  key: string;
  /** What an earlier call under this key came to. */
  earlier: Outcome | undefined;
}

/** Apart from the write, so that it can share a round trip with the call's other checks. */
export async function lookUpKey({ database }: Context, account_id: string, key: string): Promise<Key> {
  return { account_id, key, earlier: await findOutcome(database.db, account_id, key) };
}

interface Attempt extends Key {
  /** A digest of the call, to tell a retry from another call under the same key. */
  fingerprint: string;
}

function toOutcome(result: string[] | Refusal): Omit<Outcome, "fingerprint"> {
  return result instanceof Refusal ? { ids: [], error: result.body } : { ids: result, error: null };
}

/** An entry turned away during a lock may be sent again under its key once the lock is over. */
function isFinal({ body }: Refusal): boolean {
  return body.code !== "code_locked" && body.code !== "unauthenticated";
}

async function settle(context: Context, attempt: Attempt, write: Write<string[]>): Promise<Outcome> {
  const { db } = context.database;
  const stamped = (result: string[] | Refusal): Attempt & Outcome & { created_at: string } => ({
    ...attempt,
    ...toOutcome(result),
    created_at: iso(context.clock()),
  });

  if (attempt.earlier) return attempt.earlier;
  try {
    return await transact(context, async (work) => {
      const outcome = stamped(await write(work));
      work.unawaited(insertOutcome(work.tx, outcome));
      return outcome;
    });
  } catch (error) {
    if (!(error instanceof Refusal || isKeyTaken(error))) throw error;
    if (error instanceof Refusal && isFinal(error)) {
      await insertOutcome(db, stamped(error)).catch((failure: unknown) => {
        if (!isKeyTaken(failure)) throw failure;
      });
    }
    // Whichever of two simultaneous calls with one key stored its outcome first answers for both.
    const outcome = await findOutcome(db, attempt.account_id, attempt.key);
    if (!outcome) throw error;
    return outcome;
  }
}

/** Every write goes through here: replay its key's outcome, or else act, store the outcome, commit, publish. */
export async function writeOnce<Ids extends string[]>(
  context: Context,
  attempt: Attempt | null,
  write: Write<Ids>,
): Promise<Ids> {
  const outcome = attempt ? await settle(context, attempt, write) : toOutcome(await transact(context, write));
  if (attempt && "fingerprint" in outcome && outcome.fingerprint !== attempt.fingerprint) {
    throw new Refusal(
      "idempotency_key_reused",
      "That Idempotency-Key was used for a different call. Use a new one.",
    );
  }
  if (outcome.error) throw new Refusal(outcome.error.code, outcome.error.message, outcome.error);
  return outcome.ids as Ids;
}
