import type { ReactElement } from "react";
import { useController, useWatch } from "react-hook-form";
import { LIMITS } from "@shared/rules/limits";
import { FormField, Text } from "@/components";
import { PhotoField } from "@/components/PhotoField";
import type { Wizard } from "@/hooks/useWizard";
import { forgetPhoto } from "@/platform/photos";
import { onReturn } from "./on-return";
import { SizeField } from "./SizeField";
import { UploadStatus } from "./UploadStatus";

export function ParcelStep({ wizard }: { wizard: Wizard }): ReactElement {
  const { control, setFocus } = wizard.form;
  const [description, photoId] = useWatch({ control, name: ["description", "photo_id"] });
  const uploaded = useController({ control, name: "photo_path" });
  return (
    <>
      <Text variant="step">What are you sending?</Text>
      <SizeField control={control} />
      <FormField
        control={control}
        name="description"
        label="Description"
        placeholder="Two boxes of books"
        hint={`${[...description.trim()].length} of ${LIMITS.descriptionLength} characters`}
        multiline
        {...onReturn(() => setFocus("weight_kg"))}
        // In a browser, Enter moves on only from a field that it leaves. Shift and Enter breaks the line.
        blurOnSubmit
      />
      <FormField
        control={control}
        name="weight_kg"
        label="Weight"
        aria-label="Weight in kilograms"
        optional
        inputMode="decimal"
        autoComplete="off"
        right={<Text color="muted">kg</Text>}
        {...onReturn(wizard.next)}
      />
      <PhotoField
        label="Photo"
        optional
        value={photoId}
        path={uploaded.field.value}
        error={uploaded.fieldState.error?.message}
        onChange={(photo_id) => {
          if (photoId) void forgetPhoto(photoId);
          wizard.fill({ photo_id, photo_path: null });
        }}
      >
        <UploadStatus upload={wizard.upload} />
      </PhotoField>
    </>
  );
}
