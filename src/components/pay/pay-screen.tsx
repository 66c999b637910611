import { documentStatuses } from "@driver-shifts/domain/expiry";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { NotificationsBlocked } from "@/components/profile/settings";
import { RequestsLink } from "@/components/requests/requests-link";
import { Section } from "@/components/ui/card";
import { Empty } from "@/components/ui/empty-state";
import { FileText } from "@/components/ui/icons";
import { ListScreen } from "@/components/ui/list-screen";
import { useToday } from "@/hooks/use-clock";
import { useDriver } from "@/hooks/use-driver";
import { useRead, useRefresh } from "@/hooks/use-read";
import { DocumentRow } from "./document-row";
import { PayslipRow } from "./payslip-row";

const READS = ["driver", "payslips"] as const;

export const PayScreen = memo(function PayScreen(): ReactElement {
  const { t } = useTranslation();
  const documents = documentStatuses(useDriver(), useToday());
  return (
    <ListScreen
      root
      title={t("pay.title")}
      refresh={useRefresh(READS)}
      header={
        <>
          <RequestsLink />
          <Section title={t("documents.title")}>
            {documents.map((document) => (
              <DocumentRow key={document.kind} {...document} />
            ))}
            <NotificationsBlocked />
          </Section>
          <Section title={t("pay.payslips")} />
        </>
      }
      list={useRead("payslips")}
      keyOf={({ id }) => id}
      renderItem={(payslip) => <PayslipRow {...payslip} />}
      empty={<Empty icon={FileText} title={t("pay.none")} message={t("pay.noneHelp")} />}
    />
  );
});
