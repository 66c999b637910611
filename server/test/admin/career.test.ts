import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { CompanyPdfs } from "../../src/documents/company-pdfs";
import { inDays, store } from "../support/records";
import { adminServer, certificateFor, fileForm, OFFER, openOffice } from "./office";

const server = adminServer();

describe("payslips", () => {
  const PDF = "%PDF-1.7 the company's own";

  async function payroll() {
    const office = await openOffice(server);
    const driver = await office.addDriver();
    const payslip = { driverId: driver.id, month: "2026-10", netKwd: "325.750" };
    const withPdf = (pdf: string | Buffer) =>
      office.call("PUT", `/payslips/pdf?${new URLSearchParams(payslip)}`, fileForm(pdf));
    return { office, driver, payslip, withPdf };
  }

  test("the company's PDF stays until the amount changes, and then the key changes too", async () => {
    const { office, driver, payslip, withPdf } = await payroll();
    const { body: first } = await withPdf(PDF);
    expect(await office.ok("PUT", "/payslips", payslip)).toEqual(first);
    expect((await driver.get(`/files/${first.pdfKey}`)).text).toBe(PDF);

    const second = await office.ok("PUT", "/payslips", { ...payslip, netKwd: "300" });
    expect(second).toMatchObject({ id: first.id, netKwd: "300.000", ownPdf: false });
    expect(await driver.ok("GET", "/payslips")).toMatchObject([{ pdfKey: second.pdfKey }]);
    expect((await driver.get(`/files/${first.pdfKey}`)).status).toBe(404);
    expect(await server.app.get(CompanyPdfs).read(first.pdfKey)).toBeNull();
  });

  test("a file that is no PDF, or too large, issues nothing", async () => {
    const { driver, withPdf } = await payroll();
    expect((await withPdf("<html>")).body.message).toBe("The file is not a PDF.");
    expect((await withPdf(Buffer.alloc(10 * 2 ** 20 + 1, PDF))).body.message).toContain("10 MB");
    expect(await driver.ok("GET", "/payslips")).toEqual([]);
  });
});

test("a certificate has a readable code, is issued once, and covers no future day", async () => {
  const office = await openOffice(server, "Gulf Deliveries");
  const wanted = certificateFor(await office.addDriver());
  const issued = await office.ok("POST", "/certificates", wanted);
  expect(issued.companyName).toBe("Gulf Deliveries");
  expect(issued.verificationCode).toMatch(/^[2-9A-HJKMNP-Z]{10}$/);
  expect(await office.ok("POST", "/certificates", wanted)).toEqual(issued);
  expect((await office.post("/certificates", { ...wanted, toDate: inDays(2) })).status).toBe(422);
  const { driverId } = await server.invite({ companyId: office.companyId });
  expect((await office.post("/certificates", { ...wanted, driverId })).body.code).toBe(
    "not_activated",
  );
});

describe("offers", () => {
  test("only consenting drivers elsewhere get one, and only one who accepts is named", async () => {
    const [employer, rival] = [await openOffice(server), await openOffice(server)];
    const keen = await employer.addDriver({ fullName: "Ravi Kumar" });
    const [choosy, content, own] = [
      await employer.addDriver(),
      await employer.addDriver(),
      await rival.addDriver(),
    ];
    const employerSees = () =>
      Promise.all(["/drivers", "/offers", "/audit"].map((path) => employer.list(path)));
    const before = await employerSees();
    for (const driver of [keen, choosy, own])
      await driver.ok("PUT", "/driver/consent", { offersConsent: true });

    const offer = { ...OFFER, id: randomUUID() };
    const sent = await rival.ok("POST", "/offers", offer);
    await rival.ok("POST", "/offers", offer);
    await content.ok("PUT", "/driver/consent", { offersConsent: true });
    const got = await Promise.all(
      [keen, choosy, content, own].map((driver) => driver.ok("GET", "/job-offers")),
    );
    expect(got.map((offers) => offers.length)).toEqual([1, 1, 0, 0]);

    await store(choosy, "jobOffer", { id: got[1][0].id, status: "declined" }, "update");
    expect(await rival.list("/offers")).toEqual([sent]);
    expect(Object.values(sent).filter((value) => typeof value === "number")).toEqual([]);
    await store(keen, "jobOffer", { id: got[0][0].id, status: "accepted" }, "update");
    expect(await rival.list("/offers")).toEqual([
      { ...sent, acceptedBy: [{ fullName: "Ravi Kumar", phone: keen.phone }] },
    ]);
    expect(await employerSees()).toEqual(before);
  });

  test("a company cannot send one that has expired, or more than ten a day", async () => {
    const office = await openOffice(server);
    expect(
      (await office.post("/offers", { ...OFFER, expiresAt: "2020-01-01T00:00:00Z" })).status,
    ).toBe(422);
    for (let sent = 0; sent < 10; sent += 1) await office.ok("POST", "/offers", OFFER);
    expect((await office.post("/offers", OFFER)).status).toBe(429);
  });
});
