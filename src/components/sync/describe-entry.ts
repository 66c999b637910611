import type { LocaleFormat } from "@driver-shifts/domain/locale-format";
import type { TFunction } from "i18next";
import { custodyWords } from "@/components/custody/custody-words";
import { requestWords } from "@/components/requests/request-words";
import {
  Briefcase,
  ClipboardCheck,
  Languages,
  Route,
  UserX,
  Wrench,
  type LucideIcon,
} from "@/components/ui/icons";
import { excerpt, joined } from "@/lib/words";
import type { AccountEntity, Records } from "@/services/outbox/changes";
import type { OutboxEntry } from "@/services/outbox/entry";

type KnownEntry =
  | { [Entity in keyof Records]: { entity: Entity; payload: Records[Entity] } }[keyof Records]
  | { entity: AccountEntity; payload: unknown };

interface Description {
  icon: LucideIcon;
  title: string;
  detail?: string;
  /** The form in which the record can be corrected. */
  form?: string;
}

const ACCOUNT_ICONS = { preferences: Languages, consent: Briefcase, deletion: UserX };

/** An outbox entry in the driver's words. */
export function describeEntry(t: TFunction, format: LocaleFormat, entry: OutboxEntry): Description {
  const { entity, payload } = entry as KnownEntry;
  const id = `id=${entry.entityId}`;
  switch (entity) {
    case "shift":
      return {
        icon: Route,
        title: t(
          payload.endAt
            ? "entry.shiftEnd"
            : entry.op === "create"
              ? "entry.shiftStart"
              : "entry.shiftCorrection",
        ),
        detail: joined(
          t("unit.distance", { km: payload.endOdometerKm ?? payload.startOdometerKm }),
          format.money(payload.endCashKwd ?? payload.startCashKwd),
        ),
        form: `/shift/correct?${id}`,
      };
    case "custodyItem": {
      const { icon, title, amount } = custodyWords(t, format, payload);
      const kind = payload.kind === "supply" ? "supply" : "expense";
      return {
        icon,
        title: t(`entry.${kind}`),
        detail: joined(title, amount),
        form: `/custody?sheet=${kind}&${id}`,
      };
    }
    case "inspection":
      return { icon: ClipboardCheck, title: t("entry.inspection"), form: `/inspection/new?${id}` };
    case "faultReport":
      return {
        icon: Wrench,
        title: t("entry.fault"),
        detail: excerpt(payload.description),
        form: `/fault/report?${id}`,
      };
    case "request": {
      const { icon, title, terms } = requestWords(t, format, payload);
      return {
        icon,
        title: t("entry.request"),
        detail: joined(title, terms),
        form: `/requests?sheet=request&${id}`,
      };
    }
    case "jobOffer":
      return {
        icon: Briefcase,
        title: t("entry.offer"),
        detail: joined(payload.companyName, t(`status.${payload.status}`)),
      };
    default:
      return { icon: ACCOUNT_ICONS[entity], title: t(`entry.${entity}`) };
  }
}
