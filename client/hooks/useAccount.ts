import { routes } from "@shared/contract";
import type { Profile } from "@shared/contract/account";
import { SECOND } from "@shared/rules/time";
import { api } from "@/lib/api";
import { queryClient } from "@/lib/query-client";
import { keys } from "@/lib/query-keys";
import { endSession, saveProfile } from "@/stores/session";

/** Takes in a profile that a write returned, ahead of any older read still on its way. */
export async function keepProfile(profile: Profile): Promise<void> {
  await queryClient.cancelQueries({ queryKey: keys.profile });
  await saveProfile(profile);
}

/** Works offline too: the device then forgets a token that the server has not revoked. */
export async function signOut(): Promise<void> {
  const patience = new Promise((resolve) => setTimeout(resolve, 3 * SECOND));
  await Promise.race([api(routes.signOut).catch(() => undefined), patience]);
  await endSession();
}
