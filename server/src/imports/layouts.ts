import type { Language } from "@driver-shifts/domain/wire/driver";
import type { Vehicle } from "@driver-shifts/domain/wire/vehicle";
import type { Column, TableLayout } from "./tables/rows";
import { readDay, readMonth } from "./values/dates";
import { readFils, readKm, readScore } from "./values/numbers";
import { readPhoneCell } from "./values/phones";
import { refuseValue } from "./values/unreadable";
import { readLanguage, readName, readPlate, readText, readVehicleType } from "./values/words";

/** Titles are matched whatever their case, spacing and punctuation. */
const TITLES = {
  name: "Full name|Name|Driver|Driver name|Employee name|الاسم|الاسم الكامل|السائق|اسم السائق|اسم الموظف",
  phone:
    "Phone|Phone number|Phone no|Mobile|Mobile number|Mobile no|Telephone|Tel|Driver phone|الهاتف|رقم الهاتف|النقال|رقم النقال|الموبايل|رقم الموبايل|الجوال|رقم الجوال|التلفون|رقم التلفون",
  language: "Language|اللغة",
  residency:
    "Residency expiry|Residency expiry date|Residence expiry|Iqama expiry|انتهاء الإقامة|تاريخ انتهاء الإقامة",
  licence:
    "Licence expiry|License expiry|Licence expiry date|License expiry date|انتهاء الرخصة|تاريخ انتهاء الرخصة|انتهاء رخصة القيادة",
  plate: "Plate|Plate number|Plate no|Vehicle|Vehicle plate|اللوحة|رقم اللوحة|المركبة|رقم المركبة",
  type: "Type|Vehicle type|النوع|نوع المركبة",
  odometer: "Odometer|Odometer km|Current odometer|Current odometer km|Km|العداد|قراءة العداد",
  month: "Month|Period|الشهر",
  net: "Net pay|Net|Net KWD|Net salary|الصافي|صافي الراتب|الراتب الصافي",
  score: "Score|Rating|التقييم|الدرجة",
  comment: "Comment|Comments|التعليق",
};

function optional<Value>(titles: keyof typeof TITLES, read: Column<Value>["read"]): Column<Value> {
  return { titles: TITLES[titles].split("|"), read, required: false };
}

function required<Value>(titles: keyof typeof TITLES, read: Column<Value>["read"]): Column<Value> {
  return { ...optional(titles, read), required: true };
}

/** What a file's rows can refer to. */
export interface Register {
  /** The present employment or, failing that, the last. */
  driversByPhone: Map<string | null, { id: string; endedAt: Date | null }>;
  replacedPhones: Set<string>;
  vehiclesByPlate: Map<string, { id: string }>;
}

export interface DriverLine {
  fullName: string;
  phone: string;
  invitationLanguage?: Language;
  residencyExpiry?: string;
  licenceExpiry?: string;
  vehicleId?: string;
}

export interface MonthlyLine {
  driverId: string;
  month: string;
}

export type VehicleLine = Omit<Vehicle, "id">;
export type PayslipLine = MonthlyLine & { netFils: number };
export type RatingLine = MonthlyLine & { score: number; comment?: string };

export const VEHICLE_LAYOUT: TableLayout<VehicleLine> = {
  key: ["plate"],
  columns: {
    plate: required("plate", readPlate),
    type: required("type", readVehicleType),
    currentOdometerKm: required("odometer", readKm),
  },
};

function readPhoneInUse(text: string, { replacedPhones }: Register): string {
  const phone = readPhoneCell(text);
  return replacedPhones.has(phone)
    ? refuseValue(text, "has been replaced. Give the driver's new number.")
    : phone;
}

export function driverLayout(register: Register): TableLayout<DriverLine> {
  // Or last month's file would hire again everybody who has left since.
  const readPresentPhone = (text: string): string => {
    const phone = readPhoneInUse(text, register);
    return register.driversByPhone.get(phone)?.endedAt
      ? refuseValue(text, "is a driver who has left. Remove the row, or invite them again first.")
      : phone;
  };
  const readVehicleId = (text: string): string =>
    register.vehiclesByPlate.get(readPlate(text))?.id ??
    refuseValue(text, "is none of the company's plates. Import the vehicles first.");
  return {
    key: ["phone"],
    columns: {
      fullName: required("name", readName),
      phone: required("phone", readPresentPhone),
      invitationLanguage: optional("language", readLanguage),
      residencyExpiry: { ...optional("residency", readDay), holdsDates: true },
      licenceExpiry: { ...optional("licence", readDay), holdsDates: true },
      vehicleId: optional("plate", readVehicleId),
    },
  };
}

function monthlyLayout(register: Register, onlyMonth?: string): TableLayout<MonthlyLine> {
  const readDriverId = (text: string): string =>
    register.driversByPhone.get(readPhoneInUse(text, register))?.id ??
    refuseValue(text, "is the number of none of the company's drivers.");
  const month = required("month", (text, order) => {
    const found = readMonth(text, order);
    return onlyMonth && found !== onlyMonth ? refuseValue(text, `is not ${onlyMonth}.`) : found;
  });
  return {
    key: ["driverId", "month"],
    columns: {
      driverId: required("phone", readDriverId),
      month: { ...month, required: !onlyMonth, fallback: onlyMonth, holdsDates: true },
    },
  };
}

export function payslipLayout(register: Register, month?: string): TableLayout<PayslipLine> {
  const { key, columns } = monthlyLayout(register, month);
  return { key, columns: { ...columns, netFils: required("net", readFils) } };
}

export function ratingLayout(register: Register, month?: string): TableLayout<RatingLine> {
  const { key, columns } = monthlyLayout(register, month);
  const comment = optional("comment", readText);
  return { key, columns: { ...columns, score: required("score", readScore), comment } };
}
