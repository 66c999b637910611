import { leftToRight } from "@driver-shifts/domain/locale-format";
import type { Vehicle } from "@driver-shifts/domain/wire/vehicle";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Car, Motorbike, Truck, Van } from "@/components/ui/icons";
import { RowBody } from "@/components/ui/row";

const ICONS = { motorbike: Motorbike, car: Car, van: Van, truck: Truck };

export const VehicleSummary = memo(function VehicleSummary({
  vehicle,
}: {
  vehicle: Vehicle | null;
}): ReactElement {
  const { t } = useTranslation();
  if (!vehicle)
    return (
      <RowBody icon={Car} tone="warn" title={t("vehicle.none")} detail={t("vehicle.noneHelp")} />
    );
  return (
    <RowBody
      icon={ICONS[vehicle.type]}
      title={leftToRight(vehicle.plate)}
      amount={t("unit.distance", { km: vehicle.currentOdometerKm })}
      detail={t(`vehicle.${vehicle.type}`)}
    />
  );
});
