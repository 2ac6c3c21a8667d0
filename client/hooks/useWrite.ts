import { useMutation } from "@tanstack/react-query";
import { useRef } from "react";
import type { Output, Route } from "@shared/contract/route";
import { callRoute, newKey, type ApiError, type CallInput } from "@/lib/api";
import { refresh } from "@/lib/query-client";
import { keys } from "@/lib/query-keys";

interface Callbacks<R extends Route> {
  onSuccess?: (output: Output<R>, input: CallInput<R>) => unknown;
  onError?: (error: ApiError, input: CallInput<R>) => unknown;
}

export interface Write<R extends Route> {
  /** Pass a `key` of your own where a retry must be safe across a restart too. */
  mutate: (input: CallInput<R> & { key?: string }) => void;
  isPending: boolean;
  error: ApiError | null;
  reset: () => void;
}

/**
 * One write to the server. A double tap sends once, and trying the same input again after no answer
 * reuses its idempotency key. Whatever the server decides, the requests and lists on screen are refetched.
 */
export function useWrite<R extends Route>(route: R, { onSuccess, onError }: Callbacks<R> = {}): Write<R> {
  const sending = useRef(false);
  const undecided = useRef<{ input: string; key: string } | null>(null);

  const { mutate, isPending, error, reset } = useMutation({
    mutationFn: (input: CallInput<R>) => {
      const written = JSON.stringify(input);
      if (undecided.current?.input !== written) undecided.current = { input: written, key: newKey() };
      return callRoute<Output<R>>(route, { key: undecided.current.key, ...input });
    },
    onSuccess: (output, input) => onSuccess?.(output, input),
    onError: (failure, input) => onError?.(failure, input),
    onSettled: (_output, failure) => {
      sending.current = false;
      if (failure?.retryable) return;
      undecided.current = null;
      void refresh(keys.everyRequest);
      void refresh(keys.lists);
    },
  });

  const send = (input: CallInput<R>): void => {
    if (sending.current) return;
    sending.current = true;
    mutate(input);
  };
  return { mutate: send, isPending, error, reset };
}
