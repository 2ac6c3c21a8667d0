import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from "react";
import type { Profile } from "@shared/contract/account";
import { loadSession, useSessionStore, type Session } from "@/stores/session";

const SessionContext = createContext<Session | null>(null);

/** Holds the app back until the device has said who is signed in, so that no wrong screen flashes. */
export function SessionProvider({ children }: { children: ReactNode }): ReactElement | null {
  const session = useSessionStore();
  const [ready, setReady] = useState(false);
  useEffect(() => {
    // An unreadable keychain leaves the user at sign-in.
    const show = (): void => setReady(true);
    loadSession().then(show, show);
  }, []);
  return ready ? <SessionContext value={session}>{children}</SessionContext> : null;
}

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error("useSession needs a SessionProvider above it.");
  return session;
}

/** For the screens of a role, which exist only while there is a profile. */
export function useProfile(): Profile {
  const { profile } = useSession();
  if (!profile) throw new Error("useProfile was used outside a role's screens.");
  return profile;
}
