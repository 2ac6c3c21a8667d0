import { useMutation } from "@tanstack/react-query";
import { useToast } from "./useToast";

export interface Download {
  start: () => void;
  isPending: boolean;
}

export function useDownload(failure: string, download: () => Promise<void>): Download {
  const toast = useToast();
  const { mutate, isPending } = useMutation({
    mutationFn: download,
    onError: ({ message }) => toast.show(failure, { body: message, tone: "danger" }),
  });
  return { start: () => mutate(), isPending };
}
