import * as ImagePicker from "expo-image-picker";
import { keepPhoto } from "./photo-files";

export { forgetPhoto, openJpeg, openPhoto, photoPart, type OpenedPhoto } from "./photo-files";

export type PhotoSource = "camera" | "library";

const OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: "images" };

async function launch(source: PhotoSource): Promise<ImagePicker.ImagePickerResult> {
  const useCamera = source === "camera" && (await ImagePicker.requestCameraPermissionsAsync()).granted;
  return useCamera ? ImagePicker.launchCameraAsync(OPTIONS) : ImagePicker.launchImageLibraryAsync(OPTIONS);
}

/**
 * Takes or chooses a photo, shrinks it to a JPEG and keeps it on the device until `forgetPhoto`.
 * Gives its id, or null if the person backs out. With the camera denied, the library opens instead.
 */
export async function pickPhoto(source: PhotoSource): Promise<string | null> {
  try {
    const picked = (await launch(source)).assets?.[0];
    return picked ? await keepPhoto(picked) : null;
  } catch (cause) {
    throw new Error("That could not be saved as a photo. Choose a JPEG, PNG or WebP picture.", { cause });
  }
}
