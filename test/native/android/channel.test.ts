import { expect, test } from "@jest/globals";
import { notifier } from "@/services/device/notifications";
import { notifications } from "../fakes/notifications";

test("the reminders' channel has a name in the driver's language, and a sound", async () => {
  await notifier.replaceScheduled([], "المستندات");
  expect([...notifications.channels.values()]).toMatchObject([
    { id: "documents", name: "المستندات", sound: "default" },
  ]);
});

test("turning off the channel alone counts as denied", async () => {
  expect(await notifier.isAllowed({ ask: true })).toBe(true);
  notifications.channelBlocked = true;
  expect(await notifier.isAllowed({ ask: false })).toBe(false);
});
