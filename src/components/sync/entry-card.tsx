import { toIso } from "@driver-shifts/domain/calendar";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PhotoLink } from "@/components/photo/photo";
import { Button } from "@/components/ui/button";
import { Card, Wrap } from "@/components/ui/card";
import { Clock } from "@/components/ui/icons";
import { Notice, Remark } from "@/components/ui/notice";
import { Pill } from "@/components/ui/pill";
import { RowBody } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { useLook } from "@/hooks/use-look";
import { useIsOffline } from "@/hooks/use-outbox";
import { useWorkspace } from "@/hooks/use-workspace";
import { problemText } from "@/i18n/problem-text";
import type { OutboxEntry } from "@/services/outbox/entry";
import { ask } from "@/store/dialog";
import { describeEntry } from "./describe-entry";

/** Refusals that no change to the record can mend. */
const FINAL_REASONS = new Set<string | null>([
  "already_decided",
  "shift_closed",
  "employment_ended",
  "not_found",
]);

/** `isHeld` says that an earlier entry of the same lane must go first. */
export function EntryCard({
  entry,
  isHeld,
}: {
  entry: OutboxEntry;
  isHeld: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { format } = useLook();
  const { engine, outbox } = useWorkspace();
  const isOffline = useIsOffline();
  const { form, ...words } = describeEntry(t, format, entry);
  const { state, reason, op, photos } = entry;
  const isWaiting = state === "queued";
  const isRefused = state === "refused";

  const outlook = (): string => {
    if (isOffline) return t("sync.whenOnline");
    if (isHeld) return t("sync.inLine");
    return entry.attempts > 0
      ? t("sync.nextTry", { at: toIso(entry.nextTryAt) })
      : t("sync.sending");
  };

  const discard = async (): Promise<void> => {
    const question = {
      title: t("sync.discardTitle"),
      message: t("sync.discardHelp"),
      confirmLabel: t("sync.discard"),
      destructive: true,
    };
    if (!(await ask(question))) return;
    await outbox.discard(entry);
    await engine.run();
  };

  return (
    <Card>
      <RowBody {...words} tone={isWaiting ? "info" : "bad"}>
        <Pill label={t(`sync.${state}`)} tone={isWaiting ? "info" : "bad"} />
        {op === "delete" && <Pill label={t("entry.withdrawn")} />}
        {op === "update" && form !== undefined && entry.entity !== "shift" && (
          <Pill label={t("entry.edited")} />
        )}
      </RowBody>
      {photos.length > 0 && (
        <Wrap className="gap-x-2 gap-y-2">
          {photos.map(({ photoId }) => (
            <PhotoLink key={photoId} photoId={photoId} label={t("photo.title")} />
          ))}
        </Wrap>
      )}
      <Text variant="small" ink="muted">
        {t("sync.savedAt", { at: entry.savedAt })}
      </Text>
      {reason !== null && (
        <Notice tone={isWaiting ? "muted" : "bad"} title={problemText(t, reason)} />
      )}
      {isWaiting && <Remark icon={Clock} text={outlook()} />}
      {reason !== null && (
        <Wrap className="gap-x-2 gap-y-2">
          <Button
            variant="secondary"
            label={t("action.retry")}
            className="grow"
            onPress={() => void engine.retry(entry)}
          />
          {isRefused && op !== "delete" && form !== undefined && !FINAL_REASONS.has(reason) && (
            <Button
              variant="secondary"
              label={t("sync.correct")}
              className="grow"
              onPress={() => router.dismissTo(form)}
            />
          )}
          {isRefused && (
            <Button
              variant="danger"
              label={t("sync.discard")}
              className="grow"
              onPress={() => void discard()}
            />
          )}
        </Wrap>
      )}
    </Card>
  );
}
