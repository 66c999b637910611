import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  TriggerType,
} from "@notifee/react-native";
import type { Notifier } from "../reminders";

const CHANNEL_ID = "documents";
/** Without a named sound, notifee is silent on both platforms. */
const SOUND = { sound: "default" };
/** The icon comes from scripts/with-notifee.js. */
const ANDROID = {
  channelId: CHANNEL_ID,
  smallIcon: "notification_icon",
  pressAction: { id: "default" },
};
/** notifee refuses a time that has passed, as one may while those before it are being scheduled. */
const SOONEST_MS = 2000;

export const notifier: Notifier = {
  isAllowed: async ({ ask }) => {
    const { authorizationStatus } = await (ask
      ? notifee.requestPermission()
      : notifee.getNotificationSettings());
    return (
      authorizationStatus >= AuthorizationStatus.AUTHORIZED &&
      !(await notifee.isChannelBlocked(CHANNEL_ID))
    );
  },

  replaceScheduled: async (notifications, channelName) => {
    // By id: on Android, cancelling all resolves early and may then erase those that follow it.
    const wanted = new Set(notifications.map(({ id }) => id));
    const scheduled = await notifee.getTriggerNotificationIds();
    await notifee.cancelTriggerNotifications(scheduled.filter((id) => !wanted.has(id)));
    await notifee.createChannel({
      id: CHANNEL_ID,
      name: channelName,
      importance: AndroidImportance.HIGH,
      ...SOUND,
    });
    for (const { id, title, body, at } of notifications) {
      await notifee.createTriggerNotification(
        { id, title, body, android: ANDROID, ios: SOUND },
        { type: TriggerType.TIMESTAMP, timestamp: Math.max(at, Date.now() + SOONEST_MS) },
      );
    }
  },

  clear: () => notifee.cancelAllNotifications(),
};
