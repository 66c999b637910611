import { toKwd } from "@driver-shifts/domain/money";
import { openAsBlob } from "node:fs";
import { stat } from "node:fs/promises";
import type { Employee } from "../../admin/wire/drivers";
import { readDay, readMonth } from "../../imports/values/dates";
import { readFils, readKm } from "../../imports/values/numbers";
import { refuseValue } from "../../imports/values/unreadable";
import { MAX_IMPORT_BYTES, MEGABYTE } from "../../imports/limits";
import { call } from "./api";
import { Failure } from "./failure";

/** An argument such as `<driver>` or an option such as `--from <date>`, and how to read what is typed. */
export interface Input {
  usage: string;
  help: string;
  read?: (typed: string) => unknown;
}

const ID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;

async function findDriver(typed: string): Promise<string> {
  if (ID.test(typed)) return typed;
  const found = await call<Employee[]>("GET /drivers", { phone: typed });
  const employee = found.find(({ status }) => status !== "ended") ?? found[0];
  if (!employee) throw new Failure("refused", `No driver has the number ${typed}.`);
  return employee.id;
}

async function findVehicle(typed: string): Promise<string> {
  if (ID.test(typed)) return typed;
  const [found] = await call<{ id: string }[]>("GET /vehicles", { plate: typed });
  if (!found) throw new Failure("refused", `No vehicle has the plate ${typed}.`);
  return found.id;
}

async function openFile(path: string): Promise<Blob> {
  const found = await stat(path).catch(() => undefined);
  if (!found?.isFile()) refuseValue(path, "is not a file.");
  if (found.size > MAX_IMPORT_BYTES) {
    refuseValue(path, `is larger than ${MAX_IMPORT_BYTES / MEGABYTE} MB.`);
  }
  return openAsBlob(path);
}

function inputOf(read: Input["read"], usualHelp = ""): (usage: string, help?: string) => Input {
  return (usage, help = usualHelp) => ({ usage, help, read });
}

export const text = inputOf(undefined);
export const date = inputOf((typed) => readDay(typed));
export const month = inputOf((typed) => readMonth(typed), 'such as 2026-10 or "Oct 2026"');
export const amount = inputOf((typed) => toKwd(readFils(typed)), "in dinars, such as 25.500");
export const km = inputOf(readKm);
export const driver = inputOf(findDriver, "the driver's phone number or id");
export const vehicle = inputOf(findVehicle, "the vehicle's plate or id");
export const file = inputOf(openFile);
export const id = inputOf(
  (typed) => (ID.test(typed) ? typed : refuseValue(typed, "is not an id. Copy it from the list.")),
  "as the list shows it",
);
/** One of the server's fixed words, however it was typed. */
export const word = inputOf((typed) => typed.trim().toLowerCase().replace(/[ -]/g, "_"));

export function orNone({ usage, help, read = String }: Input): Input {
  return {
    usage,
    help: `${help}, or "none"`,
    read: (typed) => (/^none$/i.test(typed) ? null : read(typed)),
  };
}

export const SCOPE = {
  driverId: driver("--driver <driver>"),
  day: date("--day <date>", "one of Kuwait's days"),
  month: month("--month <month>"),
  from: date("--from <date>", "the first day"),
  to: date("--to <date>", "the last day"),
};
