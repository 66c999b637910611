import { endForm } from "@driver-shifts/domain/forms";
import { closeShift } from "@driver-shifts/domain/shift-steps";
import type { Shift } from "@driver-shifts/domain/wire/shift";
import { Redirect } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LeaveForHome } from "@/components/navigation/dead-ends";
import { Square } from "@/components/ui/icons";
import { useDraftForm } from "@/hooks/use-draft-form";
import { useFindPlace } from "@/hooks/use-place";
import { useRecords } from "@/hooks/use-records";
import { recordChange } from "@/services/outbox/changes";
import type { Shown } from "@/services/reads/overlay";
import { confirmDistance } from "./confirm-readings";
import { CorrectStartButton } from "./correct-screen";
import { EndFields } from "./shift-fields";
import { ShiftFormScreen } from "./shift-form-screen";

function EndForm({ record: shift, onServer }: Shown<Shift>): ReactElement {
  const { t } = useTranslation();
  const findPlace = useFindPlace();
  const [outcome, setOutcome] = useState("");
  const form = useDraftForm({
    name: "end",
    basis: shift.id,
    schema: endForm(shift.startOdometerKm),
    initial: { orderCount: "", endCashKwd: "", endOdometerKm: "", slipPhotoId: "" },
    toChange: async (values) => {
      if (!(await confirmDistance(t, shift.startOdometerKm, values.endOdometerKm))) return null;
      const report = { ...values, endAt: new Date().toISOString() };
      setOutcome(t("shift.atEnd", { at: report.endAt }));
      return recordChange(
        "shift",
        "update",
        closeShift(shift, report, await findPlace()),
        onServer,
      );
    },
  });
  return (
    <ShiftFormScreen
      title={t("shift.reportTitle")}
      subtitle={t("home.activeSince", { at: shift.startAt })}
      action={t("shift.end")}
      icon={Square}
      outcome={outcome}
      form={form}
    >
      <CorrectStartButton shift={shift} />
      <EndFields
        startOdometerKm={shift.startOdometerKm}
        startCashKwd={shift.startCashKwd}
        autoFocus={!form.wasRestored}
      />
    </ShiftFormScreen>
  );
}

/** Ends the named shift, or else the active one, and gives way to its summary. */
export function EndScreen({ id }: { id: string | undefined }): ReactElement {
  const shifts = useRecords("shifts").value;
  const [shiftId] = useState(
    () => id ?? shifts?.find(({ record }) => record.status === "active")?.record.id,
  );
  const shown = shifts?.find(({ record }) => record.id === shiftId);
  const hasEnded = Boolean(shown?.record.endAt);
  const [hadEnded] = useState(hasEnded);
  if (!shown) return <LeaveForHome />;
  return (
    <>
      {!hadEnded && <EndForm {...shown} />}
      {hasEnded && <Redirect href={`/shift/${shiftId}?ended=1`} />}
    </>
  );
}
