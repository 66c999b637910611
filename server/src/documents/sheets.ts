import {
  CERTIFICATE_WORDING,
  certificateFacts,
  type Fact,
} from "@driver-shifts/domain/certificate-wording";
import { formatFor } from "@driver-shifts/domain/locale-format";
import type { Certificate, Payslip } from "@driver-shifts/domain/wire/career";
import type { Driver, Language } from "@driver-shifts/domain/wire/driver";
import { renderSVG } from "uqr";

/** What one PDF says, as assets/document.typ lays it out. */
export interface Sheet {
  language: Language;
  issuer: string;
  title: string;
  statement: string;
  headline: Fact;
  facts: Fact[];
  verification?: { label: string; code: string; hint: string; url: string; qrSvg: string };
}

const PAYSLIP_WORDING: Record<Language, Record<"title" | "statement" | "month" | "net", string>> = {
  en: {
    title: "Payslip",
    statement: "The net pay for the month, as recorded by the company.",
    month: "Month",
    net: "Net pay",
  },
  ar: {
    title: "قسيمة الراتب",
    statement: "صافي الراتب عن الشهر، كما سجّلته الشركة.",
    month: "الشهر",
    net: "صافي الراتب",
  },
  ur: {
    title: "تنخواہ کی پرچی",
    statement: "کمپنی کے ریکارڈ کے مطابق اس مہینے کی خالص تنخواہ۔",
    month: "مہینہ",
    net: "خالص تنخواہ",
  },
  hi: {
    title: "वेतन पर्ची",
    statement: "कंपनी के रिकॉर्ड के अनुसार इस महीने का शुद्ध वेतन।",
    month: "महीना",
    net: "शुद्ध वेतन",
  },
  bn: {
    title: "বেতন স্লিপ",
    statement: "কোম্পানির রেকর্ড অনুযায়ী এই মাসের নিট বেতন।",
    month: "মাস",
    net: "নিট বেতন",
  },
};

export function payslipSheet(
  payslip: Pick<Payslip, "month" | "netKwd"> & Pick<Driver, "fullName" | "companyName">,
  language: Language,
): Sheet {
  const { title, statement, month, net } = PAYSLIP_WORDING[language];
  const { name, company } = CERTIFICATE_WORDING[language];
  const format = formatFor(language);
  return {
    language,
    issuer: payslip.companyName,
    title,
    statement,
    headline: { label: net, value: format.money(payslip.netKwd) },
    facts: [
      { label: name, value: payslip.fullName },
      { label: company, value: payslip.companyName },
      { label: month, value: format.month(payslip.month) },
    ],
  };
}

export function certificateSheet(
  certificate: Omit<Certificate, "id" | "pdfKey">,
  language: Language,
): Sheet {
  const { title, statement, code, howToVerify } = CERTIFICATE_WORDING[language];
  return {
    language,
    issuer: certificate.companyName,
    title,
    statement,
    ...certificateFacts(certificate, language),
    verification: {
      label: code,
      code: certificate.verificationCode,
      hint: howToVerify,
      url: certificate.verificationUrl,
      qrSvg: renderSVG(certificate.verificationUrl, { ecc: "M", border: 0 }),
    },
  };
}
