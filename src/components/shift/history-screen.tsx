import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ListScreen } from "@/components/ui/list-screen";
import { useRefresh } from "@/hooks/use-read";
import { useRecords } from "@/hooks/use-records";
import { NoShifts, ShiftRow } from "./shift-row";

const READS = ["shifts"] as const;

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListScreen
      title={t("shift.history")}
      refresh={useRefresh(READS)}
      list={useRecords("shifts")}
      keyOf={({ record }) => record.id}
      renderItem={(shown) => <ShiftRow {...shown} />}
      empty={<NoShifts />}
    />
  );
}
