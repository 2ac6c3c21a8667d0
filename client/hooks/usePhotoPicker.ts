import { useState } from "react";
import { pickPhoto, type PhotoSource } from "@/platform/photos";

interface PhotoPicker {
  pick: (source: PhotoSource) => void;
  busy: PhotoSource | null;
  error: Error | null;
}

/** Hands `onPicked` the id of a photo that is now kept on this device. */
export function usePhotoPicker(onPicked: (id: string) => unknown): PhotoPicker {
  const [busy, setBusy] = useState<PhotoSource | null>(null);
  const [error, setError] = useState<Error | null>(null);
  const pick = (source: PhotoSource): void => {
    setBusy(source);
    setError(null);
    pickPhoto(source)
      .then((id) => id && onPicked(id))
      .catch(setError)
      .finally(() => setBusy(null));
  };
  return { pick, busy, error };
}
