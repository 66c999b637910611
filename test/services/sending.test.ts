import { DAY_MS, HOUR_MS, MINUTE_MS } from "@driver-shifts/domain/calendar";
import { describe, expect, test } from "vitest";
import { errorAnswer, LOGIN_PAGE, type Mishap } from "./support/fake-network";
import { onServer, scene, server } from "./support/scene";

describe("a saved change", () => {
  test("is one stored value, and is sent with its entry's id and its photos' keys", async () => {
    const { phone } = await scene();
    const photoId = await phone.takePhoto();
    const id = await phone.startShift(12_000, photoId);
    const [entry] = phone.entries;
    expect([...phone.disk.values.keys()].filter((key) => key.includes("/outbox/"))).toHaveLength(1);
    expect(phone.shown("shifts", id)?.syncState).toBe("queued");

    await phone.settle();
    const [sent] = phone.network.sentTo("/sync");
    expect(sent?.headers["idempotency-key"]).toBe(entry?.id);
    expect(JSON.parse(sent?.body as string)).toMatchObject({
      entity: "shift",
      entityId: id,
      op: "create",
      payload: { startOdometerKm: 12_000, remoteKeys: { [photoId]: photoId } },
    });
    expect(phone.shown("shifts", id)?.syncState).toBe("synced");
    expect(await onServer("shifts")).toMatchObject([{ id, startInZone: true, flags: [] }]);
  });

  test("uses no attempts in a week offline, then goes by itself: photo, then record", async () => {
    const { phone } = await scene();
    phone.goOffline();
    await phone.startShift();
    await phone.wait(7 * DAY_MS);
    await phone.launch();
    await phone.settle();
    expect(phone.network.sent).toEqual([]);
    expect(phone.entries).toMatchObject([{ state: "queued", attempts: 0 }]);

    await phone.goOnline();
    const writes = phone.network.sent.filter(({ method }) => method === "POST");
    expect(writes.map(({ path }) => path)).toEqual(["/media", "/sync"]);
    expect(phone.entries).toEqual([]);
  });

  test("goes when the app opens", async () => {
    const { phone } = await scene();
    phone.goOffline();
    await phone.add("expenses");
    phone.network.online = true;
    await phone.launch();
    await phone.settle();
    expect(await onServer("expenses")).toHaveLength(1);
  });

  test("goes without a wait, at whatever moment of an earlier send it is saved", async () => {
    const { phone } = await scene();
    phone.savesAmidTraffic = true;
    for (let events = 0; events < 12; events += 1) {
      const id = await phone.add("supplies");
      await phone.happen(events);
      await phone.edit("supplies", id, { quantity: 2 });
      await phone.settle();
      expect(phone.entries).toEqual([]);
    }
  });

  test("is stored once when its reply is lost", async () => {
    const { phone } = await scene();
    phone.network.strike("/sync", "lost_reply", 1);
    await phone.add("expenses");
    await phone.wait(30_000);
    expect(phone.network.sentTo("/sync")).toHaveLength(2);
    expect(await onServer("expenses")).toHaveLength(1);
    expect(phone.list("expenses")).toMatchObject([{ syncState: "synced" }]);
    expect(phone.entries).toEqual([]);
  });
});

