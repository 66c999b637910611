import { addDays, daysBetween, HOUR_MS, startOfKuwaitDay } from "./calendar";
import type { Driver } from "./wire/driver";

const DOCUMENTS = ["residency", "licence"] as const;
type DocumentKind = (typeof DOCUMENTS)[number];

const FIRST_WARNING_DAYS = 30;
const WARNING_DAYS = [FIRST_WARNING_DAYS, 14, 1];
const REMINDER_HOUR = 9;
/** iOS keeps 64 scheduled notifications, so the daily ones are topped up at each launch. */
const REMINDERS_PER_DOCUMENT = 24;

export type Expiries = Pick<Driver, "residencyExpiry" | "licenceExpiry">;

export type DocumentStatus =
  | { kind: DocumentKind; state: "unknown" }
  | {
      kind: DocumentKind;
      state: "valid" | "expiring" | "expired";
      expiry: string;
      daysLeft: number;
    };

export interface Reminder {
  id: string;
  kind: DocumentKind;
  /** On the reminder's own day; negative once expired. */
  daysLeft: number;
  at: number;
}

export function documentStatuses(driver: Expiries, today: string): DocumentStatus[] {
  return DOCUMENTS.map((kind) => {
    const expiry = driver[`${kind}Expiry`];
    if (expiry === null) return { kind, state: "unknown" };
    const daysLeft = daysBetween(today, expiry);
    const state = daysLeft < 0 ? "expired" : daysLeft <= FIRST_WARNING_DAYS ? "expiring" : "valid";
    return { kind, state, expiry, daysLeft };
  });
}

/** The reminders from today on: 30, 14 and 1 days before each expiry, then daily from its last day. */
export function expiryReminders(driver: Expiries, today: string): Reminder[] {
  return documentStatuses(driver, today).flatMap((document) => {
    if (document.state === "unknown") return [];
    const { kind, expiry } = document;
    const ahead = WARNING_DAYS.filter((days) => days <= document.daysLeft);
    const daily = Array.from(
      { length: REMINDERS_PER_DOCUMENT - ahead.length },
      (_, index) => Math.min(0, document.daysLeft) - index,
    );
    return [...ahead, ...daily].map((daysLeft) => ({
      id: `${kind}:${expiry}:${daysLeft}`,
      kind,
      daysLeft,
      at: startOfKuwaitDay(addDays(expiry, -daysLeft)) + REMINDER_HOUR * HOUR_MS,
    }));
  });
}
