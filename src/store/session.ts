import type { OtpCheck } from "@driver-shifts/domain/wire/account";
import type { Preferences } from "@driver-shifts/domain/wire/driver";
import { create, useStore } from "zustand";
import { ApiError } from "@/services/api/http";
import { requestCode, verifyCode, type CodeRequest } from "@/services/api/sign-in";
import { notifier } from "@/services/device/notifications";
import { devicePorts } from "@/services/device/ports";
import { accountChange } from "@/services/outbox/changes";
import { clearReminders } from "@/services/reminders";
import { Session, type SessionState } from "@/services/session";
import { changeSettings, useSettings } from "./settings";

export const session = new Session(devicePorts);

session.state.subscribe(({ workspace }) => {
  if (!workspace) void clearReminders(notifier);
});

export function useSession(): SessionState {
  return useStore(session.state);
}

export interface AwaitedCode {
  request: CodeRequest;
  resendAt: number;
}

export const useAwaitedCode = create<{ awaited: AwaitedCode | null }>(() => ({ awaited: null }));

export async function sendCode(request: CodeRequest): Promise<void> {
  const { language } = useSettings.getState();
  const { resendAfterSeconds } = await requestCode(devicePorts, { ...request, language });
  useAwaitedCode.setState({
    awaited: { request, resendAt: Date.now() + resendAfterSeconds * 1000 },
  });
}

/** An activation whose reply was lost has spent its invitation, so the new code goes by phone number alone. */
export async function resendCode(request: CodeRequest): Promise<void> {
  try {
    await sendCode(request);
  } catch (error) {
    if (!(error instanceof ApiError && error.code === "invitation_used")) throw error;
    await sendCode({ phone: request.phone });
  }
}

/** Applies a choice at once, and saves it on the record of the driver who is signed in. */
export async function choosePreferences(choice: Preferences): Promise<void> {
  await changeSettings({
    ...(choice.language && { chosenLanguage: choice.language }),
    ...(choice.theme && { theme: choice.theme }),
  });
  const { workspace } = session;
  const { language, theme } = useSettings.getState();
  if (!workspace || (workspace.driver.language === language && workspace.driver.theme === theme))
    return;
  // With a full disk the choice still holds on this phone, and the next one carries it to the server.
  await workspace
    .save(accountChange("preferences", workspace.driver.id, { language, theme }))
    .catch(() => undefined);
}

/** A returning driver on a new phone gets their own language and theme back, unless they chose others here. */
export async function signIn(
  check: OtpCheck,
  { isActivation }: { isActivation: boolean },
): Promise<void> {
  const { driver } = await session.begin(await verifyCode(devicePorts, check));
  const { chosenLanguage, theme } = useSettings.getState();
  await choosePreferences({
    language: chosenLanguage ?? (isActivation ? undefined : driver.language),
    theme: theme === "system" ? driver.theme : theme,
  });
}
