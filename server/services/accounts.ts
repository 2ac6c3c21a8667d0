import bcrypt from "bcrypt";
import { v7 as newId } from "uuid";
import type { Profile } from "@shared/contract/account";
import { iso } from "@shared/rules/time";
import { invalid, Refusal } from "../refusal";
import { findAccount, insertAccount, lockAccount, setPasswordHash } from "../storage/accounts";
import { findProfile } from "../storage/profiles";
import type { Context } from "./context";
import { endSessions, startSession, type Caller } from "./sessions";
import { transact } from "./work";

const BCRYPT_COST = 10;

/** Compared against when the e-mail is unknown, so that the answer takes as long either way. */
const DECOY_HASH = `${bcrypt.genSaltSync(BCRYPT_COST)}${".".repeat(31)}`;

interface Credentials {
  email: string;
  password: string;
}

interface Session {
  token: string;
  profile: Profile | null;
}

export async function signUp(context: Context, { email, password }: Credentials): Promise<Session> {
  const account = {
    id: newId(),
    email,
    password_hash: await bcrypt.hash(password, BCRYPT_COST),
    created_at: iso(context.clock()),
  };
  return transact(context, async (work) => {
    if (!(await insertAccount(work.tx, account))) {
      const message = "That e-mail already has an account. Sign in instead.";
      throw new Refusal("email_taken", message, { fields: { email: message } });
    }
    return { token: await startSession(work, account.id), profile: null };
  });
}

export async function signIn(context: Context, { email, password }: Credentials): Promise<Session> {
  const wrong = (): Refusal => new Refusal("unauthenticated", "The e-mail or the password is wrong.");
  const account = await findAccount(context.database.db, "email", email);
  const matches = await bcrypt.compare(password, account?.password_hash ?? DECOY_HASH);
  if (!account || !matches) throw wrong();
  return transact(context, async (work) => {
    // The password may have changed, or the account gone, while it was being compared.
    if ((await lockAccount(work.tx, account.id))?.password_hash !== account.password_hash) throw wrong();
    return {
      token: await startSession(work, account.id),
      profile: (await findProfile(work.tx, account.id)) ?? null,
    };
  });
}

export async function confirmPassword(context: Context, caller: Caller, password: string): Promise<void> {
  const account = await findAccount(context.database.db, "id", caller.accountId);
  if (!(await bcrypt.compare(password, account?.password_hash ?? DECOY_HASH))) {
    throw invalid({ password: "That is not your password." });
  }
}

/** Ends every session but the one named. */
export async function setPassword(
  context: Context,
  accountId: string,
  password: string,
  keepHash?: string,
): Promise<void> {
  const hash = await bcrypt.hash(password, BCRYPT_COST);
  await transact(context, async (work) => {
    await setPasswordHash(work.tx, accountId, hash);
    await endSessions(work, accountId, keepHash);
  });
}
