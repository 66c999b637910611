import type { ZoneOutcome } from "@driver-shifts/domain/wire/shift";
import type { ZoneName } from "@driver-shifts/domain/wire/zone";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { MapPin, MapPinCheck, MapPinOff } from "@/components/ui/icons";
import { Notice } from "@/components/ui/notice";
import { SettingsButton } from "@/components/ui/settings-button";
import { useLook } from "@/hooks/use-look";

export function ZoneResult({
  outcome,
  zone,
}: {
  outcome: ZoneOutcome;
  zone: ZoneName | null;
}): ReactElement {
  const { t } = useTranslation();
  const { direction } = useLook();
  switch (outcome) {
    case "inside": {
      // Urdu readers know Arabic script better than Latin.
      const name = (direction === "rtl" ? zone?.nameAr : null) ?? zone?.name ?? "";
      return <Notice tone="good" icon={MapPinCheck} title={t("zone.inside", { zone: name })} />;
    }
    case "outside":
      return <Notice tone="warn" title={t("zone.outside")} />;
    case "no_zones":
      return <Notice tone="muted" icon={MapPin} title={t("zone.no_zones")} />;
    default:
      return (
        <Notice
          tone="warn"
          icon={MapPinOff}
          title={t(`zone.${outcome}`)}
          message={t(`zoneHelp.${outcome}`)}
        >
          {outcome === "denied" && <SettingsButton />}
        </Notice>
      );
  }
}
