import { maintenanceTasks, type MaintenanceTask } from "@driver-shifts/domain/maintenance";
import type { Vehicle } from "@driver-shifts/domain/wire/vehicle";
import { useDeferredValue, useMemo } from "react";
import { useStore } from "zustand";
import { overlayVehicle } from "@/services/reads/overlay";
import { useToday } from "./use-clock";
import { useRead, type Read } from "./use-read";
import { useWorkspace } from "./use-workspace";

/** The assigned vehicle at the phone's newest reading. Null when the driver has none. */
export function useVehicle(): Read<Vehicle | null> {
  const { value: vehicle, problem } = useRead("vehicle");
  const currentOdometerKm = useStore(useWorkspace().outbox.state, ({ entries }) =>
    vehicle ? overlayVehicle(vehicle, entries).currentOdometerKm : 0,
  );
  return {
    value: useMemo(
      () => vehicle && { ...vehicle, currentOdometerKm },
      [vehicle, currentOdometerKm],
    ),
    problem,
  };
}

export function useMaintenance(): MaintenanceTask[] | undefined {
  const vehicle = useDeferredValue(useVehicle().value);
  const rules = useRead("maintenanceRules").value;
  const records = useRead("maintenanceRecords").value;
  const today = useToday();
  return vehicle && rules && records ? maintenanceTasks(vehicle, rules, records, today) : undefined;
}
