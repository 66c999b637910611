import type { LocaleFormat } from "@driver-shifts/domain/locale-format";
import type { Shift } from "@driver-shifts/domain/wire/shift";
import type { TFunction } from "i18next";

export function durationText(t: TFunction, minutes: number): string {
  return t("unit.duration", { hours: Math.floor(minutes / 60), minutes: minutes % 60 });
}

export function hoursText(t: TFunction, format: LocaleFormat, { startAt, endAt }: Shift): string {
  return endAt === null
    ? format.time(startAt)
    : t("unit.range", { from: format.time(startAt), to: format.time(endAt) });
}
