import { hash } from "node:crypto";
import { routes } from "@shared/contract";
import { confirmPassword, setPassword, signIn, signUp } from "../services/accounts";
import { deleteAccount } from "../services/erasure";
import { createProfile, editProfile, showProfile } from "../services/profiles";
import { signOut } from "../services/sessions";
import type { RouteKit } from "./http/registry";

/** Routes that take a password store no outcome, so they do not use `write`. */
export function accountRoutes({ on, context, throttle }: RouteKit): void {
  /** Counts the try first, so that simultaneous guesses count too, and forgets the count on success. */
  async function guessing<T>(subject: string, attempt: () => Promise<T>): Promise<T> {
    const key = hash("sha256", subject);
    await throttle.spend("passwords", key);
    const result = await attempt();
    await throttle.forgive("passwords", key);
    return result;
  }

  on(routes.signUp, async ({ body, request }) => {
    await throttle.spend("entries", hash("sha256", `${request.ip}`));
    return signUp(context, body);
  });

  on(routes.signIn, async ({ body, request }) => {
    await throttle.spend("entries", hash("sha256", `${request.ip}`));
    return guessing(`${request.ip} ${body.email}`, () => signIn(context, body));
  });

  on(routes.signOut, ({ caller }) => signOut(context, caller));

  on(routes.changePassword, async ({ caller, body }) => {
    await guessing(caller.accountId, () => confirmPassword(context, caller, body.password));
    await setPassword(context, caller.accountId, body.new_password, caller.tokenHash);
  });

  on(routes.deleteAccount, async ({ caller, body }) => {
    await guessing(caller.accountId, () => confirmPassword(context, caller, body.password));
    await deleteAccount(context, caller.accountId);
  });

  on(routes.createProfile, async ({ caller, body, write }) => {
    await write((work) => createProfile(work, caller.accountId, body));
    return showProfile(context, caller.accountId);
  });

  on(routes.getProfile, ({ caller }) => showProfile(context, caller.accountId));

  on(routes.editProfile, async ({ viewer, body, write }) => {
    await write((work) => editProfile(work, viewer, body));
    return showProfile(context, viewer.id);
  });
}
