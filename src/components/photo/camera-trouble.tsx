import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/ui/notice";
import { SettingsButton } from "@/components/ui/settings-button";
import type { CameraState } from "@/hooks/use-camera";

const WORDS = { denied: "photo.denied", failed: "photo.failed", no_room: "form.notSaved" } as const;

export function CameraTrouble({ state }: { state: CameraState }): ReactElement | null {
  const { t } = useTranslation();
  if (state === "idle" || state === "busy") return null;
  return (
    <Notice tone="bad" title={t(WORDS[state])}>
      {state === "denied" && <SettingsButton />}
    </Notice>
  );
}
