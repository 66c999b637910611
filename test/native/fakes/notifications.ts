import { Platform } from "react-native";

const IOS_KEEPS = 64;
const STATUS = { notAsked: Platform.OS === "ios" ? -1 : 0, denied: 0, allowed: 1 };

export const newNotifications = () => ({
  permission: "notAsked" as keyof typeof STATUS,
  answer: "allowed" as keyof typeof STATUS,
  prompts: 0,
  channelBlocked: false,
  channels: new Map<string, object>(),
  scheduled: new Map<string, { title: string; body: string; timestamp: number }>(),
});
export const notifications = newNotifications();

const getNotificationSettings = async () => ({
  authorizationStatus: STATUS[notifications.permission],
});
const cancelByIds = async (ids: string[]) =>
  ids.forEach((id) => notifications.scheduled.delete(id));

/** Android resolves before it has emptied its table. */
async function cancelAll() {
  const { scheduled } = notifications;
  if (Platform.OS === "android") setImmediate(() => scheduled.clear());
  else scheduled.clear();
}

export const NotifeeApiModule = {
  ANDROID_API_LEVEL: 34,
  addListener() {},
  removeListeners() {},
  getNotificationSettings,
  requestPermission() {
    notifications.prompts += 1;
    if (notifications.permission === "notAsked") notifications.permission = notifications.answer;
    return getNotificationSettings();
  },
  createChannel: async (channel) => void notifications.channels.set(channel.id, channel),
  isChannelBlocked: async () => notifications.channelBlocked,
  async createTriggerNotification(notification, { timestamp }) {
    if (Platform.OS === "ios" && notifications.scheduled.size >= IOS_KEEPS) return;
    notifications.scheduled.set(notification.id, { ...notification, timestamp });
  },
  getTriggerNotificationIds: async () => [...notifications.scheduled.keys()],
  cancelAllNotificationsWithIds: cancelByIds,
  cancelTriggerNotificationsWithIds: cancelByIds,
  cancelTriggerNotifications: cancelAll,
  cancelAllNotifications: cancelAll,
};
