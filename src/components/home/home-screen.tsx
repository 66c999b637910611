import { router } from "expo-router";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { DeletionBanner } from "@/components/profile/deletion";
import { NoShifts, ShiftRow } from "@/components/shift/shift-row";
import { SyncRow } from "@/components/sync/sync-row";
import { Button } from "@/components/ui/button";
import { Section } from "@/components/ui/card";
import { NotLoaded } from "@/components/ui/empty-state";
import { Tiles } from "@/components/ui/figures";
import { Play, Square } from "@/components/ui/icons";
import { Screen } from "@/components/ui/screen";
import { useToday } from "@/hooks/use-clock";
import { useDriver } from "@/hooks/use-driver";
import { useLook } from "@/hooks/use-look";
import { useRefresh } from "@/hooks/use-read";
import { useWorkingDay, WORKING_DAY_READS, type WorkingDay } from "@/hooks/use-working-day";
import { Alerts } from "./alerts";
import { StateCard } from "./state-card";

const RECENT_SHIFTS = 3;

function DayDetails({ figures, shifts }: WorkingDay): ReactElement {
  const { t } = useTranslation();
  const { format } = useLook();
  const seeAll = (
    <Button
      variant="quiet"
      label={t("action.seeAll")}
      className="-my-3 -me-3"
      onPress={() => router.push("/history")}
    />
  );
  return (
    <>
      <Tiles
        tiles={[
          { label: t("home.todayKm"), value: format.number(figures.km) },
          { label: t("shift.orders"), value: format.number(figures.orders) },
          { label: t("home.todayCash"), value: format.amount(figures.cashKwd) },
        ]}
      />
      <SyncRow opensOutbox />
      <Alerts />
      <Section title={t("home.recentShifts")} action={shifts.length > RECENT_SHIFTS && seeAll}>
        {shifts.length === 0 && <NoShifts />}
        {shifts.slice(0, RECENT_SHIFTS).map((shown) => (
          <ShiftRow key={shown.record.id} {...shown} />
        ))}
      </Section>
    </>
  );
}

export const HomeScreen = memo(function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { format } = useLook();
  const [name = ""] = useDriver().fullName.split(" ");
  const today = useToday();
  const { value: day, problem } = useWorkingDay();
  const refresh = useRefresh(WORKING_DAY_READS);

  const footer =
    day?.state.name === "active" ? (
      <Button icon={Square} label={t("shift.end")} onPress={() => router.navigate("/shift/end")} />
    ) : (
      day?.vehicle && (
        <Button
          icon={Play}
          label={t("shift.start")}
          onPress={() => router.navigate("/shift/start")}
        />
      )
    );

  return (
    <Screen
      root
      title={t("home.greeting", { name })}
      subtitle={format.weekdayDate(today)}
      refresh={refresh}
      footer={footer}
    >
      <DeletionBanner />
      {day ? (
        <>
          <StateCard state={day.state} vehicle={day.vehicle} />
          <DayDetails {...day} />
        </>
      ) : (
        <NotLoaded problem={problem} onRetry={refresh.refresh} />
      )}
    </Screen>
  );
});
