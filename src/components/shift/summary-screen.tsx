import { distanceKm } from "@driver-shifts/domain/odometer";
import type { Shift } from "@driver-shifts/domain/wire/shift";
import { minutesWorked } from "@driver-shifts/domain/working-day";
import { router } from "expo-router";
import type { PropsWithChildren, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { goHome, MissingScreen } from "@/components/navigation/dead-ends";
import { PhotoLink } from "@/components/photo/photo";
import { SyncPill } from "@/components/sync/pills";
import { SyncRow } from "@/components/sync/sync-row";
import { Button } from "@/components/ui/button";
import { Card, Rule, Wrap } from "@/components/ui/card";
import { Fact, Figure } from "@/components/ui/figures";
import { Flag, Square } from "@/components/ui/icons";
import { Notice, Remark } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useLook } from "@/hooks/use-look";
import { useRecord } from "@/hooks/use-records";
import type { Shown } from "@/services/reads/overlay";
import { CorrectStartButton } from "./correct-screen";
import { durationText } from "./shift-words";
import { ZoneResult } from "./zone-result";

interface MomentProps extends PropsWithChildren {
  title: string;
  km: number;
  photoId: string;
  photoLabel: string;
}

function Moment({ title, km, photoId, photoLabel, children }: MomentProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Wrap className="justify-between">
        <View className="max-w-full">
          <Text variant="label" ink="muted">
            {title}
          </Text>
          <Text variant="heading">{t("unit.distance", { km })}</Text>
        </View>
        <PhotoLink photoId={photoId} label={photoLabel} className="h-16 w-24" />
      </Wrap>
      {children}
    </Card>
  );
}

function Totals({ record: shift, syncState }: Shown<Shift>): ReactElement {
  const { t } = useTranslation();
  const { format } = useLook();
  const km = distanceKm(shift);
  return (
    <Card hero>
      <Wrap className="items-start justify-between">
        {km === null ? (
          <Text variant="title">
            {t(shift.status === "active" ? "shift.active" : "shift.notEnded")}
          </Text>
        ) : (
          <Figure label={t("shift.distance")} text={t("unit.distance", { km })} />
        )}
        <SyncPill state={syncState} />
      </Wrap>
      <Rule />
      {shift.endAt !== null && (
        <Fact
          label={t("shift.duration")}
          value={durationText(t, minutesWorked(shift.startAt, shift.endAt))}
        />
      )}
      {shift.orderCount !== null && (
        <Fact label={t("shift.orders")} value={format.number(shift.orderCount)} />
      )}
      <Fact label={t("shift.openingCash")} value={format.money(shift.startCashKwd)} />
      {shift.endCashKwd !== null && (
        <Fact label={t("shift.closingCash")} value={format.money(shift.endCashKwd)} />
      )}
    </Card>
  );
}

/** A shift, read-only. `justEnded` makes it the last step of the end-of-day report. */
export function SummaryScreen({ id, justEnded }: { id: string; justEnded: boolean }): ReactElement {
  const { t } = useTranslation();
  const { format } = useLook();
  const shown = useRecord("shifts", id);
  if (!shown) return <MissingScreen />;
  const { record: shift } = shown;
  const {
    endAt,
    endOdometerKm,
    slipPhotoId,
    endZoneOutcome,
    originalStartOdometerKm: firstTypedKm,
  } = shift;
  const endResult = endZoneOutcome && <ZoneResult outcome={endZoneOutcome} zone={shift.endZone} />;
  // A warning about the place must be seen without scrolling.
  const warnsFirst = justEnded && endZoneOutcome !== "inside" && endZoneOutcome !== "no_zones";

  const footer =
    endAt === null ? (
      <Button
        icon={Square}
        label={t("shift.end")}
        onPress={() => router.replace(`/shift/end?id=${id}`)}
      />
    ) : (
      justEnded && <Button label={t("action.done")} onPress={goHome} />
    );

  return (
    <Screen title={t("shift.summary")} subtitle={format.weekdayDate(shift.startAt)} footer={footer}>
      {warnsFirst && endResult}
      <Totals {...shown} />
      {(justEnded || shown.syncState !== "synced") && <SyncRow opensOutbox />}
      <Moment
        title={t("shift.atStart", { at: shift.startAt })}
        km={shift.startOdometerKm}
        photoId={shift.startPhotoId}
        photoLabel={t("shift.odometerPhoto")}
      >
        {firstTypedKm !== null && <Remark text={t("shift.firstTyped", { km: firstTypedKm })} />}
        <ZoneResult outcome={shift.startZoneOutcome} zone={shift.startZone} />
      </Moment>
      <CorrectStartButton shift={shift} />
      {endAt !== null && endOdometerKm !== null && slipPhotoId !== null && (
        <Moment
          title={t("shift.atEnd", { at: endAt })}
          km={endOdometerKm}
          photoId={slipPhotoId}
          photoLabel={t("shift.slipPhoto")}
        >
          {!warnsFirst && endResult}
        </Moment>
      )}
      {shift.flags.length > 0 && (
        <Notice
          tone="warn"
          icon={Flag}
          title={t("shift.flags")}
          message={shift.flags.map((flag) => t(`flag.${flag}`)).join("\n")}
        />
      )}
    </Screen>
  );
}
