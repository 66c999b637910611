import {
  getPendingResultAsync,
  launchCameraAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from "expo-image-picker";
import { shrink } from "./shrink";

export type Shot = { uri: string } | "cancelled" | "denied";

async function shotFrom(result: ImagePickerResult): Promise<Shot> {
  const [original] = result.assets ?? [];
  return original ? { uri: await shrink(original.uri) } : "cancelled";
}

/** Opens the camera, never the gallery, and gives a temporary file that is ready to upload. */
export async function takePhoto(): Promise<Shot> {
  if (!(await requestCameraPermissionsAsync()).granted) return "denied";
  // At full quality the picker copies the camera's file, where any less would decode all of it.
  return launchCameraAsync({ mediaTypes: "images", quality: 1 }).then(
    shotFrom,
    (error: { code?: string }) => {
      // Android 9 and older ask for storage as well, once the camera is called.
      if (error.code === "ERR_USER_REJECTED_PERMISSIONS") return "denied";
      throw error;
    },
  );
}

/** The photo that was taken while Android had ended the app behind the camera. */
export async function recoverPhoto(): Promise<Shot> {
  const result = await getPendingResultAsync();
  return result && "canceled" in result ? shotFrom(result) : "cancelled";
}
