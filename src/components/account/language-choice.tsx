import { LANGUAGE_NAMES } from "@driver-shifts/domain/locale-format";
import { LANGUAGES } from "@driver-shifts/domain/wire/driver";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Choice } from "@/components/ui/choice";
import { useEveryScript } from "@/hooks/use-every-script";
import { useLook } from "@/hooks/use-look";
import { choosePreferences } from "@/store/session";

export function LanguageChoice(): ReactElement {
  const { t } = useTranslation();
  const { language } = useLook();
  const hasEveryScript = useEveryScript();
  return (
    <Choice
      label={t("signIn.language")}
      options={LANGUAGES.map((value) => ({
        value,
        label: LANGUAGE_NAMES[value],
        language: hasEveryScript ? value : undefined,
      }))}
      value={language}
      onChange={(chosen) => void choosePreferences({ language: chosen })}
    />
  );
}
