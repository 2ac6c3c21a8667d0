import { routes } from "@shared/contract";
import type { Profile } from "@shared/contract/account";
import { SECOND } from "@shared/rules/time";
import { endSession, saveProfile } from "@/stores/session";
import { api } from "./api";
import { queryClient } from "./query-client";
import { keys } from "./query-keys";
import { waitAtMost } from "./wait-at-most";

/** Takes in a profile that a write returned, ahead of any older read still on its way. */
export async function keepProfile(profile: Profile): Promise<void> {
  await queryClient.cancelQueries({ queryKey: keys.profile });
  await saveProfile(profile);
}

/** Works offline too: the device then forgets a token that the server has not revoked. */
export async function signOut(): Promise<void> {
  await waitAtMost(3 * SECOND, api(routes.signOut));
  await endSession();
}
