import { RateLimiterRes } from "rate-limiter-flexible";
import { RateLimited } from "../refusal";
import type { Db } from "../storage/database";
import { sharedCounter } from "../storage/rate-limits";

/** Calls, and the seconds that they are counted over. */
const RATES = {
  /** Per user. */
  writes: [600, 60],
  /** Per user: photos, imports and batches. */
  uploads: [300, 600],
  /** Per e-mail from one address, and per account for calls that ask for the password again. */
  passwords: [10, 900],
  /** Per address: signing up and signing in. */
  entries: [200, 900],
} as const;

export type Rate = keyof typeof RATES;

export interface Throttle {
  /** Counts one call, and refuses it if it is one too many. */
  spend(rate: Rate, key: string): Promise<void>;
  forgive(rate: Rate, key: string): Promise<void>;
}

export function createThrottle(db: Db, factor: number): Throttle {
  const counter = (rate: Rate): ReturnType<typeof sharedCounter> =>
    sharedCounter(db, rate, Math.ceil(RATES[rate][0] * factor), RATES[rate][1]);
  const counters = {
    writes: counter("writes"),
    uploads: counter("uploads"),
    passwords: counter("passwords"),
    entries: counter("entries"),
  };
  return {
    async spend(rate, key) {
      await counters[rate].consume(key).catch((reason: unknown) => {
        throw reason instanceof RateLimiterRes
          ? new RateLimited(Math.ceil(reason.msBeforeNext / 1000) || 1)
          : reason;
      });
    },
    async forgive(rate, key) {
      await counters[rate].delete(key);
    },
  };
}
