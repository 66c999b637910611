import { placeOf, type Place } from "@driver-shifts/domain/shift-steps";
import { useState } from "react";
import { locate } from "@/services/device/location";
import { changeSettings, useSettings } from "@/store/settings";
import { useWorkspace } from "./use-workspace";

/** The only way to the phone's location: one fix, checked against the cached zones. */
export function usePlace(): { isLocating: boolean; findPlace: () => Promise<Place> } {
  const { reads } = useWorkspace();
  const [isLocating, setLocating] = useState(false);
  return {
    isLocating,
    findPlace: async () => {
      setLocating(true);
      const located = await locate();
      setLocating(false);
      if (!useSettings.getState().askedForLocation) void changeSettings({ askedForLocation: true });
      return placeOf(located, reads.cached("zones") ?? []);
    },
  };
}
