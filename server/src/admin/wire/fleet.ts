import { id, name } from "@driver-shifts/domain/wire/values";
import {
  maintenanceRecordSchema,
  maintenanceRuleSchema,
  vehicleSchema,
} from "@driver-shifts/domain/wire/vehicle";
import { z } from "zod";
import { plateSpelling } from "../../imports/values/words";

export const newVehicleSchema = vehicleSchema
  .omit({ id: true })
  .extend({ plate: name.overwrite(plateSpelling).pipe(name) })
  .strict();
export type NewVehicle = z.output<typeof newVehicleSchema>;

export const vehicleChangeSchema = newVehicleSchema.partial();
export type VehicleChange = z.output<typeof vehicleChangeSchema>;

export const vehicleQuerySchema = vehicleChangeSchema.pick({ plate: true });
export type VehicleQuery = z.output<typeof vehicleQuerySchema>;

export const newRuleSchema = maintenanceRuleSchema
  .strict()
  .refine(({ everyKm, everyDays }) => everyKm !== null || everyDays !== null, {
    path: ["everyKm"],
    error: "A rule needs a distance, a number of days, or both.",
  });

export const ruleNameSchema = maintenanceRuleSchema.pick({ vehicleType: true, task: true });
export type RuleName = z.output<typeof ruleNameSchema>;

export const newWorkDoneSchema = maintenanceRecordSchema
  .partial({ lastDoneKm: true, lastDoneAt: true })
  .strict()
  .describe("The defaults are the vehicle's present reading, and today.");
export type NewWorkDone = z.output<typeof newWorkDoneSchema>;

export const workDoneSchema = maintenanceRecordSchema.extend({ plate: z.string() });
export type WorkDone = z.output<typeof workDoneSchema>;

export const workDoneQuerySchema = z.strictObject({ vehicleId: id.optional() });
export type WorkDoneQuery = z.output<typeof workDoneQuerySchema>;

export const namedZoneSchema = z.strictObject({ name });
export type NamedZone = z.output<typeof namedZoneSchema>;
