import { maintenanceTasks, type MaintenanceTask } from "@driver-shifts/domain/maintenance";
import type { Vehicle } from "@driver-shifts/domain/wire/vehicle";
import { useMemo } from "react";
import { overlayVehicle } from "@/services/reads/overlay";
import { useToday } from "./use-clock";
import { useEntries } from "./use-outbox";
import { useRead, type Read } from "./use-read";

/** The assigned vehicle at the phone's newest reading. Null when the driver has none. */
export function useVehicle(): Read<Vehicle | null> {
  const { value: vehicle, problem } = useRead("vehicle");
  const entries = useEntries(({ entity }) => entity === "shift");
  const value = useMemo(() => vehicle && overlayVehicle(vehicle, entries), [vehicle, entries]);
  return { value, problem };
}

export function useMaintenance(): MaintenanceTask[] | undefined {
  const vehicle = useVehicle().value;
  const rules = useRead("maintenanceRules").value;
  const records = useRead("maintenanceRecords").value;
  const today = useToday();
  return vehicle && rules && records ? maintenanceTasks(vehicle, rules, records, today) : undefined;
}
