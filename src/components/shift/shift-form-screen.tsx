import { useState, type PropsWithChildren, type ReactElement } from "react";
import { FormProvider, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { RestoredNotice, SaveBar } from "@/components/form/save-bar";
import { MapPin, type LucideIcon } from "@/components/ui/icons";
import { Confirmation, Remark } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import type { DraftForm } from "@/hooks/use-draft-form";
import { useDialog } from "@/store/dialog";
import { useSettings } from "@/store/settings";

interface ShiftFormScreenProps<Typed extends FieldValues, Understood> extends PropsWithChildren {
  title: string;
  subtitle: string;
  action: string;
  icon: LucideIcon;
  /** Takes the button's place the moment the record is saved, while the next screen is drawn. */
  outcome: string;
  form: DraftForm<Typed, Understood>;
}

/** The frame that Start and End share: one screen, and one button that also takes the location. */
export function ShiftFormScreen<Typed extends FieldValues, Understood>({
  action,
  icon,
  outcome,
  form,
  children,
  ...heading
}: ShiftFormScreenProps<Typed, Understood>): ReactElement {
  const { t } = useTranslation();
  const isAsking = useDialog(({ open }) => open !== null);
  const isLocating = form.isSaving && !isAsking;
  // Until the system has prompted, the promise stands by the button, where it cannot be missed.
  const [hasPrompted] = useState(() => useSettings.getState().askedForLocation);
  const promise = <Remark inFooter={!hasPrompted} icon={MapPin} text={t("shift.locationNote")} />;
  return (
    <Screen
      {...heading}
      footer={
        <>
          {!hasPrompted && promise}
          {form.isSaved ? (
            <Confirmation text={outcome} />
          ) : (
            <SaveBar form={form} icon={icon} label={isLocating ? t("shift.locating") : action} />
          )}
        </>
      }
    >
      <RestoredNotice form={form} />
      <FormProvider {...form.fields}>{children}</FormProvider>
      {hasPrompted && promise}
    </Screen>
  );
}
