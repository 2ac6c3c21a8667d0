import { useEffect, useState } from "react";
import { forgetPhoto } from "@/platform/photos";
import { unsavedEdit, type UnsavedEdit } from "@/stores/edit";
import { useSessionStore } from "@/stores/session";

/** A device that cannot store the edit can still save it to the server. */
export function keepEdit(edit: UnsavedEdit | null): void {
  unsavedEdit
    .change(({ edit: before }) => {
      const photo = before?.changes.photo_id;
      if (photo && photo !== edit?.changes.photo_id) void forgetPhoto(photo);
      return { edit };
    })
    .catch(() => undefined);
}

/** The edit of this request that a reload cut short: undefined until the device has been read, null if none. */
export function useUnsavedEdit(id: string): UnsavedEdit | null | undefined {
  const [found, setFound] = useState<UnsavedEdit | null>();
  useEffect(() => {
    unsavedEdit.read().then(
      ({ edit }) => setFound(edit?.id === id ? edit : null),
      () => setFound(null),
    );
    // The screen closes on a save or a discard. It also closes when the session expires, which is neither.
    return () => {
      if (!useSessionStore.getState().expired) keepEdit(null);
    };
  }, [id]);
  return found;
}
