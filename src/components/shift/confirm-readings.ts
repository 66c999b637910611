import { isJump } from "@driver-shifts/domain/odometer";
import type { TFunction } from "i18next";
import { ask } from "@/store/dialog";

export async function confirmStart(
  t: TFunction,
  floorKm: number,
  startKm: number,
): Promise<boolean> {
  return (
    !isJump(floorKm, startKm) ||
    ask({
      title: t("shift.jumpTitle", { km: startKm }),
      message: t("shift.jumpHelp", { km: startKm - floorKm }),
      confirmLabel: t("shift.confirmReading"),
      doubtful: true,
    })
  );
}

export async function confirmDistance(
  t: TFunction,
  startKm: number,
  endKm: number,
): Promise<boolean> {
  return (
    !isJump(startKm, endKm) ||
    ask({
      title: t("shift.longTitle", { km: endKm - startKm }),
      message: t("shift.longHelp"),
      confirmLabel: t("shift.confirmReading"),
      doubtful: true,
    })
  );
}
