import { certificatePage } from "@driver-shifts/domain/certificate-page";
import { isolated, leftToRight } from "@driver-shifts/domain/locale-format";
import type { Certificate } from "@driver-shifts/domain/wire/career";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { renderSVG } from "uqr";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Empty } from "@/components/ui/empty-state";
import { Fact } from "@/components/ui/figures";
import { Award, Share2 } from "@/components/ui/icons";
import { ListScreen } from "@/components/ui/list-screen";
import { Remark } from "@/components/ui/notice";
import { RowBody } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { useLook } from "@/hooks/use-look";
import { useRead, useRefresh } from "@/hooks/use-read";
import { useTask } from "@/hooks/use-task";
import { useWorkspace } from "@/hooks/use-workspace";
import { problemText } from "@/i18n/problem-text";
import { printToPdf, sharePdf } from "@/services/device/share";

const READS = ["certificates"] as const;

function CertificateCard({ certificate }: { certificate: Certificate }): ReactElement {
  const { t } = useTranslation();
  const { format, language } = useLook();
  const { files } = useWorkspace();
  const { companyName, role, fromDate, toDate, verificationCode, verificationUrl, pdfKey } =
    certificate;
  // A phone prints its own copy, which needs no signal. A browser cannot, and takes the server's.
  const share = useTask(async () => {
    const uri = await (printToPdf
      ? printToPdf(certificatePage(certificate, language, renderSVG(verificationUrl)))
      : files.pdfUri(pdfKey));
    await sharePdf(uri, `certificate-${verificationCode}.pdf`);
  });
  return (
    <Card>
      <RowBody icon={Award} tone="good" title={isolated(companyName)} detail={isolated(role)} />
      <Text>{t("unit.range", { from: format.date(fromDate), to: format.date(toDate) })}</Text>
      <Fact label={t("certificates.code")} value={leftToRight(verificationCode)} />
      {share.problem !== undefined && <Remark tone="bad" text={problemText(t, share.problem)} />}
      <Button
        variant="secondary"
        icon={Share2}
        label={t("certificates.share")}
        busy={share.isRunning}
        onPress={() => void share.run()}
      />
    </Card>
  );
}

export function CertificatesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListScreen
      title={t("certificates.title")}
      refresh={useRefresh(READS)}
      list={useRead("certificates")}
      rowsInView={3}
      keyOf={({ id }) => id}
      renderItem={(certificate) => <CertificateCard certificate={certificate} />}
      empty={
        <Empty icon={Award} title={t("certificates.none")} message={t("certificates.noneHelp")} />
      }
    />
  );
}
