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
  return original ? { uri: await shrink(original) } : "cancelled";
}

/** Opens the camera, never the gallery, and gives a temporary file that is ready to upload. */
export async function takePhoto(): Promise<Shot> {
  if (!(await requestCameraPermissionsAsync()).granted) return "denied";
  return shotFrom(await launchCameraAsync({ mediaTypes: "images", quality: 1 }));
}

/** The photo that was taken while Android had ended the app behind the camera. */
export async function recoverPhoto(): Promise<Shot> {
  const result = await getPendingResultAsync();
  return result && "canceled" in result ? shotFrom(result) : "cancelled";
}
