import type { Payslip } from "@driver-shifts/domain/wire/career";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FileText } from "@/components/ui/icons";
import { Remark } from "@/components/ui/notice";
import { Row } from "@/components/ui/row";
import { useLook } from "@/hooks/use-look";
import { useTask } from "@/hooks/use-task";
import { useWorkspace } from "@/hooks/use-workspace";
import { problemText } from "@/i18n/problem-text";
import { sharePdf } from "@/services/device/share";

export function PayslipRow({ month, netKwd, pdfKey }: Payslip): ReactElement {
  const { t } = useTranslation();
  const { format } = useLook();
  const { files } = useWorkspace();
  const [percent, setPercent] = useState(0);
  const share = useTask(async () => {
    setPercent(0);
    const uri = await files.pdfUri(pdfKey, (fraction) => setPercent(Math.round(fraction * 100)));
    setPercent(100);
    await sharePdf(uri, `payslip-${month}.pdf`);
  });
  return (
    <Row
      icon={FileText}
      title={format.month(month)}
      amount={format.money(netKwd)}
      detail={share.isRunning ? t("pay.downloading", { percent }) : t("pay.tapForPdf")}
      onPress={() => void share.run()}
    >
      {share.problem !== undefined && <Remark tone="bad" text={problemText(t, share.problem)} />}
    </Row>
  );
}