describe("backing off", () => {
  test("ten 500s: 30 s, 2 min, 10 min, then hourly; failed and kept; Retry delivers", async () => {
    const { phone } = await scene();
    await server.fault({ status: 500, path: "/sync", times: 10 });
    await phone.add("expenses", { amountKwd: "1.005" });
    const waits = [30_000, 2 * MINUTE_MS, 10 * MINUTE_MS, ...Array(6).fill(HOUR_MS)];
    for (const [index, wait] of waits.entries()) {
      await phone.wait(wait - 2);
      expect(phone.entries).toMatchObject([{ state: "queued", attempts: index + 1 }]);
      await phone.launch();
      await phone.wait(2);
      expect(phone.network.sentTo("/sync")).toHaveLength(index + 2);
    }
    await phone.wait(DAY_MS);
    await phone.launch();
    await phone.goOnline();
    expect(phone.entries).toMatchObject([
      { state: "failed", attempts: 10, reason: "server_error" },
    ]);
    expect(phone.list("expenses")).toMatchObject([{ syncState: "failed" }]);

    phone.retry(phone.entries[0]!);
    await phone.settle();
    expect(phone.entries).toEqual([]);
    expect(await onServer("expenses")).toMatchObject([{ amountKwd: "1.005" }]);
  });

  const otherId = { entityId: "5b1f7d0e-8a55-4c57-9d0b-0d6f1f6f3a11", record: null };
  test.for<[string, Mishap, object]>([
    ["503", errorAnswer(503), { attempts: 1, reason: "server_error" }],
    ["408", errorAnswer(408), { attempts: 1 }],
    ["429", errorAnswer(429), { attempts: 1, reason: "rate_limited" }],
    ["a proxy's 403", { status: 403, body: "Forbidden" }, { attempts: 1 }],
    ["409 for another record", errorAnswer(409, "already_stored", otherId), { attempts: 1 }],
    ["200 for another record", errorAnswer(200, "", otherId), { attempts: 0 }],
    ["511", { ...LOGIN_PAGE, status: 511 }, { attempts: 0 }],
    ["401", errorAnswer(401, "unauthorized"), { attempts: 0 }],
    ["a broken connection", "lost_request", { attempts: 1, reason: "no_connection" }],
    ["no answer", "silence", { attempts: 1, reason: "no_connection" }],
    ["half an answer", "stalled_reply", { attempts: 1, reason: "no_connection" }],
    ["422", errorAnswer(422, "negative"), { state: "refused", reason: "negative" }],
  ])("after %s", async ([, mishap, expected]) => {
    const { phone } = await scene();
    phone.network.strike("/sync", mishap);
    await phone.add("expenses");
    await phone.wait(20_000);
    expect(phone.entries).toMatchObject([{ state: "queued", ...expected }]);
  });

  test("a returning connection skips the wait, and the foreground does not", async () => {
    const { phone } = await scene();
    phone.network.strike("/sync", errorAnswer(500), 1);
    await phone.add("expenses");
    await phone.settle();
    await phone.until(phone.workspace.sync());
    expect(phone.entries).toHaveLength(1);
    await phone.goOnline();
    expect(phone.entries).toEqual([]);
  });

  test("setting the clock back does not lengthen the wait", async () => {
    const { phone } = await scene();
    phone.network.strike("/sync", errorAnswer(500), 1);
    await phone.add("expenses");
    await phone.settle();
    phone.clock.jump(-30 * DAY_MS);
    await phone.wait(30_000);
    expect(phone.entries).toEqual([]);
  });
});

test("a Wi-Fi login page takes nothing from the outbox and replaces no cache", async () => {
  const { phone } = await scene();
  phone.network.strike("/", LOGIN_PAGE);
  await phone.startShift();
  await phone.add("expenses");
  await phone.choose("consent", { offersConsent: true });
  await phone.settle();
  const stored = new Map(phone.disk.values);
  await phone.goOnline();
  await phone.wait(HOUR_MS);
  expect(phone.disk.values).toEqual(stored);
  expect(phone.entries).toMatchObject(Array(3).fill({ state: "queued", attempts: 0 }));
  expect(phone.workspace.reads.contact.getState().answering).toBe(false);

  phone.network.mend();
  await phone.wait(30_000);
  expect(phone.entries).toEqual([]);
  expect(phone.workspace.reads.contact.getState().answering).toBe(true);
});

describe("order", () => {
  test("a failed entry holds up only what depends on it", async () => {
    const { phone } = await scene();
    phone.goOffline();
    const shiftId = await phone.startShift();
    await phone.endShift(12_100);
    await phone.startShift();
    const expenseId = await phone.add("expenses");
    await phone.edit("expenses", expenseId, { amountKwd: "3.000" });
    await phone.add("expenses", { note: "independent" });
    const struck = new RegExp(`"entityId":"(${shiftId}|${expenseId})","op":"create"`);
    phone.network.mishapFor = ({ body }) => (struck.test(`${body}`) ? errorAnswer(500) : undefined);
    await phone.goOnline();
    await phone.wait(DAY_MS);
    expect(phone.entries.map(({ attempts }) => attempts)).toEqual([10, 0, 0, 10, 0]);
    expect(await onServer("shifts")).toEqual([]);
    expect(await onServer("expenses")).toMatchObject([{ note: "independent" }]);
  });

  test("a setting changed many times stays a short queue, and a straggler cannot undo it", async () => {
    const { phone } = await scene();
    phone.network.strike("/driver", "late_request", 1);
    for (const language of ["ar", "hi", "bn", "ur"] as const) {
      await phone.choose("preferences", { language });
      await phone.settle();
    }
    await phone.launch();
    expect(phone.entries).toHaveLength(2);
    await phone.goOnline();
    await phone.network.deliverLate();
    await phone.goOnline();
    expect(phone.entries).toEqual([]);
    expect(phone.workspace.driver.language).toBe("ur");
  });
});
