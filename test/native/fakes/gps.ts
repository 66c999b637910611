import { Platform } from "react-native";
import { INSIDE } from "../../support/stand-in";

export const newGps = () => ({
  switchedOn: true,
  allowed: true,
  /** How long the driver looks at the permission prompt. */
  promptMs: 0,
  /** The call has no timeout, so this may be Infinity. */
  fixMs: 0,
  ageMs: 0,
  mocked: false,
  /** Null when the system gives up. */
  coords: { ...INSIDE, accuracy: 12 } as object | null,
  requests: 0,
});
export const gps = newGps();

const after = (ms: number) =>
  ms > 0 && new Promise((resolve) => Number.isFinite(ms) && setTimeout(resolve, ms));

/** It has no way to watch, or to ask in the background, so a call to either would throw. */
export const ExpoLocation = {
  hasServicesEnabledAsync: async () => gps.switchedOn,
  async requestForegroundPermissionsAsync() {
    await after(gps.promptMs);
    return { granted: gps.allowed };
  },
  async getCurrentPositionAsync() {
    gps.requests += 1;
    await after(gps.fixMs);
    if (!gps.coords) throw new Error("Current location is unavailable");
    return {
      coords: gps.coords,
      timestamp: Date.now() - gps.ageMs,
      ...(Platform.OS === "android" && { mocked: gps.mocked }),
    };
  },
};
