import type { Vehicle } from "@driver-shifts/domain/wire/vehicle";
import { minutesWorked, type DayState } from "@driver-shifts/domain/working-day";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CorrectStartButton } from "@/components/shift/correct-screen";
import { durationText, hoursText } from "@/components/shift/shift-words";
import { ZoneResult } from "@/components/shift/zone-result";
import { Card, Rule } from "@/components/ui/card";
import { Figure } from "@/components/ui/figures";
import { Remark } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { VehicleSummary } from "@/components/vehicle/vehicle-summary";
import { useClock } from "@/hooks/use-clock";
import { useLook } from "@/hooks/use-look";

function Running({ startAt }: { startAt: string }): ReactElement {
  const { t } = useTranslation();
  const minutes = useClock((now) => minutesWorked(startAt, now));
  return (
    <View>
      <View className="flex-row items-center gap-2">
        <View className="size-3 rounded-full bg-accent" />
        <Text variant="subheading" ink="good">
          {t("home.activeSince", { at: startAt })}
        </Text>
      </View>
      <Figure text={durationText(t, minutes)} />
    </View>
  );
}

export function StateCard({
  state,
  vehicle,
}: {
  state: DayState;
  vehicle: Vehicle | null;
}): ReactElement {
  const { t } = useTranslation();
  const { format } = useLook();
  const { shift } = state;
  return (
    <Card hero className={state.name === "active" ? "border-accent" : undefined}>
      {state.name === "active" ? (
        <Running startAt={state.shift.startAt} />
      ) : (
        <View>
          <Text variant="label" ink="muted">
            {t("home.shift")}
          </Text>
          <Text variant="title">{t(shift ? "home.closed" : "home.notStarted")}</Text>
          {shift && <Text ink="muted">{hoursText(t, format, shift)}</Text>}
        </View>
      )}
      {shift &&
        (shift.endZoneOutcome ? (
          <ZoneResult outcome={shift.endZoneOutcome} zone={shift.endZone} />
        ) : (
          <ZoneResult outcome={shift.startZoneOutcome} zone={shift.startZone} />
        ))}
      {shift && <CorrectStartButton shift={shift} />}
      <Rule />
      <VehicleSummary vehicle={vehicle} />
      {state.name === "active" && state.shift.vehicleId !== vehicle?.id && (
        <Remark text={t("home.otherVehicle")} />
      )}
    </Card>
  );
}
