import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { CalendarDays } from "@/components/ui/icons";
import { Row } from "@/components/ui/row";

export function RequestsLink(): ReactElement {
  const { t } = useTranslation();
  return (
    <Row
      icon={CalendarDays}
      title={t("request.title")}
      detail={t("request.summary")}
      onPress={() => router.navigate("/requests")}
    />
  );
}
