import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import type { RequestFields } from "@shared/rules/request";
import { BLANK_FORM, STEP, type RequestForm } from "@/domain/request-form";
import { forgetPhoto } from "@/platform/photos";
import { onSignOut } from "./session";

export interface Draft {
  form: RequestForm;
  step: number;
  /** A post that got no answer. Only this very call is safe to send again, also after a restart. */
  unanswered: { key: string; body: RequestFields } | null;
}

interface DraftState extends Draft {
  /** Rises when the draft is swapped for another, so that the form starts over. 0 until it has been read. */
  edition: number;
}

const BLANK: Draft = { form: BLANK_FORM, step: STEP.route, unanswered: null };

/** The request that the signed-in Vendor is typing. It leaves the device with the account. */
export const useDraft = create<DraftState>()(
  persist((): DraftState => ({ ...BLANK, edition: 0 }), {
    name: "draft",
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ form, step, unanswered }): Draft => ({ form, step, unanswered }),
    // This runs for an unreadable draft too, which leaves a blank form.
    onRehydrateStorage: () => () => queueMicrotask(() => swapDraft({})),
  }),
);

function swapDraft(draft: Partial<Draft>): void {
  useDraft.setState(({ edition }) => ({ ...draft, edition: edition + 1 }));
}

export function startDraft(form = BLANK_FORM, step: number = STEP.route): void {
  const { photo_id } = useDraft.getState().form;
  if (photo_id && photo_id !== form.photo_id) void forgetPhoto(photo_id);
  swapDraft({ ...BLANK, form, step });
}

onSignOut(() => swapDraft(BLANK));
