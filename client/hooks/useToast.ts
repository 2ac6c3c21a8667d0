import { Toast } from "react-native-toast-notifications";
import type { Tone } from "@/constants/theme";

export interface ToastDetails {
  body?: string;
  tone?: Tone;
  onPress?: () => void;
}

const toast = {
  show(title: string, details: ToastDetails = {}): void {
    Toast.show(title, { data: details });
  },
};

/** Passing news. An error that needs an answer belongs inline, beside what caused it. */
export function useToast(): typeof toast {
  return toast;
}
