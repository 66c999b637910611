import { custodyItemSchema } from "@driver-shifts/domain/wire/custody";
import { faultReportSchema } from "@driver-shifts/domain/wire/fault";
import { inspectionSchema } from "@driver-shifts/domain/wire/inspection";
import { hrRequestSchema } from "@driver-shifts/domain/wire/request";
import { shiftSchema } from "@driver-shifts/domain/wire/shift";
import fc from "fast-check";
import { beforeEach, describe, expect, test, vi } from "vitest";
import { together } from "../support/client";
import { expense, fault, inspection, leave, shiftEnd, shiftStart, store } from "../support/records";
import { testServer, type TestDriver } from "../support/test-server";

const server = testServer();
let driver: TestDriver;
beforeEach(async () => {
  driver = await server.addDriver();
});

describe.each([
  { entity: "shift", list: "/shifts", schema: shiftSchema, payloadOf: shiftStart },
  {
    entity: "custodyItem",
    list: "/custody",
    schema: custodyItemSchema,
    payloadOf: () => expense(),
  },
  { entity: "inspection", list: "/inspections", schema: inspectionSchema, payloadOf: inspection },
  { entity: "faultReport", list: "/faults", schema: faultReportSchema, payloadOf: fault },
  { entity: "request", list: "/requests", schema: hrRequestSchema, payloadOf: () => leave() },
])("a new $entity", ({ entity, list, schema, payloadOf }) => {
  test.each(["a key", undefined])("is stored once when repeated with %s", async (key) => {
    const payload = await payloadOf(driver);
    const send = () => driver.sync(entity, "create", payload, { key });
    expect(await together(8, send)).toEqual({ 200: 1, already_stored: 7 });
    const { status, body } = await send();
    expect({ status, entityId: body.entityId }).toEqual({ status: 409, entityId: payload.id });
    expect(await driver.ok("GET", list)).toEqual([body.record]);
  });

  test.each(["create", "update"])(
    "that comes first as a %s reads back as it was answered",
    async (op) => {
      const payload = await payloadOf(driver);
      const record = await store(driver, entity, payload, op);
      expect(schema.strict().parse(record)).toMatchObject(payload);
      expect(await driver.ok("GET", list)).toEqual([record]);
    },
  );

  test("is stored without a transaction", async () => {
    const payload = await payloadOf(driver);
    using transaction = vi.spyOn(server.database, "transaction");
    await store(driver, entity, payload);
    expect(transaction).not.toHaveBeenCalled();
  });

  test("is not found by a colleague who sends its id", async () => {
    const record = await store(driver, entity, await payloadOf(driver));
    const colleague = await server.addDriver({ companyId: driver.companyId });
    const payload = { ...(await payloadOf(colleague)), id: record.id };
    for (const op of ["create", "update"]) {
      const { status, body } = await colleague.sync(entity, op, payload);
      expect(status).toBe(404);
      expect(body).toEqual({ code: "not_found", message: expect.any(String), entityId: record.id });
    }
    expect(await driver.ok("GET", list)).toEqual([record]);
  });

  test("goes to one of two drivers who send the same id at once", async () => {
    const rivals = [driver, await server.addDriver()];
    const payloads = await Promise.all(rivals.map((rival) => payloadOf(rival)));
    const send = (index: number) =>
      rivals[index].sync(entity, "create", { ...payloads[index], id: payloads[0].id });
    expect(await together(2, send)).toEqual({ 200: 1, not_found: 1 });
  });
});

type Step = [op: string, payload: { id: string }];

/** Delivers every step twice, in seeded orders, one by one or all at once, and checks what is left. */
function inAnyOrder(
  entity: string,
  stepsOf: () => Step[] | Promise<Step[]>,
  check: () => Promise<void>,
) {
  const orders = fc.shuffledSubarray([0, 0, 1, 1, 2, 2], { minLength: 6 });
  const property = fc.asyncProperty(
    orders,
    fc.boolean(),
    fc.boolean(),
    async (order, hasKeys, isAtOnce) => {
      driver = await server.addDriver();
      const steps = await stepsOf();
      const replies = [];
      for (const index of order) {
        replies.push(
          driver.sync(entity, ...steps[index], { key: hasKeys ? `key ${index}` : undefined }),
        );
        if (!isAtOnce) await replies.at(-1);
      }
      for (const { status } of await Promise.all(replies))
        expect([200, 409, 422]).toContain(status);
      await check();
    },
  );
  return fc.assert(property, { seed: 1, numRuns: 25 });
}

describe("in any order, with repeats", () => {
  test("edits leave the newest", () =>
    inAnyOrder(
      "custodyItem",
      () => {
        const item = expense({ version: 1 });
        return [
          ["create", item],
          ["update", { ...item, version: 2, amountKwd: "2.500" }],
          ["update", { ...item, version: 3, amountKwd: "3.000" }],
        ];
      },
      async () =>
        expect(await driver.ok("GET", "/custody")).toMatchObject([
          { amountKwd: "3.000", version: 3 },
        ]),
    ));

  test("a deleted record stays deleted", () =>
    inAnyOrder(
      "faultReport",
      () => {
        const report = fault(driver);
        return [
          ["create", report],
          ["update", { ...report, severity: "low" }],
          ["delete", report],
        ];
      },
      async () => expect(await driver.ok("GET", "/faults")).toEqual([]),
    ));

  test("a start, its correction and its end leave one closed shift of 140 km", () =>
    inAnyOrder(
      "shift",
      async () => {
        const mistyped = await shiftStart(driver, { startOdometerKm: 120_000 });
        const corrected = { ...mistyped, startOdometerKm: 12_000 };
        return [
          ["create", mistyped],
          ["update", corrected],
          ["update", await shiftEnd(driver, corrected)],
        ];
      },
      async () => {
        expect(await driver.ok("GET", "/shifts")).toMatchObject([
          { status: "closed", startOdometerKm: 12_000, endOdometerKm: 12_140 },
        ]);
        expect((await driver.ok("GET", "/vehicle")).currentOdometerKm).toBe(12_140);
      },
    ));
});

test("without keys, an edit back to an earlier amount is a new edit", async () => {
  const item = expense();
  await store(driver, "custodyItem", item);
  for (const amountKwd of ["2.500", "2.000", "2.500"]) {
    expect((await store(driver, "custodyItem", { ...item, amountKwd }, "update")).amountKwd).toBe(
      amountKwd,
    );
  }
  expect((await driver.sync("custodyItem", "update", { ...item, amountKwd: "2.5" })).status).toBe(
    409,
  );
});

test("with keys, a late repeat of an edit is answered with the newer record", async () => {
  const item = expense();
  const edit = (amountKwd: string) =>
    driver.sync("custodyItem", "update", { ...item, amountKwd }, { key: amountKwd });
  await edit("2.500");
  await edit("3.000");
  expect(await edit("2.500")).toMatchObject({
    status: 409,
    body: { record: { amountKwd: "3.000" } },
  });
});

test("one key on two records stores both", async () => {
  const send = () => driver.sync("custodyItem", "create", expense(), { key: "the same" });
  expect(await together(2, send)).toEqual({ 200: 2 });
});

test("other content under a stored id is refused, not called a repeat", async () => {
  const item = expense();
  const record = await store(driver, "custodyItem", item);
  expect(await driver.sync("custodyItem", "create", { ...item, amountKwd: "9.000" })).toMatchObject(
    {
      status: 422,
      body: { code: "changed_elsewhere", record },
    },
  );
});
