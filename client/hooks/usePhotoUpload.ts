import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { HOUR } from "@shared/rules/time";
import type { ApiError } from "@/lib/api";
import { queryClient } from "@/lib/query-client";
import { uploadPhoto } from "@/lib/upload-photo";
import { useOnline } from "./useOnline";

export interface PhotoUpload {
  state: "none" | "waiting" | "sending" | "failed" | "done";
  /** From 0 to 1. */
  progress: number;
  error: ApiError | null;
  retry: () => void;
  /** The photo's path on the server, once it is there. Throws ApiError. */
  finish: () => Promise<string>;
}

/** Sends a kept photo up while the rest of the form is being filled in. */
export function usePhotoUpload(id: string | null): PhotoUpload {
  const online = useOnline();
  const [progress, setProgress] = useState(0);
  const upload = {
    queryKey: ["upload", id],
    queryFn: ({ signal }: { signal: AbortSignal }) => {
      setProgress(0);
      return uploadPhoto(id ?? "", { signal, onProgress: setProgress });
    },
    // The server drops a photo that nothing comes to use, so an old upload is made again.
    staleTime: HOUR,
    networkMode: "always",
    retry: false,
  } as const;
  const { data, error, isFetching, refetch } = useQuery({ ...upload, enabled: online && id !== null });

  const settled = data ? "done" : online && error ? "failed" : "waiting";
  return {
    state: id === null ? "none" : isFetching ? "sending" : settled,
    progress,
    error,
    retry: () => void refetch(),
    finish: () => queryClient.fetchQuery(upload),
  };
}
