import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { create } from "zustand";
import { expiryText } from "@/i18n/expiry-text";
import { notifier } from "@/services/device/notifications";
import { onForeground } from "@/services/device/system";
import { clearReminders, scheduleReminders } from "@/services/reminders";
import { changeSettings, useSettings } from "@/store/settings";
import { useToday } from "./use-clock";
import { useDriver } from "./use-driver";
import { useWorkspace } from "./use-workspace";

/** Null until the system has been asked. */
export const useNotificationPermission = create<{ allowed: boolean | null }>(() => ({
  allowed: null,
}));

async function checkPermission(ask: boolean): Promise<void> {
  useNotificationPermission.setState({ allowed: await notifier.isAllowed({ ask }) });
  if (ask) await changeSettings({ askedForNotifications: true });
}

/** Keeps the expiry notifications in step with the dates, the language, the setting and the permission. */
export function useReminders(): void {
  const { t } = useTranslation();
  const { shelf } = useWorkspace();
  const { residencyExpiry, licenceExpiry } = useDriver();
  const wanted = useSettings((settings) => settings.notifications);
  const asked = useSettings((settings) => settings.askedForNotifications);
  const { allowed } = useNotificationPermission();
  const today = useToday();
  const hasDates = residencyExpiry !== null || licenceExpiry !== null;

  useEffect(() => {
    if (!wanted || !hasDates) return;
    void checkPermission(!asked);
    return onForeground(() => void checkPermission(false));
  }, [wanted, hasDates, asked]);

  useEffect(() => {
    if (!wanted || !hasDates) return void clearReminders(notifier);
    if (!allowed) return;
    void scheduleReminders(notifier, shelf, {
      expiries: { residencyExpiry, licenceExpiry },
      channelName: t("documents.title"),
      word: ({ kind, daysLeft }) => ({
        title: t(`documents.${kind}`),
        body: expiryText(t, daysLeft),
      }),
    });
  }, [wanted, hasDates, allowed, shelf, residencyExpiry, licenceExpiry, t, today]);
}
