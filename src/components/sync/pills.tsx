import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { CircleAlert, CloudCheck, CloudUpload } from "@/components/ui/icons";
import { Notice } from "@/components/ui/notice";
import { Pill } from "@/components/ui/pill";
import type { SyncState } from "@/services/reads/overlay";
import type { Tone } from "@/theme/tones";

const SYNC_LOOKS = {
  synced: { tone: "muted", icon: CloudCheck },
  queued: { tone: "info", icon: CloudUpload },
  failed: { tone: "bad", icon: CircleAlert },
} as const;

export function SyncPill({ state }: { state: SyncState }): ReactElement {
  const { t } = useTranslation();
  return <Pill label={t(`sync.${state}`)} {...SYNC_LOOKS[state]} />;
}

const STATUS_TONES = {
  pending: "warn",
  approved: "good",
  rejected: "bad",
  cancelled: "muted",
  open: "warn",
  in_repair: "info",
  closed: "good",
  new: "info",
  accepted: "good",
  declined: "muted",
  expired: "muted",
} satisfies Record<string, Tone>;

export function StatusPill({ status }: { status: keyof typeof STATUS_TONES }): ReactElement {
  const { t } = useTranslation();
  return <Pill label={t(`status.${status}`)} tone={STATUS_TONES[status]} />;
}

export function CompanyNote({ note }: { note: string }): ReactElement | null {
  const { t } = useTranslation();
  return note ? <Notice tone="info" title={t("status.companyNote", { note })} /> : null;
}
