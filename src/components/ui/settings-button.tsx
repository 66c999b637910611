import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { openAppSettings } from "@/services/device/system";
import { Button } from "./button";

/** Leads to where a denied permission is mended. */
export function SettingsButton(): ReactElement | null {
  const { t } = useTranslation();
  return openAppSettings ? (
    <Button variant="secondary" label={t("action.openSettings")} onPress={openAppSettings} />
  ) : null;
}
