import { RateLimiterRes } from "rate-limiter-flexible";
import { DAY, SECOND } from "@shared/rules/time";
import { RateLimited } from "../refusal";
import type { Db } from "../storage/database";
import { sharedCounter } from "../storage/rate-limits";

/** Calls, and the seconds that they are counted over. */
const RATES = {
  /** Per user. */
  writes: [600, 60],
  /** Per user: photos, imports and batches. */
  uploads: [300, 600],
  /** Per e-mail from one network, and per account for calls that ask for the password again. */
  passwords: [10, 900],
  /** Per e-mail, from all the networks that it has not signed in from. */
  strangers: [100, 900],
  /** Per network: signing up and signing in. */
  entries: [200, 900],
} as const;

const REMEMBER_SECONDS = (60 * DAY) / SECOND;

export type Rate = keyof typeof RATES;

export interface Throttle {
  /** Counts one call, and refuses it if it is one too many. */
  spend(rate: Rate, key: string): Promise<void>;
  forgive(rate: Rate, key: string): Promise<void>;
  /** Marks a key as familiar, for all servers. */
  remember(key: string): Promise<void>;
  remembers(key: string): Promise<boolean>;
}

export function createThrottle(db: Db, factor: number): Throttle {
  const counter = (rate: Rate): ReturnType<typeof sharedCounter> =>
    sharedCounter(db, rate, Math.ceil(RATES[rate][0] * factor), RATES[rate][1]);
  const counters = {
    writes: counter("writes"),
    uploads: counter("uploads"),
    passwords: counter("passwords"),
    strangers: counter("strangers"),
    entries: counter("entries"),
  };
  const familiar = sharedCounter(db, "familiar", 1, REMEMBER_SECONDS);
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
    async remember(key) {
      await familiar.set(key, 1, REMEMBER_SECONDS);
    },
    async remembers(key) {
      return (await familiar.get(key)) !== null;
    },
  };
}
