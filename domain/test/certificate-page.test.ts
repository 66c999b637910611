import { expect, test } from "vitest";
import { certificatePage } from "../src/certificate-page";
import { formatFor } from "../src/locale-format";
import { LANGUAGES } from "../src/wire/driver";

const certificate = {
  id: "5b1f7d0e-8a55-4c57-9d0b-0d6f1f6f3a11",
  fullName: "Imran Khan",
  companyName: "Safat Delivery",
  role: "Driver",
  fromDate: "2023-02-01",
  toDate: "2025-11-30",
  verificationCode: "7K3MQ9XW2B",
  verificationUrl: "https://shifts.example.com/verify/7K3MQ9XW2B",
  pdfKey: "key",
};

test.each(LANGUAGES)("the page in %s says everything that the certificate does", (language) => {
  const page = certificatePage(certificate, language, "<svg></svg>");
  const { date } = formatFor(language);
  const { fullName, companyName, role, fromDate, toDate, verificationUrl } = certificate;
  for (const fact of [fullName, companyName, role, date(fromDate), date(toDate), verificationUrl]) {
    expect(page).toContain(fact);
  }
  expect(page).toContain("<svg></svg>");
  expect(page.includes('dir="rtl"')).toBe(language === "ar" || language === "ur");
});

test("names stay text", () => {
  const markup = `"><img src=x>&amp;`;
  const page = certificatePage(
    {
      ...certificate,
      fullName: markup,
      companyName: markup,
      role: markup,
      verificationUrl: markup,
    },
    "en",
    "",
  );
  expect(page).not.toContain("<img");
  expect(page).toContain("&#34;&#62;&#60;img src=x&#62;&#38;amp;");
});
