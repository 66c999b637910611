import { expenseForm, supplyForm } from "@driver-shifts/domain/forms";
import { readQuantity } from "@driver-shifts/domain/typed-numbers";
import { EXPENSE_CATEGORIES, type CustodyItem } from "@driver-shifts/domain/wire/custody";
import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { z } from "zod";
import { ChoiceField } from "@/components/form/choice-field";
import { AmountField, NumberField } from "@/components/form/number-fields";
import { closeSheet } from "@/components/form/record-sheet";
import { RestoredNotice, SaveBar } from "@/components/form/save-bar";
import { TextField } from "@/components/form/text-field";
import { PhotoField } from "@/components/photo/photo-field";
import { Sheet } from "@/components/ui/sheet";
import { draftOf, useDraftForm, type DraftForm } from "@/hooks/use-draft-form";
import { useWorkspace } from "@/hooks/use-workspace";
import { editChange, freshRecord, recordChange } from "@/services/outbox/changes";
import type { Shown } from "@/services/reads/overlay";
import { CATEGORY_ICONS } from "./custody-words";

const BLANK = {
  status: "pending",
  note: "",
  direction: null,
  amountKwd: null,
  category: null,
  receiptPhotoId: null,
  itemName: null,
  quantity: null,
} as const;

interface FormProps {
  /** The item being edited, if it is not a new one. */
  shown: Shown<CustodyItem> | undefined;
}

function useCustodyForm<Typed extends FieldValues, Understood extends Partial<CustodyItem>>(
  kind: "expense" | "supply",
  shown: FormProps["shown"],
  schema: z.ZodType<Understood, Typed>,
  initial: NoInfer<Typed>,
): DraftForm<Typed, Understood> {
  const { driver } = useWorkspace();
  return useDraftForm({
    ...draftOf(kind, shown?.record),
    schema,
    initial,
    toChange: (values, id) =>
      shown
        ? editChange("custodyItem", shown, values)
        : recordChange("custodyItem", "create", {
            ...BLANK,
            ...freshRecord(id),
            driverId: driver.id,
            kind,
            ...values,
          }),
    onSaved: closeSheet,
  });
}

export function ExpenseForm({ shown }: FormProps): ReactElement {
  const { t } = useTranslation();
  const item = shown?.record;
  const form = useCustodyForm("expense", shown, expenseForm, {
    amountKwd: item?.amountKwd ?? "",
    category: item?.category ?? "",
    note: item?.note ?? "",
    receiptPhotoId: item?.receiptPhotoId ?? "",
  });
  const categories = EXPENSE_CATEGORIES.map((value) => ({
    value,
    label: t(`category.${value}`),
    icon: CATEGORY_ICONS[value],
  }));
  return (
    <Sheet
      title={t(item ? "custody.editExpense" : "custody.addExpense")}
      onClose={closeSheet}
      footer={<SaveBar form={form} />}
    >
      <RestoredNotice form={form} />
      <AmountField fields={form.fields} name="amountKwd" label={t("custody.amount")} />
      <ChoiceField
        fields={form.fields}
        name="category"
        label={t("custody.category")}
        options={categories}
      />
      <TextField
        fields={form.fields}
        name="note"
        label={t("custody.note")}
        hint={t("form.optional")}
      />
      <PhotoField
        fields={form.fields}
        name="receiptPhotoId"
        label={t("custody.receipt")}
        optional
      />
    </Sheet>
  );
}

export function SupplyForm({ shown }: FormProps): ReactElement {
  const { t } = useTranslation();
  const item = shown?.record;
  const form = useCustodyForm("supply", shown, supplyForm, {
    itemName: item?.itemName ?? "",
    quantity: String(item?.quantity ?? ""),
  });
  return (
    <Sheet
      short
      title={t(item ? "custody.editSupply" : "custody.addSupply")}
      onClose={closeSheet}
      footer={<SaveBar form={form} />}
    >
      <RestoredNotice form={form} />
      <TextField
        fields={form.fields}
        name="itemName"
        next="quantity"
        label={t("custody.itemName")}
      />
      <NumberField
        fields={form.fields}
        name="quantity"
        label={t("custody.quantity")}
        read={readQuantity}
      />
    </Sheet>
  );
}
