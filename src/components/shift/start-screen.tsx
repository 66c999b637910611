import { startForm } from "@driver-shifts/domain/forms";
import { openShift } from "@driver-shifts/domain/shift-steps";
import type { Vehicle } from "@driver-shifts/domain/wire/vehicle";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LeaveForHome } from "@/components/navigation/dead-ends";
import { Play } from "@/components/ui/icons";
import { vehicleText } from "@/components/vehicle/vehicle-words";
import { useDraftForm } from "@/hooks/use-draft-form";
import { useFindPlace } from "@/hooks/use-place";
import { useWorkingDay } from "@/hooks/use-working-day";
import { useWorkspace } from "@/hooks/use-workspace";
import { recordChange } from "@/services/outbox/changes";
import { confirmStart } from "./confirm-readings";
import { StartFields } from "./shift-fields";
import { ShiftFormScreen } from "./shift-form-screen";

function StartForm({ vehicle, basis }: { vehicle: Vehicle; basis: string }): ReactElement {
  const { t } = useTranslation();
  const { driver } = useWorkspace();
  const findPlace = useFindPlace();
  const startFloorKm = vehicle.currentOdometerKm;
  const [outcome, setOutcome] = useState("");
  const form = useDraftForm({
    name: "start",
    basis,
    schema: startForm(startFloorKm),
    initial: { startOdometerKm: "", startCashKwd: "", startPhotoId: "" },
    toChange: async (values, id) => {
      if (!(await confirmStart(t, startFloorKm, values.startOdometerKm))) return null;
      const opening = {
        ...values,
        id,
        driverId: driver.id,
        vehicleId: vehicle.id,
        startFloorKm,
        startAt: new Date().toISOString(),
      };
      setOutcome(t("home.activeSince", { at: opening.startAt }));
      return recordChange("shift", "create", openShift(opening, await findPlace()));
    },
  });
  return (
    <ShiftFormScreen
      title={t("shift.start")}
      subtitle={vehicleText(t, vehicle)}
      action={t("shift.start")}
      icon={Play}
      outcome={outcome}
      form={form}
    >
      <StartFields floorKm={startFloorKm} autoFocus={!form.wasRestored} />
    </ShiftFormScreen>
  );
}

/** Leaves as soon as a shift is active, whether it started here or on another phone. */
export function StartScreen(): ReactElement {
  const day = useWorkingDay().value;
  const isActive = day?.state.name === "active";
  const [wasActive] = useState(isActive);
  if (!day?.vehicle || wasActive) return <LeaveForHome />;
  return (
    <>
      <StartForm
        vehicle={day.vehicle}
        basis={`${day.vehicle.id} after ${day.shifts[0]?.record.id}`}
      />
      {isActive && <LeaveForHome />}
    </>
  );
}
