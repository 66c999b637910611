import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LanguageChoice } from "@/components/account/language-choice";
import { Labelled } from "@/components/form/field";
import { Button } from "@/components/ui/button";
import { Section } from "@/components/ui/card";
import { BellOff, LogOut } from "@/components/ui/icons";
import { Notice } from "@/components/ui/notice";
import { SettingsButton } from "@/components/ui/settings-button";
import { Text } from "@/components/ui/text";
import { Toggle } from "@/components/ui/toggle";
import { useNotificationPermission } from "@/hooks/use-reminders";
import { useWorkspace } from "@/hooks/use-workspace";
import { appVersion } from "@/services/device/system";
import { ask } from "@/store/dialog";
import { session } from "@/store/session";
import { changeSettings, useSettings } from "@/store/settings";
import { DeletionRequest } from "./deletion";
import { OtherPhones } from "./other-phones";
import { ThemeChoice } from "./theme-choice";

export function NotificationsBlocked(): ReactElement | null {
  const { t } = useTranslation();
  const wanted = useSettings((settings) => settings.notifications);
  const { allowed } = useNotificationPermission();
  if (!wanted || allowed !== false) return null;
  return (
    <Notice tone="warn" icon={BellOff} title={t("settings.notificationsDenied")}>
      <SettingsButton />
    </Notice>
  );
}

function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const { outbox } = useWorkspace();
  const signOut = async (): Promise<void> => {
    const count = outbox.entries.length;
    const message = count > 0 ? t("settings.signOutUnsent", { count }) : t("settings.signOutHelp");
    if (
      await ask({
        title: t("settings.signOutTitle"),
        message,
        confirmLabel: t("settings.signOut"),
        destructive: count > 0,
      })
    )
      await session.signOut();
  };
  return (
    <Button
      variant="secondary"
      icon={LogOut}
      label={t("settings.signOut")}
      onPress={() => void signOut()}
    />
  );
}

export function Settings(): ReactElement {
  const { t } = useTranslation();
  const notifications = useSettings((settings) => settings.notifications);
  return (
    <>
      <Section title={t("settings.title")} />
      <Labelled label={t("signIn.language")}>
        <LanguageChoice />
      </Labelled>
      <Labelled label={t("settings.theme")}>
        <ThemeChoice />
      </Labelled>
      <Toggle
        label={t("settings.notifications")}
        detail={t("settings.notificationsHelp")}
        value={notifications}
        onChange={(on) => void changeSettings({ notifications: on, askedForNotifications: false })}
      />
      <NotificationsBlocked />
      <OtherPhones />
      <SignOutButton />
      <DeletionRequest />
      <Text variant="small" ink="muted" centred>
        {t("settings.version", { version: appVersion() })}
      </Text>
    </>
  );
}
