import { eq } from "drizzle-orm";
import { randomUUID } from "node:crypto";
import { beforeEach, describe, expect, test } from "vitest";
import { drivers } from "../../src/database/schema/people";
import { custodyItems, faultReports, hrRequests } from "../../src/database/schema/records";
import { CompanyActs } from "../support/company-acts";
import {
  expense,
  fault,
  hoursAgo,
  inDays,
  inspection,
  leave,
  shiftEnd,
  shiftStart,
  store,
  supply,
} from "../support/records";
import { testServer, type TestDriver } from "../support/test-server";

const server = testServer();
const company = new CompanyActs(server);
let driver: TestDriver;
beforeEach(async () => {
  driver = await server.addDriver();
});

describe.each([
  {
    entity: "custodyItem",
    table: custodyItems,
    decision: "approved",
    text: "note",
    payloadOf: () => supply(),
  },
  {
    entity: "faultReport",
    table: faultReports,
    decision: "in_repair",
    text: "description",
    payloadOf: fault,
  },
  {
    entity: "request",
    table: hrRequests,
    decision: "rejected",
    text: "reason",
    payloadOf: () => leave(),
  },
])("a $entity", ({ entity, table, decision, text, payloadOf }) => {
  const edit = (record: { id: string }, fields: object = {}) =>
    driver.sync(
      entity,
      "update",
      { ...record, [text]: randomUUID(), ...fields },
      { key: randomUUID() },
    );

  test("rises in version with each edit, and refuses an older one", async () => {
    const record = await store(driver, entity, payloadOf(driver));
    expect((await edit(record)).body.record.version).toBe(2);
    const newest = (await edit(record, { version: 5 })).body.record;
    expect(newest.version).toBe(5);
    expect((await edit(record, { version: 4 })).body).toMatchObject({
      code: "changed_elsewhere",
      record: newest,
    });
  });

  test("is the company's once it has acted, and the driver gets its copy", async () => {
    const record = await store(driver, entity, payloadOf(driver));
    await company.decide(table, record.id, decision);
    const decided = { ...record, status: decision, version: 2 };
    const refused = {
      status: 422,
      body: { code: "already_decided", entityId: record.id, record: decided },
    };
    expect(await edit(record, { version: 2 })).toMatchObject(refused);
    expect(await driver.sync(entity, "delete", record)).toMatchObject(refused);
    expect(await driver.sync(entity, "create", record)).toMatchObject({
      status: 409,
      body: { record: decided },
    });
  });

  test("takes no status, note or owner from a payload", async () => {
    const claims = {
      status: decision,
      companyNote: "Agreed",
      driverId: randomUUID(),
      companyId: randomUUID(),
    };
    const record = await store(driver, entity, { ...payloadOf(driver), ...claims });
    expect((await edit(record, claims)).status).toBe(200);
    expect(await server.database.select().from(table)).toMatchObject([
      {
        status: expect.stringMatching(/pending|open/),
        companyNote: "",
        driverId: driver.id,
        companyId: driver.companyId,
      },
    ]);
  });

  test("is deleted by its owner alone, and then refuses an edit", async () => {
    const record = await store(driver, entity, payloadOf(driver));
    const colleague = await server.addDriver({ companyId: driver.companyId });
    expect((await colleague.sync(entity, "delete", record)).status).toBe(404);

    const left = entity === "request" ? { ...record, status: "cancelled", version: 2 } : null;
    const deletion = { entity, entityId: record.id, op: "delete" };
    expect(await driver.post("/sync", deletion)).toMatchObject({
      status: 200,
      body: { record: left },
    });
    expect(await driver.post("/sync", deletion)).toMatchObject({
      status: 409,
      body: { record: left },
    });
    expect((await edit(record)).body).toMatchObject({ code: "changed_elsewhere", record: left });
  });

  test("keeps any text as it was typed", async () => {
    const typed = `'); drop table shifts; -- <b>"\\{a,b}" وقود 🚚`;
    await store(driver, entity, { ...payloadOf(driver), [text]: typed });
    expect(await server.database.select().from(table)).toMatchObject([{ [text]: typed }]);
  });
});

test.each([
  ["amountKwd", "1.0005", "too_many_decimals", "3 decimals"],
  ["amountKwd", "1000000.000", "amount_too_large", "999999.999"],
  ["amountKwd", "-1.000", "negative", "negative"],
  ["note", "x".repeat(2001), "text_too_long", "2000"],
  ["kind", "cash", "invalid_input", "kind"],
])("a bad %s is refused by name (%#)", async (field, value, code, words) => {
  const item = expense({ [field]: value });
  expect(await driver.sync("custodyItem", "create", item)).toMatchObject({
    status: 422,
    body: { code, field, entityId: item.id, message: expect.stringContaining(words) },
  });
  expect(await driver.ok("GET", "/custody")).toEqual([]);
});

