import type { LocaleFormat } from "@driver-shifts/domain/locale-format";
import type { HrRequest } from "@driver-shifts/domain/wire/request";
import type { TFunction } from "i18next";
import { Banknote, CalendarDays, Clock, type LucideIcon } from "@/components/ui/icons";
import { joined } from "@/lib/words";

const ICONS = { advance: Banknote, leave: CalendarDays, permission: Clock };

/** `terms` is what was asked for: an amount, days, or hours of one day. */
export function requestWords(
  t: TFunction,
  format: LocaleFormat,
  request: HrRequest,
): { icon: LucideIcon; title: string; terms: string } {
  const { type, amountKwd, fromDate, toDate, fromTime, toTime } = request;
  const span = (
    show: (value: string) => string,
    from: string | null,
    to: string | null,
  ): string | null =>
    from && (to && to !== from ? t("unit.range", { from: show(from), to: show(to) }) : show(from));
  return {
    icon: ICONS[type],
    title: t(`request.${type}`),
    terms: joined(
      amountKwd && format.money(amountKwd),
      span(format.date, fromDate, toDate),
      span(format.timeOfDay, fromTime, toTime),
    ),
  };
}
