import { toKwd } from "@driver-shifts/domain/money";
import type { Certificate, Payslip, Rating } from "@driver-shifts/domain/wire/career";
import type { CustodyItem } from "@driver-shifts/domain/wire/custody";
import type { FaultReport } from "@driver-shifts/domain/wire/fault";
import type { Inspection } from "@driver-shifts/domain/wire/inspection";
import type { HrRequest } from "@driver-shifts/domain/wire/request";
import type { Shift } from "@driver-shifts/domain/wire/shift";
import type { MaintenanceRule, Vehicle } from "@driver-shifts/domain/wire/vehicle";
import type { Zone } from "@driver-shifts/domain/wire/zone";
import type { Site } from "../platform/site";
import type { certificates, payslips, ratings } from "./schema/career";
import type { maintenanceRules, vehicles, zones } from "./schema/fleet";
import type { custodyItems, faultReports, hrRequests, inspections } from "./schema/records";
import type { shifts } from "./schema/shifts";

function kwdOrNull(fils: number | null): string | null {
  return fils === null ? null : toKwd(fils);
}

/** Field by field, because copying so wide a row by spreading it is several times slower. */
export function toShift(row: typeof shifts.$inferSelect): Shift {
  return {
    id: row.id,
    driverId: row.driverId,
    vehicleId: row.vehicleId,
    status: row.status,
    flags: row.flags,
    startAt: row.startAt.toISOString(),
    startOdometerKm: row.startOdometerKm,
    startFloorKm: row.startFloorKm,
    originalStartOdometerKm: row.originalStartOdometerKm,
    startCashKwd: toKwd(row.startCashFils),
    startPhotoId: row.startPhotoId,
    startLat: row.startLat,
    startLng: row.startLng,
    startAccuracyM: row.startAccuracyM,
    startMocked: row.startMocked,
    startInZone: row.startZoneOutcome === "inside",
    startZoneOutcome: row.startZoneOutcome,
    startZone: row.startZone,
    endAt: row.endAt?.toISOString() ?? null,
    endOdometerKm: row.endOdometerKm,
    endCashKwd: kwdOrNull(row.endCashFils),
    orderCount: row.orderCount,
    slipPhotoId: row.slipPhotoId,
    endLat: row.endLat,
    endLng: row.endLng,
    endAccuracyM: row.endAccuracyM,
    endMocked: row.endMocked,
    endInZone: row.endZoneOutcome && row.endZoneOutcome === "inside",
    endZoneOutcome: row.endZoneOutcome,
    endZone: row.endZone,
  };
}

export function toCustodyItem(row: typeof custodyItems.$inferSelect): CustodyItem {
  const { companyId, amountFils, createdAt, ...shared } = row;
  return { ...shared, amountKwd: kwdOrNull(amountFils), createdAt: createdAt.toISOString() };
}

export function toInspection(row: typeof inspections.$inferSelect): Inspection {
  const { id, vehicleId, shiftId, items, createdAt } = row;
  return { id, vehicleId, shiftId, items, createdAt: createdAt.toISOString() };
}

export function toFaultReport(row: typeof faultReports.$inferSelect): FaultReport {
  const { companyId, driverId, createdAt, ...shared } = row;
  return { ...shared, createdAt: createdAt.toISOString() };
}

export function toHrRequest(row: typeof hrRequests.$inferSelect): HrRequest {
  const { companyId, driverId, amountFils, createdAt, ...shared } = row;
  return { ...shared, amountKwd: kwdOrNull(amountFils), createdAt: createdAt.toISOString() };
}

export function toZone({ position, ...zone }: typeof zones.$inferSelect): Zone {
  return zone;
}

export function toVehicle({ companyId, ...vehicle }: typeof vehicles.$inferSelect): Vehicle {
  return vehicle;
}

export function toMaintenanceRule(row: typeof maintenanceRules.$inferSelect): MaintenanceRule {
  const { companyId, ...rule } = row;
  return rule;
}

export function toPayslip({ id, month, netFils, pdfKey }: typeof payslips.$inferSelect): Payslip {
  return { id, month, netKwd: toKwd(netFils), pdfKey };
}

export function toRating({ month, score, comment }: typeof ratings.$inferSelect): Rating {
  return { month, score, comment };
}

export function toCertificate(row: typeof certificates.$inferSelect, site: Site): Certificate {
  const { personId, driverId, ...shared } = row;
  return { ...shared, verificationUrl: site.verificationUrl(row.verificationCode) };
}
