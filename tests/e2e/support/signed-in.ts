import type { User } from "../../support/world";

/** A browser's storage as it is after signing in. */
export function signedIn(origin: string, { token, profile }: Pick<User, "token" | "profile">) {
  const saved = { "session-token": token, account: JSON.stringify({ version: 1, profile }) };
  return {
    cookies: [],
    origins: [{ origin, localStorage: Object.entries(saved).map(([name, value]) => ({ name, value })) }],
  };
}
