import { routes } from "@shared/contract";
import { confirmPassword, setPassword, signIn, signUp } from "../services/accounts";
import { deleteAccount } from "../services/erasure";
import { passwordLimits } from "../services/password-limits";
import { createProfile, editProfile, showProfile } from "../services/profiles";
import { signOut } from "../services/sessions";
import type { RouteKit } from "./http/registry";

/** Routes that take a password store no outcome, so they do not use `write`. */
export function accountRoutes({ on, context, throttle }: RouteKit): void {
  const limits = passwordLimits(throttle);

  on(routes.signUp, ({ body, request }) =>
    limits.signUp(request.ip, body.email, () => signUp(context, body)),
  );

  on(routes.signIn, ({ body, request }) =>
    limits.signIn(request.ip, body.email, () => signIn(context, body)),
  );

  on(routes.signOut, ({ caller }) => signOut(context, caller));

  on(routes.changePassword, async ({ caller, body }) => {
    await limits.guess(caller.accountId, () => confirmPassword(context, caller, body.password));
    await setPassword(context, caller.accountId, body.new_password, caller.tokenHash);
  });

  on(routes.deleteAccount, async ({ caller, body }) => {
    await limits.guess(caller.accountId, () => confirmPassword(context, caller, body.password));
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
