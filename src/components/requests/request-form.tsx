import { requestForm } from "@driver-shifts/domain/forms";
import { REQUEST_TYPES, type HrRequest } from "@driver-shifts/domain/wire/request";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ChoiceField } from "@/components/form/choice-field";
import { DateField } from "@/components/form/date-field";
import { AmountField } from "@/components/form/number-fields";
import { closeSheet } from "@/components/form/record-sheet";
import { RestoredNotice, SaveBar } from "@/components/form/save-bar";
import { TextField } from "@/components/form/text-field";
import { Sheet } from "@/components/ui/sheet";
import { useToday } from "@/hooks/use-clock";
import { draftOf, useDraftForm } from "@/hooks/use-draft-form";
import { editChange, freshRecord, recordChange } from "@/services/outbox/changes";
import type { Shown } from "@/services/reads/overlay";

/** A request of one type carries nothing of the others. */
const NO_TERMS = { amountKwd: null, fromDate: null, toDate: null, fromTime: null, toTime: null };

export function RequestForm({ shown }: { shown: Shown<HrRequest> | undefined }): ReactElement {
  const { t } = useTranslation();
  const request = shown?.record;
  const initial = {
    type: request?.type ?? "advance",
    amountKwd: request?.amountKwd ?? "",
    fromDate: request?.fromDate ?? "",
    toDate: request?.toDate ?? "",
    fromTime: request?.fromTime ?? "",
    toTime: request?.toTime ?? "",
    reason: request?.reason ?? "",
  };
  const form = useDraftForm({
    ...draftOf("request", request),
    schema: requestForm(useToday()),
    initial,
    toChange: (values, id) =>
      shown
        ? editChange("request", shown, { ...NO_TERMS, ...values })
        : recordChange("request", "create", {
            ...freshRecord(id),
            status: "pending",
            ...NO_TERMS,
            ...values,
          }),
    onSaved: closeSheet,
  });
  const { fields } = form;
  const type = useWatch({ control: fields.control, name: "type" });
  return (
    <Sheet
      title={t(request ? "request.edit" : "request.add")}
      onClose={closeSheet}
      footer={<SaveBar form={form} />}
    >
      <RestoredNotice form={form} />
      <ChoiceField
        fields={fields}
        name="type"
        label={t("request.type")}
        options={REQUEST_TYPES.map((value) => ({ value, label: t(`request.${value}`) }))}
      />
      {type === "advance" && (
        <AmountField fields={fields} name="amountKwd" label={t("custody.amount")} />
      )}
      {type !== "advance" && (
        <DateField
          fields={fields}
          name="fromDate"
          mode="date"
          label={t(type === "leave" ? "request.fromDate" : "request.date")}
        />
      )}
      {type === "leave" && (
        <DateField fields={fields} name="toDate" mode="date" label={t("request.toDate")} />
      )}
      {type === "permission" && (
        <DateField fields={fields} name="fromTime" mode="time" label={t("request.fromTime")} />
      )}
      {type === "permission" && (
        <DateField fields={fields} name="toTime" mode="time" label={t("request.toTime")} />
      )}
      <TextField
        fields={fields}
        name="reason"
        label={t("request.reason")}
        input={{ multiline: true }}
      />
    </Sheet>
  );
}
