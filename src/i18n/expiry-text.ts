import type { TFunction } from "i18next";

export function expiryText(t: TFunction, daysLeft: number): string {
  if (daysLeft === 0) return t("documents.today");
  return t(daysLeft > 0 ? "documents.remaining" : "documents.expired", {
    count: Math.abs(daysLeft),
  });
}
