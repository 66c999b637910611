import {
  certificateSchema,
  jobOfferSchema,
  payslipSchema,
  ratingSchema,
} from "@driver-shifts/domain/wire/career";
import { cashBalanceSchema, custodyItemSchema } from "@driver-shifts/domain/wire/custody";
import { driverSchema } from "@driver-shifts/domain/wire/driver";
import { faultReportSchema } from "@driver-shifts/domain/wire/fault";
import { inspectionSchema } from "@driver-shifts/domain/wire/inspection";
import { hrRequestSchema } from "@driver-shifts/domain/wire/request";
import { shiftSchema } from "@driver-shifts/domain/wire/shift";
import type { SyncEntity } from "@driver-shifts/domain/wire/sync";
import {
  maintenanceRecordSchema,
  maintenanceRuleSchema,
  vehicleSchema,
} from "@driver-shifts/domain/wire/vehicle";
import { zoneSchema } from "@driver-shifts/domain/wire/zone";
import { z } from "zod";
import type { Records } from "../outbox/changes";

const SOURCES = {
  driver: { path: "/driver", schema: driverSchema },
  shifts: { path: "/shifts", schema: z.array(shiftSchema) },
  vehicle: { path: "/vehicle", schema: vehicleSchema.nullable() },
  zones: { path: "/zones", schema: z.array(zoneSchema) },
  maintenanceRules: { path: "/maintenance-rules", schema: z.array(maintenanceRuleSchema) },
  maintenanceRecords: { path: "/maintenance-records", schema: z.array(maintenanceRecordSchema) },
  balance: { path: "/custody/balance", schema: cashBalanceSchema },
  expenses: { path: "/custody?kind=expense", schema: z.array(custodyItemSchema) },
  supplies: { path: "/custody?kind=supply", schema: z.array(custodyItemSchema) },
  cash: { path: "/custody?kind=cash", schema: z.array(custodyItemSchema) },
  inspections: { path: "/inspections", schema: z.array(inspectionSchema) },
  faults: { path: "/faults", schema: z.array(faultReportSchema) },
  requests: { path: "/requests", schema: z.array(hrRequestSchema) },
  payslips: { path: "/payslips?limit=500", schema: z.array(payslipSchema) },
  ratings: { path: "/ratings?limit=500", schema: z.array(ratingSchema) },
  certificates: { path: "/certificates", schema: z.array(certificateSchema) },
  offers: { path: "/job-offers", schema: z.array(jobOfferSchema) },
};

export type ResourceName = keyof typeof SOURCES;
export type Resources = { [Name in ResourceName]: z.output<(typeof SOURCES)[Name]["schema"]> };

/** Everything that the app reads from the server, and keeps for when there is no signal. */
export const RESOURCES: {
  [Name in ResourceName]: { path: string; schema: z.ZodType<Resources[Name]> };
} = SOURCES;
export const RESOURCE_NAMES = Object.keys(RESOURCES) as ResourceName[];

/** The lists that the driver also writes to, with the kind of record in each. */
export const LIST_ENTITIES = {
  shifts: "shift",
  expenses: "custodyItem",
  supplies: "custodyItem",
  cash: "custodyItem",
  inspections: "inspection",
  faults: "faultReport",
  requests: "request",
  offers: "jobOffer",
} as const satisfies Partial<Record<ResourceName, SyncEntity>>;

export type ListName = keyof typeof LIST_ENTITIES;
export type ListRecord<Name extends ListName> = Resources[Name][number];
export type AnyRecord = Records[SyncEntity];

const CUSTODY_LISTS = { expense: "expenses", supply: "supplies", cash: "cash" } as const;
const LIST_NAMES = Object.keys(LIST_ENTITIES) as ListName[];

/** The list that an outbox entry's record belongs in. A change to the account belongs in none. */
export function listOf({
  entity,
  payload,
}: {
  entity: string;
  payload: unknown;
}): ListName | undefined {
  return entity === "custodyItem"
    ? CUSTODY_LISTS[(payload as Records["custodyItem"]).kind]
    : LIST_NAMES.find((name) => LIST_ENTITIES[name] === entity);
}
