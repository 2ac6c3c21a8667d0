import { hash } from "node:crypto";
import ipaddr from "ipaddr.js";
import type { Throttle } from "./throttle";

type Entry = <T>(address: string | undefined, email: string, attempt: () => Promise<T>) => Promise<T>;

interface PasswordLimits {
  /** Counts the try first, so that simultaneous guesses count too, and forgets the count on success. */
  guess<T>(key: string, attempt: () => Promise<T>): Promise<T>;
  signUp: Entry;
  signIn: Entry;
}

/** An IPv6 subscriber may use any address in a /56. */
const SUBSCRIBER_BYTES = 7;

const keyOf = (...parts: string[]): string => hash("sha256", parts.join(" "));

function networkOf(address = ""): string {
  if (!ipaddr.isValid(address)) return address;
  return ipaddr.process(address).toByteArray().slice(0, SUBSCRIBER_BYTES).join(".");
}

export function passwordLimits(throttle: Throttle): PasswordLimits {
  async function guess<T>(key: string, attempt: () => Promise<T>): Promise<T> {
    await throttle.spend("passwords", key);
    const result = await attempt();
    await throttle.forgive("passwords", key);
    return result;
  }

  async function enter<T>(
    address: string | undefined,
    email: string,
    attempt: (key: string) => Promise<T>,
  ): Promise<T> {
    const network = networkOf(address);
    await throttle.spend("entries", keyOf(network));
    const key = keyOf(network, email);
    const result = await attempt(key);
    // The account or session is stored by now, so this must not fail the call.
    await throttle.remember(key).catch(() => {});
    return result;
  }

  return {
    guess,
    signUp: enter,
    signIn: (address, email, attempt) =>
      enter(address, email, (key) =>
        guess(key, async () => {
          // Only tries within a network's own limit get here, so no one network can shut the others out.
          if (!(await throttle.remembers(key))) await throttle.spend("strangers", keyOf(email));
          return attempt();
        }),
      ),
  };
}
