import { isEditable } from "@driver-shifts/domain/editing";
import type { CustodyItem } from "@driver-shifts/domain/wire/custody";
import { memo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { openSheet, RecordSheet } from "@/components/form/record-sheet";
import { StatusPill, SyncPill } from "@/components/sync/pills";
import { SyncTrouble } from "@/components/sync/sync-row";
import { Button } from "@/components/ui/button";
import { Wrap } from "@/components/ui/card";
import { Choice } from "@/components/ui/choice";
import { Empty } from "@/components/ui/empty-state";
import { Banknote, Package, Receipt } from "@/components/ui/icons";
import { ListScreen } from "@/components/ui/list-screen";
import { Row } from "@/components/ui/row";
import { useLook } from "@/hooks/use-look";
import { useRefresh } from "@/hooks/use-read";
import { useRecord, useRecords } from "@/hooks/use-records";
import { excerpt, joined } from "@/lib/words";
import type { Shown } from "@/services/reads/overlay";
import { BalanceCard } from "./balance-card";
import { ExpenseForm, SupplyForm } from "./custody-forms";
import { custodyWords } from "./custody-words";
import { ItemSheet } from "./item-sheet";

const LISTS = ["expenses", "supplies", "cash"] as const;
type CustodyList = (typeof LISTS)[number];

const READS = ["balance", ...LISTS] as const;
const EMPTY = {
  expenses: { icon: Receipt, words: "custody.noExpenses" },
  supplies: { icon: Package, words: "custody.noSupplies" },
  cash: { icon: Banknote, words: "custody.noCash" },
} as const;

const CustodyRow = memo(function CustodyRow({
  record: item,
  syncState,
}: Shown<CustodyItem>): ReactElement {
  const { t } = useTranslation();
  const { format } = useLook();
  return (
    <Row
      {...custodyWords(t, format, item)}
      detail={joined(format.shortDate(item.createdAt), excerpt(item.note))}
      onPress={() => openSheet("item", item.id)}
    >
      {item.kind !== "cash" && (
        <>
          <StatusPill status={item.status} />
          <SyncPill state={syncState} />
        </>
      )}
    </Row>
  );
});

/** An item that the company decides while its form is open turns read-only. */
function FormSheet({
  list,
  id,
}: {
  list: "expenses" | "supplies";
  id: string | undefined;
}): ReactElement | null {
  const shown = useRecord(list, id);
  if (id !== undefined && !shown) return null;
  if (shown && !isEditable(shown.record)) return <ItemSheet {...shown} />;
  return list === "expenses" ? <ExpenseForm shown={shown} /> : <SupplyForm shown={shown} />;
}

export const CustodyScreen = memo(function CustodyScreen(): ReactElement {
  const { t } = useTranslation();
  const [showing, show] = useState<CustodyList>("expenses");
  const list = useRecords(showing);
  const { icon, words } = EMPTY[showing];

  const add = (to: CustodyList, sheet: string): void => {
    show(to);
    openSheet(sheet);
  };

  return (
    <>
      <ListScreen
        root
        title={t("tabs.custody")}
        refresh={useRefresh(READS)}
        header={
          <>
            <SyncTrouble />
            <BalanceCard />
            <Choice
              label={t("custody.show")}
              options={LISTS.map((value) => ({ value, label: t(`custody.${value}`) }))}
              value={showing}
              onChange={show}
            />
          </>
        }
        list={list}
        keyOf={({ record }) => record.id}
        renderItem={(shown) => <CustodyRow {...shown} />}
        empty={<Empty icon={icon} title={t(words)} message={t(`${words}Help`)} />}
        footer={
          <Wrap className="items-stretch gap-x-2 gap-y-2">
            <Button
              variant="secondary"
              label={t("custody.addSupply")}
              className="grow"
              onPress={() => add("supplies", "supply")}
            />
            <Button
              label={t("custody.addExpense")}
              className="grow"
              onPress={() => add("expenses", "expense")}
            />
          </Wrap>
        }
      />
      <RecordSheet name="item">
        {(id) => {
          const shown = list.value?.find(({ record }) => record.id === id);
          return shown ? <ItemSheet {...shown} /> : null;
        }}
      </RecordSheet>
      <RecordSheet name="expense">{(id) => <FormSheet list="expenses" id={id} />}</RecordSheet>
      <RecordSheet name="supply">{(id) => <FormSheet list="supplies" id={id} />}</RecordSheet>
    </>
  );
});
