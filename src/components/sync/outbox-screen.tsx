import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ListScreen } from "@/components/ui/list-screen";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { useEntries } from "@/hooks/use-outbox";
import { useRefresh } from "@/hooks/use-read";
import { useWorkspace } from "@/hooks/use-workspace";
import { nextInLanes } from "@/services/outbox/entry";
import { EntryCard } from "./entry-card";
import { SyncRow } from "./sync-row";

const READS = ["driver"] as const;

export function OutboxScreen(): ReactElement {
  const { t } = useTranslation();
  const { outbox } = useWorkspace();
  const entries = useEntries();
  const next = new Set(nextInLanes(entries));
  return (
    <ListScreen
      title={t("sync.title")}
      refresh={useRefresh(READS)}
      header={
        <>
          <SyncRow />
          {outbox.unreadableCount > 0 && <Notice tone="bad" title={t("sync.unreadable")} />}
        </>
      }
      list={{ value: entries }}
      keyOf={({ id }) => id}
      renderItem={(entry) => <EntryCard entry={entry} isHeld={!next.has(entry)} />}
      empty={
        <Text ink="muted" centred className="p-6">
          {t("sync.allSentHelp")}
        </Text>
      }
    />
  );
}