test("a payload has to be the record that the request names", async () => {
  const request = {
    entity: "custodyItem",
    entityId: randomUUID(),
    op: "create",
    payload: expense(),
  };
  expect((await driver.post("/sync", request)).body).toMatchObject({
    code: "invalid_input",
    field: "id",
  });
});

test("a refused change can be sent again under its key once it is right", async () => {
  const item = expense({ receiptPhotoId: randomUUID() });
  const send = (fields = {}) =>
    driver.sync("custodyItem", "create", { ...item, ...fields }, { key: "one" });
  expect((await send()).body.code).toBe("photo_missing");
  expect((await send({ receiptPhotoId: await driver.upload("receipt") })).status).toBe(200);
});

test("every photo has to be the driver's own, and the vehicle the company's", async () => {
  const stranger = await server.addDriver();
  const [own, photoId] = [await driver.upload(), await stranger.upload()];
  const codeOf = async (entity: string, payload: { id: string }) =>
    (await driver.sync(entity, "create", payload)).body.code;

  expect(await codeOf("faultReport", fault(driver, { photoIds: [own, photoId] }))).toBe(
    "photo_missing",
  );
  expect(
    await codeOf(
      "inspection",
      inspection(driver, { items: [{ code: "horn", ok: false, photoId }] }),
    ),
  ).toBe("photo_missing");
  expect(await codeOf("shift", await shiftStart(driver, { startPhotoId: photoId }))).toBe(
    "photo_missing",
  );

  expect(await codeOf("faultReport", fault(stranger))).toBe("not_found");
  expect(await codeOf("inspection", inspection(stranger))).toBe("not_found");
  expect(await codeOf("shift", await shiftStart(driver, { vehicleId: stranger.vehicleId }))).toBe(
    "not_found",
  );
});

test("an inspection cannot be changed or deleted", async () => {
  const record = await store(driver, "inspection", inspection(driver));
  const changed = { ...record, items: [{ code: "tyres", ok: false }] };
  expect((await driver.sync("inspection", "update", changed)).status).toBe(422);
  expect((await driver.sync("inspection", "delete", record)).status).toBe(422);
  expect(await driver.ok("GET", "/inspections")).toEqual([record]);
});

test("leave is judged by the day it was saved, not the day it arrives", async () => {
  const send = async (fields: object, savedAt?: string) => {
    const request = leave({ fromDate: inDays(-1), ...fields });
    const { status, body } = await driver.sync("request", "create", request, { savedAt });
    return body.code ?? status;
  };
  expect(await send({ fromDate: inDays(0) })).toBe(200);
  expect(await send({})).toBe("date_in_past");
  expect(await send({ createdAt: undefined })).toBe("date_in_past");
  expect(await send({ createdAt: hoursAgo(48) })).toBe(200);
  expect(await send({}, hoursAgo(48))).toBe(200);
  expect(await send({ createdAt: hoursAgo(48) }, hoursAgo(0))).toBe("date_in_past");
});

test("after an employment ends, only what was made before still arrives", async () => {
  await server.database
    .update(drivers)
    .set({ endedAt: new Date(hoursAgo(5)) })
    .where(eq(drivers.id, driver.id));
  const item = await store(driver, "custodyItem", expense({ createdAt: hoursAgo(6) }));
  const shift = await store(driver, "shift", await shiftStart(driver));
  await store(driver, "shift", await shiftEnd(driver, shift), "update");

  for (const late of [
    await driver.sync("custodyItem", "create", expense()),
    await driver.sync("custodyItem", "update", { ...item, amountKwd: "90.000" }),
    await driver.sync("custodyItem", "delete", item),
    await driver.sync("shift", "create", await shiftStart(driver, { startAt: hoursAgo(0) })),
  ]) {
    expect(late).toMatchObject({ status: 422, body: { code: "employment_ended" } });
  }
  const { phone } = driver;
  await driver.ok("POST", "/auth/otp/request", { phone });
  const { accessToken } = await driver.ok("POST", "/auth/otp/verify", {
    phone,
    otp: server.sms.lastOtp(phone),
  });
  expect(await server.client(accessToken).ok("GET", "/custody")).toEqual([item]);
});
