import { compact } from "@driver-shifts/domain/digits";
import { OTP_LENGTH } from "@driver-shifts/domain/limits";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { Labelled } from "@/components/form/field";
import { Button } from "@/components/ui/button";
import { Input } from "@/components/ui/input";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useClock } from "@/hooks/use-clock";
import { useTask } from "@/hooks/use-task";
import { problemText } from "@/i18n/problem-text";
import { groupedPhone } from "@/lib/grouped-phone";
import { resendCode, signIn, type AwaitedCode } from "@/store/session";

/** The code by itself, or inside a whole pasted message. */
const CODE = new RegExp(`(?:^|\\D)(\\d{${OTP_LENGTH}})(?!\\d)`);

export function CodeScreen({ request, resendAt }: AwaitedCode): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState("");
  const seconds = useClock((now) => Math.max(0, Math.ceil((resendAt - now) / 1000)));
  const verify = useTask((otp: string) =>
    signIn({ phone: request.phone, otp }, { isActivation: "code" in request }),
  );
  const resend = useTask(async () => {
    await resendCode(request);
    setTyped("");
  });

  const enter = (text: string): void => {
    const otp = CODE.exec(compact(text))?.[1];
    setTyped(otp ?? text);
    if (otp) void verify.run(otp);
  };

  return (
    <Screen
      title={t("signIn.codeTitle")}
      footer={
        <Button
          label={t("signIn.verify")}
          busy={verify.isRunning}
          onPress={() => void verify.run(typed)}
        />
      }
    >
      <Text ink="muted">{t("signIn.codeHelp", { phone: groupedPhone(request.phone) })}</Text>
      <Labelled label={t("signIn.code")} problem={verify.problem}>
        <Input
          figures
          autoFocus
          aria-label={t("signIn.code")}
          inputMode="numeric"
          autoComplete={Platform.OS === "android" ? "sms-otp" : "one-time-code"}
          invalid={verify.problem !== undefined}
          value={typed}
          onChangeText={enter}
        />
      </Labelled>
      {resend.problem !== undefined && <Notice tone="bad" title={problemText(t, resend.problem)} />}
      <Button
        variant="quiet"
        label={seconds > 0 ? t("signIn.resendIn", { seconds }) : t("signIn.resend")}
        disabled={seconds > 0}
        busy={resend.isRunning}
        onPress={() => void resend.run()}
      />
    </Screen>
  );
}
