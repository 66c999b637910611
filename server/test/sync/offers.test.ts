import { jobOfferSchema } from "@driver-shifts/domain/wire/career";
import { beforeEach, expect, test } from "vitest";
import { vacancies } from "../../src/database/schema/career";
import { drivers } from "../../src/database/schema/people";
import { CompanyActs } from "../support/company-acts";
import { hoursAgo } from "../support/records";
import { testServer, type TestDriver } from "../support/test-server";

const server = testServer();
let driver: TestDriver;
let id: string;
beforeEach(async () => {
  driver = await server.addDriver();
  await driver.ok("PUT", "/driver/consent", { offersConsent: true });
  ({ id } = await new CompanyActs(server).offerJob(driver));
});

const answer = (status: string, savedAt?: string) =>
  driver.sync("jobOffer", "update", { id, status }, { savedAt });

test("an offer is answered once, also after the employment has ended", async () => {
  await server.database.update(drivers).set({ endedAt: new Date(hoursAgo(1)) });
  const { record } = (await answer("accepted")).body;
  expect(jobOfferSchema.parse(record)).toMatchObject({ status: "accepted", salaryKwd: "300.000" });
  expect((await answer("accepted")).status).toBe(409);
  expect((await answer("declined")).body).toMatchObject({ code: "changed_elsewhere", record });
  expect(await driver.ok("GET", "/job-offers")).toEqual([record]);
});

test("an expired offer is hidden, but takes an answer that was saved in time", async () => {
  await server.database.update(vacancies).set({ expiresAt: new Date(hoursAgo(1)) });
  expect(await driver.ok("GET", "/job-offers")).toEqual([]);
  expect((await answer("accepted")).body.code).toBe("offer_expired");
  expect((await answer("accepted", hoursAgo(2))).status).toBe(200);
  expect(await driver.ok("GET", "/job-offers")).toMatchObject([{ id, status: "accepted" }]);
});

test("without consent nothing is offered, shown or answered", async () => {
  await driver.ok("PUT", "/driver/consent", { offersConsent: false });
  expect(await driver.ok("GET", "/job-offers")).toEqual([]);
  expect((await answer("accepted")).body).toEqual({
    code: "consent_off",
    message: expect.any(String),
    entityId: id,
  });
});

test("somebody else's offer is not found", async () => {
  const other = await server.addDriver();
  expect((await other.sync("jobOffer", "update", { id, status: "declined" })).status).toBe(404);
  expect(await driver.ok("GET", "/job-offers")).toMatchObject([{ status: "new" }]);
});
