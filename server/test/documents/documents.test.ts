import { CERTIFICATE_WORDING } from "@driver-shifts/domain/certificate-wording";
import { LANGUAGES } from "@driver-shifts/domain/wire/driver";
import fc from "fast-check";
import { extractText } from "unpdf";
import { expect, test } from "vitest";
import { payslipSheet } from "../../src/documents/sheets";
import { Typesetter } from "../../src/documents/typesetter";
import { adminServer, fileForm, openOffice } from "../admin/office";
import { photoForm } from "../support/client";
import { CompanyActs } from "../support/company-acts";

const server = adminServer();
const company = new CompanyActs(server);

const FONTS = {
  en: "Inter",
  ar: "NotoSansArabic",
  ur: "NotoNastaliqUrdu",
  hi: "NotoSansDevanagari",
  bn: "NotoSansBengali",
};

async function pagesOf(pdf: Buffer) {
  return (await extractText(new Uint8Array(pdf))).text;
}

test("a payslip has the driver's name, month and pay", async () => {
  const driver = await server.addDriver({ fullName: "Imran Khalid" });
  const { bytes, headers } = await driver.get(
    `/files/${(await company.issuePayslip(driver)).pdfKey}`,
  );
  expect(headers.get("content-type")).toBe("application/pdf");
  expect(headers.get("content-disposition")).toMatch(/^attachment; filename="[\w-]+\.pdf"$/);
  expect(await pagesOf(bytes)).toEqual([
    expect.stringMatching(/KWD\s325\.750.*Imran Khalid.*October 2026/s),
  ]);
});

test.each(LANGUAGES)(
  "a certificate in %s is set in its script's font, with its address",
  async (language) => {
    const driver = await server.addDriver();
    await driver.ok("PATCH", "/driver", { language });
    const { pdfKey, verificationCode } = await company.issueCertificate(driver);
    const { bytes, text } = await driver.get(`/files/${pdfKey}`);
    const fonts = [...text.matchAll(/\/BaseFont ?\/\w+\+(\w+)/g)].map(([, name]) => name);
    expect(new Set(fonts)).toEqual(new Set([FONTS.en, FONTS[language]]));
    expect(text).toContain(CERTIFICATE_WORDING[language].title);
    expect(await pagesOf(bytes)).toEqual([expect.stringContaining(`/verify/${verificationCode}`)]);
  },
);

const payslipFor = (fullName: string, language = LANGUAGES[1]) =>
  server.app
    .get(Typesetter)
    .toPdf(
      payslipSheet(
        { fullName, companyName: fullName, month: "2026-10", netKwd: "325.750" },
        language,
      ),
    );

test("a name is never read as markup", async () => {
  const name = '#panic("a") *b* $c$ <d> @e \\';
  expect(await pagesOf(await payslipFor(name))).toEqual([expect.stringContaining(name)]);
});

test("any name at all gives a PDF of at most two pages", async () => {
  const unit = fc.oneof(
    fc.string({ unit: "binary", minLength: 1, maxLength: 1 }),
    fc.constantFrom(..."Wکہक्ষ্ \u202e\u2069"),
  );
  const anyName = fc.string({ unit, minLength: 1, maxLength: 120, size: "max" });
  await fc.assert(
    fc.asyncProperty(anyName, fc.constantFrom(...LANGUAGES), async (name, language) => {
      expect((await payslipFor(name, language)).toString("latin1")).toMatch(
        /\/Type ?\/Pages\s*\/Count [12]\b/,
      );
    }),
    { seed: 1, numRuns: 40, examples: [[`a${"\n".repeat(118)}b`, "ur"]] },
  );
});

test("a sheet that brings Typst down fails alone", async () => {
  const sheet = payslipSheet(
    { fullName: "A", companyName: "B", month: "2026-10", netKwd: "1.000" },
    "en",
  );
  const typesetter = server.app.get(Typesetter);
  const [broken, next] = [typesetter.toPdf({ ...sheet, facts: null }), typesetter.toPdf(sheet)];
  await expect(broken).rejects.toThrow("Typst ended");
  expect(await pagesOf(await next)).toHaveLength(1);
});

test("nobody else gets a payslip or a certificate, which follows its holder to a new company", async () => {
  const driver = await server.addDriver();
  const colleague = await server.addDriver({ companyId: driver.companyId });
  const documents = [await company.issuePayslip(driver), await company.issueCertificate(driver)];
  const statuses = (reader) =>
    Promise.all(documents.map(async ({ pdfKey }) => (await reader.get(`/files/${pdfKey}`)).status));
  expect(await statuses(colleague)).toEqual([404, 404]);
  expect(await statuses(await server.addDriver({ phone: driver.phone }))).toEqual([404, 200]);
});

test("a company's own PDF is served as given, and no upload replaces it", async () => {
  const office = await openOffice(server);
  const [driver, colleague] = [await office.addDriver(), await office.addDriver()];
  const query = new URLSearchParams({ driverId: driver.id, month: "2026-10", netKwd: "300" });
  const { pdfKey } = await office.ok("PUT", `/payslips/pdf?${query}`, fileForm("%PDF-1.7 ours"));
  await colleague.post("/media", photoForm(pdfKey, "slip"));
  expect((await driver.get(`/files/${pdfKey}`)).text).toBe("%PDF-1.7 ours");
});
