import { isolated, leftToRight } from "@driver-shifts/domain/locale-format";
import { router } from "expo-router";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { RequestsLink } from "@/components/requests/requests-link";
import { Card } from "@/components/ui/card";
import { Award, Briefcase, Star } from "@/components/ui/icons";
import { Row } from "@/components/ui/row";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useDriver } from "@/hooks/use-driver";
import { groupedPhone } from "@/lib/grouped-phone";
import { Settings } from "./settings";

export const ProfileScreen = memo(function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const { fullName, companyName, phone } = useDriver();
  return (
    <Screen root title={t("tabs.profile")}>
      <Card hero className="gap-0">
        <Text variant="heading">{isolated(fullName)}</Text>
        <Text ink="muted">{isolated(companyName)}</Text>
        <Text variant="small" ink="muted">
          {leftToRight(groupedPhone(phone))}
        </Text>
      </Card>
      <View className="gap-2">
        <RequestsLink />
        <Row icon={Star} title={t("ratings.title")} onPress={() => router.navigate("/ratings")} />
        <Row
          icon={Award}
          title={t("certificates.title")}
          onPress={() => router.navigate("/certificates")}
        />
        <Row
          icon={Briefcase}
          title={t("offers.title")}
          onPress={() => router.navigate("/offers")}
        />
      </View>
      <Settings />
    </Screen>
  );
});
