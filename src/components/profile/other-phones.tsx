import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Smartphone } from "@/components/ui/icons";
import { Remark } from "@/components/ui/notice";
import { RowBody } from "@/components/ui/row";
import { useOtherSessions } from "@/hooks/use-other-sessions";
import { problemText } from "@/i18n/problem-text";
import { ask } from "@/store/dialog";

export function OtherPhones(): ReactElement | null {
  const { t } = useTranslation();
  const { sessions, end } = useOtherSessions();
  if (sessions.length === 0) return null;
  const signOut = async (): Promise<void> => {
    const question = {
      title: t("settings.signOutOthers"),
      message: t("settings.signOutOthersHelp"),
      confirmLabel: t("settings.signOut"),
    };
    if (await ask(question)) await end.run();
  };
  return (
    <Card>
      {sessions.map(({ id, signedInAt }) => (
        <RowBody
          key={id}
          icon={Smartphone}
          title={t("settings.otherPhone")}
          detail={t("settings.signedInAt", { at: signedInAt })}
        />
      ))}
      {end.problem !== undefined && <Remark tone="bad" text={problemText(t, end.problem)} />}
      <Button
        variant="secondary"
        label={t("settings.signOutOthers")}
        busy={end.isRunning}
        onPress={() => void signOut()}
      />
    </Card>
  );
}
