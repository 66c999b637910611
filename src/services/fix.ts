import { CLOCK_TOLERANCE_MS } from "@driver-shifts/domain/shift-flags";
import type { Fix } from "@driver-shifts/domain/shift-steps";
import type { NoFixReason } from "@driver-shifts/domain/wire/shift";

export const FIX_TIMEOUT_MS = 15_000;

interface Position {
  coords: { latitude: number; longitude: number; accuracy: number | null };
  timestamp: number;
  mocked?: boolean;
}

/** An old position that the system kept says nothing about where the phone is now. */
export function fixFrom({ coords, timestamp, mocked = false }: Position): Fix | NoFixReason {
  // iOS marks coordinates that it does not trust with a negative accuracy.
  if (Date.now() - timestamp > CLOCK_TOLERANCE_MS || (coords.accuracy ?? 0) < 0)
    return "unavailable";
  return { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy, mocked };
}

export function withinFixTimeout(locating: Promise<Fix | NoFixReason>): Promise<Fix | NoFixReason> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve("timed_out"), FIX_TIMEOUT_MS);
    void locating.then(resolve, () => resolve("unavailable")).finally(() => clearTimeout(timer));
  });
}
