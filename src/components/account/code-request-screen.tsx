import { invitationCheckSchema, otpRequestSchema } from "@driver-shifts/domain/wire/account";
import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { TextField } from "@/components/form/text-field";
import { Button } from "@/components/ui/button";
import { Gauge } from "@/components/ui/icons";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useTask } from "@/hooks/use-task";
import { problemText } from "@/i18n/problem-text";
import type { CodeRequest } from "@/services/api/sign-in";
import { sendCode, useSession } from "@/store/session";
import { LanguageChoice } from "./language-choice";

/** Asks for a one-time code: with an invitation the first time, and by phone number alone afterwards. */
export function CodeRequestScreen({ withInvitation }: { withInvitation: boolean }): ReactElement {
  const { t } = useTranslation();
  const { endedFor } = useSession();
  const fields = useForm<{ code?: string; phone: string }, unknown, CodeRequest>({
    resolver: standardSchemaResolver(withInvitation ? invitationCheckSchema : otpRequestSchema),
    defaultValues: { code: "", phone: endedFor ?? "" },
  });
  const task = useTask(async (request: CodeRequest) => {
    await sendCode(request);
    router.push("/code");
  });
  const submit = (): void => void fields.handleSubmit(task.run)();
  const switchWay = (): void => router.replace(withInvitation ? "/sign-in" : "/activate");

  const footer = (
    <>
      {task.problem !== undefined && (
        <Notice
          tone="bad"
          title={problemText(t, task.problem)}
          message={task.problem === "invitation_used" ? t("signIn.alreadyUsed") : undefined}
        />
      )}
      <Button label={t("signIn.sendCode")} busy={task.isRunning} onPress={submit} />
    </>
  );

  return (
    <Screen root icon={Gauge} title={t("system.appName")} footer={footer}>
      <LanguageChoice />
      <View className="pt-3">
        <Text variant="heading" role="heading" aria-level={2}>
          {t(withInvitation ? "signIn.activateTitle" : "signIn.title")}
        </Text>
        <Text ink="muted">{t(withInvitation ? "signIn.activateHelp" : "signIn.help")}</Text>
      </View>
      {endedFor !== null && <Notice tone="info" title={t("signIn.sessionEnded")} />}
      {withInvitation && (
        <TextField
          fields={fields}
          name="code"
          next="phone"
          label={t("signIn.invitationCode")}
          input={{
            figures: true,
            autoCapitalize: "characters",
            autoCorrect: false,
            autoComplete: "off",
          }}
        />
      )}
      <TextField
        fields={fields}
        name="phone"
        label={t("signIn.phone")}
        hint={t("signIn.phoneHint")}
        input={{ figures: true, inputMode: "tel", autoComplete: "tel", onSubmitEditing: submit }}
      />
      <Button
        variant="quiet"
        label={t(withInvitation ? "signIn.haveAccount" : "signIn.haveInvitation")}
        onPress={switchWay}
      />
    </Screen>
  );
}
