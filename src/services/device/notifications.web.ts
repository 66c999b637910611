import { DAY_MS } from "@driver-shifts/domain/calendar";
import type { Notifier } from "../reminders";

/** A browser's timers overflow at about 25 days. */
const FURTHEST_MS = 24 * DAY_MS;

let timers: ReturnType<typeof setTimeout>[] = [];

/** A page can remind only while it is open. */
export const notifier: Notifier = {
  isAllowed: async ({ ask }) =>
    "Notification" in window &&
    (ask ? await Notification.requestPermission() : Notification.permission) === "granted",

  replaceScheduled: async (notifications) => {
    await notifier.clear();
    timers = notifications
      .filter(({ at }) => at - Date.now() < FURTHEST_MS)
      .map(({ id, title, body, at }) =>
        setTimeout(() => new Notification(title, { body, tag: id }), at - Date.now()),
      );
  },

  clear: async () => timers.forEach((timer) => clearTimeout(timer)),
};
