import { isolated, type LocaleFormat } from "@driver-shifts/domain/locale-format";
import type { CustodyItem, ExpenseCategory } from "@driver-shifts/domain/wire/custody";
import type { TFunction } from "i18next";
import {
  ArrowDownLeft,
  ArrowUpRight,
  CircleEllipsis,
  Droplets,
  Fuel,
  Package,
  Smartphone,
  SquareParking,
  Wrench,
  type LucideIcon,
} from "@/components/ui/icons";

export const CATEGORY_ICONS: Record<ExpenseCategory, LucideIcon> = {
  fuel: Fuel,
  parking: SquareParking,
  wash: Droplets,
  repair: Wrench,
  phone: Smartphone,
  other: CircleEllipsis,
};

export function custodyWords(
  t: TFunction,
  format: LocaleFormat,
  item: CustodyItem,
): { icon: LucideIcon; title: string; amount: string } {
  const { amountKwd, category, direction } = item;
  if (amountKwd === null) {
    return {
      icon: Package,
      title: isolated(item.itemName ?? ""),
      amount: t("custody.times", { quantity: item.quantity ?? 0 }),
    };
  }
  const amount = format.money(amountKwd);
  if (category !== null)
    return { icon: CATEGORY_ICONS[category], title: t(`category.${category}`), amount };
  return direction === "returned"
    ? { icon: ArrowUpRight, title: t("custody.returned"), amount }
    : { icon: ArrowDownLeft, title: t("custody.issued"), amount };
}
