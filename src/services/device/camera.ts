import { reloadAppAsync } from "expo";
import { Directory, File, Paths } from "expo-file-system";
import { launchCameraAsync, requestCameraPermissionsAsync } from "expo-image-picker";
import { Platform } from "react-native";
import { shrink } from "./shrink";

export type Shot = { uri: string } | "cancelled" | "denied";

/** When Android ends only the screen behind the camera, the picker waits for ever and opens no other. */
let picker: "free" | "waiting" | "stuck" = "free";

/** Opens the camera, never the gallery, and gives a temporary file that is ready to upload. */
export async function takePhoto(): Promise<Shot> {
  if (!(await requestCameraPermissionsAsync()).granted) return "denied";
  // The form's draft and place are saved by now, so it comes straight back.
  if (picker === "stuck") await reloadAppAsync();
  picker = "waiting";
  try {
    // At full quality the picker copies the camera's file, where any less would decode all of it.
    const { assets } = await launchCameraAsync({ mediaTypes: "images", quality: 1 });
    return assets?.[0] ? { uri: await shrink(assets[0].uri) } : "cancelled";
  } catch (error) {
    // Android 9 and older ask for storage as well, once the camera is called.
    if ((error as { code?: string }).code === "ERR_USER_REJECTED_PERMISSIONS") return "denied";
    throw error;
  } finally {
    picker = "free";
  }
}

/**
 * The photo that was taken while Android had ended the app behind the camera. The picker's own
 * `getPendingResultAsync` forgets it when the process is killed, so this reads the camera's file.
 */
export async function recoverPhoto(): Promise<Shot> {
  if (Platform.OS !== "android") return "cancelled";
  if (picker === "waiting") picker = "stuck";
  const folder = new Directory(Paths.cache, "ImagePicker");
  const [newest] = (folder.exists ? folder.list() : [])
    .filter((entry) => entry instanceof File)
    .sort((a, b) => (b.lastModified ?? 0) - (a.lastModified ?? 0));
  // The picker makes the file before it opens the camera, so an empty one means no photo was taken.
  return newest?.size ? { uri: await shrink(newest.uri) } : "cancelled";
}
