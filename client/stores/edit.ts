import type { RequestForm } from "@/domain/request-form";
import { durable } from "./durable";

export interface UnsavedEdit {
  id: string;
  /** The version of the request that was being edited. */
  version: number;
  step: number;
  /** Only the fields that were changed, so that the rest follow the request. */
  changes: Partial<RequestForm>;
}

/** The edit that is being typed, so that a reload or a restart does not lose it. */
export const unsavedEdit = durable<{ edit: UnsavedEdit | null }>("edit", 1, { edit: null });
