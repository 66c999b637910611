import type { DocumentStatus } from "@driver-shifts/domain/expiry";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IdCard } from "@/components/ui/icons";
import { Pill } from "@/components/ui/pill";
import { Row } from "@/components/ui/row";
import { expiryText } from "@/i18n/expiry-text";

const TONES = { unknown: "muted", valid: "good", expiring: "warn", expired: "bad" } as const;

export const DocumentRow = memo(function DocumentRow({
  onPress,
  ...document
}: DocumentStatus & { onPress?: () => void }): ReactElement {
  const { t } = useTranslation();
  const tone = TONES[document.state];
  const isKnown = document.state !== "unknown";
  return (
    <Row
      icon={IdCard}
      tone={tone}
      title={t(`documents.${document.kind}`)}
      detail={isKnown ? t("documents.until", { day: document.expiry }) : t("documents.unknown")}
      onPress={onPress}
    >
      {isKnown && <Pill tone={tone} label={expiryText(t, document.daysLeft)} />}
    </Row>
  );
});
