import { sumKwd } from "@driver-shifts/domain/money";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card, Rule } from "@/components/ui/card";
import { Fact, Figure } from "@/components/ui/figures";
import { useLook } from "@/hooks/use-look";
import { useEntries } from "@/hooks/use-outbox";
import { useRead } from "@/hooks/use-read";
import { overlayBalance } from "@/services/reads/overlay";

export function BalanceCard(): ReactElement | null {
  const { t } = useTranslation();
  const { format } = useLook();
  const fromServer = useRead("balance").value;
  const entries = useEntries(({ entity }) => entity === "custodyItem");
  const expenses = useRead("expenses").value;
  if (!fromServer) return null;
  const balance = overlayBalance(fromServer, entries, expenses);
  const pendingKwd = sumKwd(balance.pendingExpenses.map(({ amountKwd }) => amountKwd));
  return (
    <Card hero className="gap-2">
      <Figure
        label={t("custody.balance")}
        text={`${format.amount(balance.balanceKwd)} ${t("unit.kwd")}`}
      />
      <Rule />
      <Fact label={t("custody.issued")} value={format.amount(balance.issuedKwd)} />
      <Fact label={t("custody.returned")} value={format.amount(balance.returnedKwd)} />
      <Fact
        label={t("custody.approvedExpenses")}
        value={format.amount(balance.approvedExpensesKwd)}
      />
      {balance.pendingExpenses.length > 0 && (
        <Fact label={t("custody.pendingExpenses")} value={format.amount(pendingKwd)} ink="warn" />
      )}
    </Card>
  );
}
