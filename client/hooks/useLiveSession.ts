import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { routes } from "@shared/contract";
import { useSession } from "@/contexts/SessionContext";
import { api } from "@/lib/api";
import { keys } from "@/lib/query-keys";
import { openSocket } from "@/lib/socket";
import { saveProfile } from "@/stores/session";

/** Holds the socket open, and takes in changes made to the profile on another device. */
export function useLiveSession(): void {
  const { token } = useSession();
  useEffect(() => (token ? openSocket(token) : undefined), [token]);

  const { data: profile } = useQuery({
    queryKey: keys.profile,
    queryFn: ({ signal }) => api(routes.getProfile, { signal }),
  });
  useEffect(() => {
    if (profile) void saveProfile(profile);
  }, [profile]);
}
