import type { Shift } from "@driver-shifts/domain/wire/shift";
import type { Vehicle } from "@driver-shifts/domain/wire/vehicle";
import {
  dayFigures,
  dayState,
  type DayFigures,
  type DayState,
} from "@driver-shifts/domain/working-day";
import type { Shown } from "@/services/reads/overlay";
import { useToday } from "./use-clock";
import { useRead, type Read } from "./use-read";
import { useRecords } from "./use-records";
import { useVehicle } from "./use-vehicle";

export const WORKING_DAY_READS = ["shifts", "vehicle", "zones"] as const;

export interface WorkingDay {
  state: DayState;
  figures: DayFigures;
  shifts: Shown<Shift>[];
  vehicle: Vehicle | null;
}

/** Has a value only once the phone knows the shifts, the vehicle and the zones, so a new phone cannot start a second shift. */
export function useWorkingDay(): Read<WorkingDay> {
  const shifts = useRecords("shifts");
  const vehicle = useVehicle();
  const zones = useRead("zones");
  const today = useToday();
  if (!shifts.value || vehicle.value === undefined || !zones.value) {
    return { value: undefined, problem: shifts.problem ?? vehicle.problem ?? zones.problem };
  }
  const records = shifts.value.map(({ record }) => record);
  return {
    value: {
      state: dayState(records, today),
      figures: dayFigures(records, today),
      shifts: shifts.value,
      vehicle: vehicle.value,
    },
  };
}
