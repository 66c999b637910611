import { DAY_MS } from "@driver-shifts/domain/calendar";
import { randomUUID } from "node:crypto";
import { beforeEach, expect, test } from "vitest";
import { ErasureService } from "../../src/erasure/erasure.service";
import { expense, fault, leave, store } from "../support/records";
import type { TestDriver } from "../support/test-server";
import { adminServer, openOffice, type Office } from "./office";

const server = adminServer();
let office: Office;
let driver: TestDriver;

beforeEach(async () => {
  office = await openOffice(server);
  driver = await office.addDriver();
});

const decide = async (list: string, id: string, status: string, version: number, note?: string) =>
  (await office.post(`/${list}/${id}/decision`, { status, version, note })).body;
const balance = async () => (await office.list(`/drivers/${driver.id}/cash`)).balanceKwd;

test("an amount edited meanwhile is not approved unseen", async () => {
  const item = expense();
  await store(driver, "custodyItem", item);
  const [seen] = await office.list("/custody?status=pending");
  await store(driver, "custodyItem", { ...item, amountKwd: "200.000" }, "update");

  const refused = await decide("custody", item.id, "approved", seen.version);
  expect(refused).toMatchObject({ code: "changed_meanwhile", record: { amountKwd: "200.000" } });
  expect(await balance()).toBe("0.000");
  await decide("custody", item.id, "approved", refused.record.version);
  expect(await balance()).toBe("-200.000");
});

test("of an edit and an approval at the same moment, exactly one wins", async () => {
  for (let round = 0; round < 10; round += 1) {
    const item = expense();
    await store(driver, "custodyItem", item);
    const [edit, approval] = await Promise.all([
      driver.sync("custodyItem", "update", { ...item, amountKwd: "200.000" }),
      decide("custody", item.id, "approved", 1),
    ]);
    expect(approval).toMatchObject(
      edit.status === 200 ? { code: "changed_meanwhile" } : { amountKwd: "2.000" },
    );
  }
});

test("a decision can be repeated, and overturned only by one who has seen it", async () => {
  const { id } = await store(driver, "request", leave());
  const approved = await decide("requests", id, "approved", 1);
  expect(await decide("requests", id, "approved", 1)).toEqual(approved);
  expect((await decide("requests", id, "rejected", 1)).code).toBe("changed_meanwhile");
  await decide("requests", id, "rejected", 2, "A mistake");
  expect(await driver.ok("GET", "/requests")).toMatchObject([
    { status: "rejected", companyNote: "A mistake" },
  ]);
  expect(await office.list(`/audit?subjectId=${id}`)).toHaveLength(2);
});

test("a cancelled request cannot be approved", async () => {
  const request = leave();
  await store(driver, "request", request);
  const { version } = await store(driver, "request", request, "delete");
  expect((await decide("requests", request.id, "approved", version)).code).toBe(
    "nothing_to_decide",
  );
});

test("a fault moves on, and is then no longer the driver's to change", async () => {
  const report = fault(driver);
  await store(driver, "faultReport", report);
  await decide("faults", report.id, "in_repair", 1);
  expect((await driver.sync("faultReport", "delete", report)).body.code).toBe("already_decided");
  await decide("faults", report.id, "closed", 2);
  expect(await office.list("/faults?status=open")).toEqual([]);
  expect(await driver.ok("GET", "/faults")).toMatchObject([{ status: "closed" }]);
});

test("cash counts once however often the call is made, and its id serves nothing else", async () => {
  const move = { id: randomUUID(), driverId: driver.id, direction: "issued", amountKwd: "25.5" };
  await Promise.all([1, 2, 3].map(() => office.ok("POST", "/cash", move)));
  expect((await office.post("/cash", { ...move, amountKwd: "26" })).body.code).toBe("id_in_use");
  expect((await decide("custody", move.id, "rejected", 1)).code).toBe("nothing_to_decide");
  await office.ok("POST", "/cash", {
    ...move,
    id: randomUUID(),
    direction: "returned",
    amountKwd: "5",
  });
  expect(await balance()).toBe("20.500");
});

test("an erased driver's money can be settled, but no words about them can be added", async () => {
  const { id } = await store(driver, "custodyItem", expense());
  await driver.ok("POST", "/driver/deletion");
  server.clock.offsetMs = 15 * DAY_MS;
  await server.app.get(ErasureService).run();

  const rating = { driverId: driver.id, month: "2026-10", score: 4, comment: "Ravi did well" };
  expect((await office.call("PUT", "/ratings", rating)).body.code).toBe("account_erased");
  expect((await decide("custody", id, "approved", 1, "Thanks, Ravi")).code).toBe("account_erased");
  expect((await decide("custody", id, "approved", 1)).status).toBe("approved");
});
