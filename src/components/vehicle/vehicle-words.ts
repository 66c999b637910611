import { leftToRight } from "@driver-shifts/domain/locale-format";
import type { Vehicle } from "@driver-shifts/domain/wire/vehicle";
import type { TFunction } from "i18next";
import { joined } from "@/lib/words";

export function vehicleText(t: TFunction, { type, plate }: Vehicle): string {
  return joined(t(`vehicle.${type}`), leftToRight(plate));
}
