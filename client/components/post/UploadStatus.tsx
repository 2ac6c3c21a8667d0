import type { ReactElement } from "react";
import { Button, Notice, Text } from "@/components";
import type { PhotoUpload } from "@/hooks/usePhotoUpload";
import { ProgressBar } from "./ProgressBar";

export function UploadStatus({ upload }: { upload: PhotoUpload }): ReactElement | null {
  switch (upload.state) {
    case "none":
      return null;
    case "sending":
      return <ProgressBar label="Uploading the photo" fraction={upload.progress} />;
    case "failed":
      return (
        <Notice
          tone="danger"
          title="The photo did not upload."
          action={
            <Button title="Retry" label="Retry the upload" variant="outline" small onPress={upload.retry} />
          }
        >
          {upload.error?.message}
        </Notice>
      );
    default:
      return (
        <Text variant="caption" color="muted">
          {upload.state === "done" ? "Photo uploaded." : "The photo will upload once you are online."}
        </Text>
      );
  }
}
