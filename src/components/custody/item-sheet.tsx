import { isEditable } from "@driver-shifts/domain/editing";
import { isolated } from "@driver-shifts/domain/locale-format";
import type { CustodyItem } from "@driver-shifts/domain/wire/custody";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EditActions } from "@/components/form/edit-actions";
import { closeSheet, openSheet } from "@/components/form/record-sheet";
import { PhotoLink } from "@/components/photo/photo";
import { CompanyNote, StatusPill, SyncPill } from "@/components/sync/pills";
import { Wrap } from "@/components/ui/card";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useLook } from "@/hooks/use-look";
import { recordChange } from "@/services/outbox/changes";
import type { Shown } from "@/services/reads/overlay";
import { custodyWords } from "./custody-words";

export function ItemSheet({ record: item, syncState }: Shown<CustodyItem>): ReactElement {
  const { t } = useTranslation();
  const { format } = useLook();
  const { title, amount } = custodyWords(t, format, item);
  const actions = isEditable(item) && (
    <EditActions
      onEdit={() => openSheet(item.kind, item.id)}
      withdrawal={recordChange("custodyItem", "delete", item)}
      onWithdrawn={closeSheet}
    />
  );
  return (
    <Sheet short title={title} onClose={closeSheet} footer={actions}>
      <Text variant="title">{amount}</Text>
      <Wrap className="gap-x-1.5">
        <StatusPill status={item.status} />
        <SyncPill state={syncState} />
      </Wrap>
      <Text ink="muted">{format.date(item.createdAt)}</Text>
      {item.note !== "" && <Text>{isolated(item.note)}</Text>}
      <CompanyNote note={item.companyNote} />
      {item.receiptPhotoId !== null && (
        <PhotoLink photoId={item.receiptPhotoId} label={t("custody.receipt")} className="h-40" />
      )}
    </Sheet>
  );
}
