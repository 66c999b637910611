import { isEditable } from "@driver-shifts/domain/editing";
import { isolated } from "@driver-shifts/domain/locale-format";
import type { HrRequest } from "@driver-shifts/domain/wire/request";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EditActions } from "@/components/form/edit-actions";
import { openSheet, RecordSheet } from "@/components/form/record-sheet";
import { CompanyNote, StatusPill, SyncPill } from "@/components/sync/pills";
import { SyncTrouble } from "@/components/sync/sync-row";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Empty } from "@/components/ui/empty-state";
import { CalendarDays, Plus } from "@/components/ui/icons";
import { ListScreen } from "@/components/ui/list-screen";
import { RowBody } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { useLook } from "@/hooks/use-look";
import { useRefresh } from "@/hooks/use-read";
import { useRecords } from "@/hooks/use-records";
import { recordChange } from "@/services/outbox/changes";
import type { Shown } from "@/services/reads/overlay";
import { RequestForm } from "./request-form";
import { requestWords } from "./request-words";

const READS = ["requests"] as const;

function RequestCard({ record: request, syncState }: Shown<HrRequest>): ReactElement {
  const { t } = useTranslation();
  const { icon, title, terms } = requestWords(t, useLook().format, request);
  return (
    <Card>
      <RowBody icon={icon} title={title} detail={terms}>
        <StatusPill status={request.status} />
        <SyncPill state={syncState} />
      </RowBody>
      <Text>{isolated(request.reason)}</Text>
      <CompanyNote note={request.companyNote} />
      {isEditable(request) && (
        <EditActions
          onEdit={() => openSheet("request", request.id)}
          withdrawal={recordChange("request", "delete", { ...request, status: "cancelled" })}
          question={{
            title: t("request.cancelTitle"),
            message: t("request.cancelHelp"),
            confirmLabel: t("request.cancel"),
            cancelLabel: t("action.back"),
          }}
        />
      )}
    </Card>
  );
}

export function RequestsScreen(): ReactElement {
  const { t } = useTranslation();
  const list = useRecords("requests");
  return (
    <>
      <ListScreen
        title={t("request.title")}
        refresh={useRefresh(READS)}
        header={<SyncTrouble />}
        list={list}
        keyOf={({ record }) => record.id}
        renderItem={(shown) => <RequestCard {...shown} />}
        empty={
          <Empty icon={CalendarDays} title={t("request.none")} message={t("request.noneHelp")} />
        }
        footer={
          <Button icon={Plus} label={t("request.add")} onPress={() => openSheet("request")} />
        }
      />
      <RecordSheet name="request">
        {(id) => {
          const shown = list.value?.find(({ record }) => record.id === id && isEditable(record));
          return id === undefined || shown ? <RequestForm shown={shown} /> : null;
        }}
      </RecordSheet>
    </>
  );
}
