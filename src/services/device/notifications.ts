import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  TriggerType,
} from "@notifee/react-native";
import type { Notifier } from "../reminders";

export const notifier: Notifier = {
  isAllowed: async ({ ask }) => {
    const { authorizationStatus } = await (ask
      ? notifee.requestPermission()
      : notifee.getNotificationSettings());
    return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
  },

  replaceScheduled: async (notifications, channelName) => {
    await notifee.cancelTriggerNotifications();
    const channelId = await notifee.createChannel({
      id: "documents",
      name: channelName,
      importance: AndroidImportance.HIGH,
    });
    for (const { id, title, body, at } of notifications) {
      await notifee.createTriggerNotification(
        { id, title, body, android: { channelId, pressAction: { id: "default" } } },
        { type: TriggerType.TIMESTAMP, timestamp: at },
      );
    }
  },

  clear: () => notifee.cancelAllNotifications(),
};
