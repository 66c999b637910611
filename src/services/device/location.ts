import type { Fix } from "@driver-shifts/domain/shift-steps";
import type { NoFixReason } from "@driver-shifts/domain/wire/shift";
import {
  Accuracy,
  getCurrentPositionAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
} from "expo-location";
import { fixFrom, withinFixTimeout } from "../fix";

/** One foreground fix. The timeout starts after the permission prompt. */
export async function locate(): Promise<Fix | NoFixReason> {
  try {
    if (!(await hasServicesEnabledAsync())) return "services_off";
    if (!(await requestForegroundPermissionsAsync()).granted) return "denied";
  } catch {
    return "unavailable";
  }
  return withinFixTimeout(
    getCurrentPositionAsync({ accuracy: Accuracy.High, mayShowUserSettingsDialog: false }).then(
      fixFrom,
    ),
  );
}
