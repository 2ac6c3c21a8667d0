import type { ReactElement, ReactNode } from "react";
import { usePhotoPicker } from "@/hooks/usePhotoPicker";
import { Button, ButtonRow } from "./Button";
import { IconButton } from "./IconButton";
import { Labelled, type LabelledProps } from "./Labelled";
import { Photo } from "./Photo";

interface Props extends LabelledProps {
  /** The id of a photo on this device. Forgetting one that is replaced is the caller's job. */
  value: string | null;
  /** An uploaded photo to show until another is picked. */
  path?: string | null;
  onChange: (id: string | null) => void;
  /** Goes under the photo, such as the state of its upload. */
  children?: ReactNode;
}

export function PhotoField({ value, path, onChange, children, error, ...labelled }: Props): ReactElement {
  const { pick, busy, error: failure } = usePhotoPicker(onChange);

  return (
    <Labelled {...labelled} error={failure?.message ?? error}>
      <Photo label={labelled.label} kept={value} path={path} />
      {children}
      <ButtonRow>
        <Button
          title="Camera"
          label="Take a photo with the camera"
          icon="camera"
          variant="outline"
          small
          grow
          loading={busy === "camera"}
          onPress={() => pick("camera")}
        />
        <Button
          title="Library"
          label="Choose a photo from the library"
          icon="image"
          variant="outline"
          small
          grow
          loading={busy === "library"}
          onPress={() => pick("library")}
        />
        {value || path ? (
          <IconButton icon="trash-2" label="Remove the photo" color="danger" onPress={() => onChange(null)} />
        ) : null}
      </ButtonRow>
    </Labelled>
  );
}
