import AsyncStorage from "@react-native-async-storage/async-storage";
import { replaceEqualDeep } from "@tanstack/react-query";
import { create } from "zustand";
import type { Profile } from "@shared/contract/account";
import { forgetCacheFiles } from "@/platform/cache-files";
import { forgetAllPhotos } from "@/platform/photo-files";
import { tokenVault } from "@/platform/token-vault";
import { PREFERENCES_KEY, usePreferences } from "./preferences";

export interface Session {
  token: string | null;
  /** Null before role setup. */
  profile: Profile | null;
  /** The server ended the session. Waiting work is kept for when the same account signs in again. */
  expired: boolean;
}

const ACCOUNT_KEY = "account";

interface SavedAccount {
  version: 1;
  profile: Profile | null;
}

export const useSessionStore = create<Session>(() => ({ token: null, profile: null, expired: false }));

async function savedAccount(): Promise<SavedAccount | null> {
  return JSON.parse((await AsyncStorage.getItem(ACCOUNT_KEY)) ?? "null");
}

async function restore(): Promise<void> {
  const [account, token] = await Promise.all([
    savedAccount(),
    tokenVault.read(),
    usePreferences.persist.rehydrate(),
  ]);
  // An iPhone's keychain outlives an uninstall, so a token with no account beside it is a leftover.
  if (account) useSessionStore.setState(token ? { token, profile: account.profile } : { expired: true });
}

let restoring: Promise<void> | undefined;

/**
 * The session, read from the device on first use. A background task may find the keychain locked:
 * this then rejects, signs nobody out, and reads again when next asked.
 */
export async function loadSession(): Promise<Session> {
  restoring ??= restore().catch((error: unknown) => {
    restoring = undefined;
    throw error;
  });
  await restoring;
  return useSessionStore.getState();
}

const cleanups = new Set<() => unknown>([forgetAllPhotos, forgetCacheFiles]);

/** Runs when an account leaves this device: at sign-out, or when another signs in after an expired session. */
export function onSignOut(cleanup: () => unknown): void {
  cleanups.add(cleanup);
}

async function forgetAccount(): Promise<void> {
  await Promise.allSettled([...cleanups].map(async (cleanup) => cleanup()));
  const stored = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(stored.filter((key) => key !== PREFERENCES_KEY));
}

async function saveAccount(profile: Profile | null): Promise<void> {
  await AsyncStorage.setItem(ACCOUNT_KEY, JSON.stringify({ version: 1, profile } satisfies SavedAccount));
}

export async function beginSession({
  token,
  profile,
}: {
  token: string;
  profile: Profile | null;
}): Promise<void> {
  if ((await savedAccount())?.profile?.id !== profile?.id) await forgetAccount();
  await saveAccount(profile);
  await tokenVault.write(token);
  useSessionStore.setState({ token, profile, expired: false });
}

export async function saveProfile(profile: Profile): Promise<void> {
  // An answer can arrive after its account has signed out.
  const { token, profile: current } = useSessionStore.getState();
  if (!token || (current && current.id !== profile.id)) return;
  // A new object would redraw every screen.
  if (replaceEqualDeep(current, profile) === current) return;
  useSessionStore.setState({ profile });
  await saveAccount(profile);
}

/** The server refused `token`. */
export async function expireSession(token: string): Promise<void> {
  if (useSessionStore.getState().token !== token) return;
  useSessionStore.setState({ token: null, profile: null, expired: true });
  await tokenVault.clear();
}

export async function endSession(): Promise<void> {
  useSessionStore.setState({ token: null, profile: null, expired: false });
  await Promise.all([forgetAccount(), tokenVault.clear()]);
}
