import { placeOf, type Place } from "@driver-shifts/domain/shift-steps";
import { locate } from "@/services/device/location";
import { changeSettings } from "@/store/settings";
import { useWorkspace } from "./use-workspace";

/** The only way to the phone's location: one fix, checked against the cached zones. */
export function useFindPlace(): () => Promise<Place> {
  const { reads } = useWorkspace();
  return async () => {
    void changeSettings({ askedForLocation: true });
    return placeOf(await locate(), reads.cached("zones") ?? []);
  };
}
