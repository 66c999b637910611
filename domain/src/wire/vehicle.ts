import { z } from "zod";
import { day, id, name, odometerKm, orNull } from "./values";

export const VEHICLE_TYPES = ["motorbike", "car", "van", "truck"] as const;
export type VehicleType = (typeof VEHICLE_TYPES)[number];

export const vehicleSchema = z.object({
  id,
  plate: name,
  type: z.enum(VEHICLE_TYPES),
  currentOdometerKm: odometerKm,
});
export type Vehicle = z.output<typeof vehicleSchema>;

export const maintenanceRuleSchema = z.object({
  vehicleType: z.enum(VEHICLE_TYPES),
  task: name,
  everyKm: orNull(odometerKm.min(1)),
  everyDays: orNull(z.int().min(1).max(36_500)),
});
export type MaintenanceRule = z.output<typeof maintenanceRuleSchema>;

export const maintenanceRecordSchema = z.object({
  vehicleId: id,
  task: name,
  lastDoneKm: odometerKm,
  lastDoneAt: day,
});
export type MaintenanceRecord = z.output<typeof maintenanceRecordSchema>;
