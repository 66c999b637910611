import type { Fix } from "@driver-shifts/domain/shift-steps";
import type { NoFixReason } from "@driver-shifts/domain/wire/shift";
import { fixFrom, FIX_TIMEOUT_MS, withinFixTimeout } from "../fix";

function askBrowser(): Promise<Fix | NoFixReason> {
  return new Promise((resolve) =>
    navigator.geolocation.getCurrentPosition(
      (position) => resolve(fixFrom(position)),
      ({ code }) => {
        if (code === GeolocationPositionError.PERMISSION_DENIED) resolve("denied");
        else resolve(code === GeolocationPositionError.TIMEOUT ? "timed_out" : "unavailable");
      },
      { enableHighAccuracy: true, maximumAge: 0, timeout: FIX_TIMEOUT_MS },
    ),
  );
}

/** A browser prompts inside the one position request, so expo-location's separate prompt would take a second fix. */
export async function locate(): Promise<Fix | NoFixReason> {
  const permission = await navigator.permissions.query({ name: "geolocation" });
  const locating = askBrowser();
  if (permission.state === "prompt") {
    await Promise.race([
      locating,
      new Promise((answered) => permission.addEventListener("change", answered)),
    ]);
  }
  return withinFixTimeout(locating);
}
