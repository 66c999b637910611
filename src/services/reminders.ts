import { kuwaitDay, MINUTE_MS } from "@driver-shifts/domain/calendar";
import { expiryReminders, type Expiries, type Reminder } from "@driver-shifts/domain/expiry";
import pLimit from "p-limit";
import { z } from "zod";
import type { Shelf } from "./storage/shelf";

const TIMES_KEY = "reminder-times";
const timesSchema = z.record(z.string(), z.number());

interface Wording {
  title: string;
  body: string;
}

export interface Notifier {
  isAllowed(options: { ask: boolean }): Promise<boolean>;
  replaceScheduled(
    notifications: (Wording & Pick<Reminder, "id" | "at">)[],
    channelName: string,
  ): Promise<void>;
  /** Removes those already shown as well. */
  clear(): Promise<void>;
}

export interface ReminderPlan {
  expiries: Expiries;
  channelName: string;
  word(reminder: Reminder): Wording;
}

/** One change at a time, so that a sign-out cannot be overtaken by a schedule still being written. */
const inTurn = pLimit(1);

export function scheduleReminders(
  notifier: Notifier,
  shelf: Shelf,
  { expiries, channelName, word }: ReminderPlan,
): Promise<void> {
  return inTurn(async () => {
    const now = Date.now();
    const earlier = shelf.read(TIMES_KEY, timesSchema) ?? {};
    // Today's reminder still comes if its hour passed before the phone knew of it, but only once.
    const reminders = expiryReminders(expiries, kuwaitDay(now)).map((reminder) => ({
      ...reminder,
      at: earlier[reminder.id] ?? Math.max(reminder.at, now + MINUTE_MS),
    }));
    const ahead = reminders
      .filter(({ at }) => at > now)
      .map((reminder) => ({ id: reminder.id, at: reminder.at, ...word(reminder) }));
    await notifier.replaceScheduled(ahead, channelName);
    await shelf.writeIfRoom(TIMES_KEY, Object.fromEntries(reminders.map(({ id, at }) => [id, at])));
  });
}

export function clearReminders(notifier: Notifier): Promise<void> {
  return inTurn(() => notifier.clear());
}
