import { MINUTE_MS } from "@driver-shifts/domain/calendar";
import { LANGUAGES } from "@driver-shifts/domain/wire/driver";
import { describe, expect, test, vi } from "vitest";
import { expense, hoursAgo, store } from "../support/records";
import { adminServer, certificateFor, openOffice } from "./office";

const server = adminServer();
const RAVI = { fullName: "Ravi Kumar", phone: "٦٠٠٠ ١٢٣٥" };
const NEW_PHONE = "+96599001236";

describe("inviting", () => {
  test("the code activates the driver, and a new one replaces it", async () => {
    const office = await openOffice(server);
    const first = await office.ok("POST", "/drivers", { ...RAVI, licenceExpiry: "2029-03-15" });
    expect(first).toMatchObject({ phone: "+96560001235", status: "invited", sms: "not_asked" });
    expect(server.sms.lastTexts.size).toBe(0);
    expect((await office.post("/drivers", RAVI)).body.code).toBe("already_exists");

    const second = await office.ok("POST", `/drivers/${first.id}/invitation`);
    await expect(server.activate(first)).rejects.toThrow("invitation_invalid");
    const { session } = await server.activate(second);
    expect(session.driver).toMatchObject({ id: first.id, licenceExpiry: "2029-03-15" });
    expect(await office.list("/drivers?status=active&phone=60001235")).toHaveLength(1);
  });

  test("the SMS is in the driver's language, and fits one message", async () => {
    const office = await openOffice(server);
    const texts = new Set();
    for (const [index, language] of LANGUAGES.entries()) {
      const wanted = { ...RAVI, phone: `5000123${index}`, language, sendSms: true };
      const { phone, code } = await office.ok("POST", "/drivers", wanted);
      const text = server.sms.lastTexts.get(phone)!;
      expect(text).toContain(code);
      expect(text.length).toBeLessThanOrEqual(language === "en" ? 160 : 70);
      texts.add(text.replace(code, ""));
    }
    expect(texts.size).toBe(LANGUAGES.length);
  });

  test("the code still works when its SMS fails, and one number cannot be flooded", async () => {
    const office = await openOffice(server);
    vi.spyOn(server.sms, "send").mockRejectedValueOnce(new Error("The gateway is down"));
    const invited = await office.ok("POST", "/drivers", { ...RAVI, sendSms: true });
    const outcomes = [invited.sms];
    while (outcomes.length < 6) {
      const path = `/drivers/${invited.id}/invitation/sms`;
      outcomes.push((await office.ok("POST", path, { code: invited.code })).sms);
    }
    expect(outcomes).toEqual(["failed", "sent", "sent", "sent", "sent", "rate_limited"]);
    expect((await server.activate(invited)).id).toBe(invited.id);
  });
});

describe("changing a phone number", () => {
  test("a driver who lost their SIM carries on with the new one, and the old one is shut out", async () => {
    const office = await openOffice(server);
    const before = await office.addDriver();
    await store(before, "custodyItem", expense());
    await office.ok("POST", "/certificates", certificateFor(before));

    const changed = await office.ok("PATCH", `/drivers/${before.id}`, { phone: NEW_PHONE });
    const nobody = server.client();
    expect((await before.get("/driver")).status).toBe(401);
    expect((await nobody.post("/auth/refresh", before.session)).status).toBe(401);
    server.clock.offsetMs = MINUTE_MS;
    await nobody.post("/auth/otp/request", { phone: before.phone });
    const check = { phone: before.phone, otp: server.sms.lastOtp(before.phone) };
    expect((await nobody.post("/auth/otp/verify", check)).body.accessToken).toBeUndefined();

    const after = await server.activate(changed);
    expect(after.id).toBe(before.id);
    expect(await after.ok("GET", "/custody")).toHaveLength(1);
    expect(await after.ok("GET", "/certificates")).toHaveLength(1);
  });

  test("a company that gives its own number gets none of the person's career", async () => {
    const [former, present] = [await openOffice(server), await openOffice(server)];
    const atFormer = await former.addDriver();
    await former.ok("POST", "/certificates", certificateFor(atFormer));
    await atFormer.ok("PUT", "/driver/consent", { offersConsent: true });
    server.clock.offsetMs = MINUTE_MS;
    const atPresent = await present.addDriver({ phone: atFormer.phone });
    expect(await atPresent.ok("GET", "/certificates")).toHaveLength(1);
    expect(await present.list("/certificates")).toEqual([]);

    const changed = await present.ok("PATCH", `/drivers/${atPresent.id}`, { phone: NEW_PHONE });
    const impostor = await server.activate(changed);
    expect(impostor.session.driver.offersConsent).toBe(false);
    expect(await impostor.ok("GET", "/certificates")).toEqual([]);
    expect(await atFormer.ok("GET", "/certificates")).toHaveLength(1);
  });

  test("a stranger's number leaves the stranger as they were, and a colleague's is refused", async () => {
    const office = await openOffice(server);
    const [driver, colleague] = [await office.addDriver(), await office.addDriver()];
    const stranger = await server.addDriver();
    const change = (phone: string) => office.call("PATCH", `/drivers/${driver.id}`, { phone });
    expect((await change(colleague.phone)).body.code).toBe("already_exists");
    expect((await change(driver.phone)).body).not.toHaveProperty("code");
    expect((await driver.get("/driver")).status).toBe(200);

    expect((await change(stranger.phone)).body.status).toBe("invited");
    expect(await stranger.ok("GET", "/driver")).toEqual(stranger.session.driver);
  });
});

test("a driver whose phone is lost can be signed out at once", async () => {
  const office = await openOffice(server);
  const driver = await office.addDriver();
  expect((await office.ok("POST", `/drivers/${driver.id}/sign-out`)).status).toBe("active");
  expect((await driver.get("/driver")).status).toBe(401);
});

test("dates and the vehicle can be set and cleared, one at a time", async () => {
  const office = await openOffice(server);
  const driver = await office.addDriver({ residencyExpiry: "2028-01-01" });
  const van = { plate: "٤٥ / ٦٧٨٩٠", type: "van", currentOdometerKm: 5 };
  const { id: vehicleId } = await office.ok("POST", "/vehicles", van);
  expect((await office.post("/vehicles", { ...van, plate: "45-67890" })).status).toBe(409);

  await office.ok("PATCH", `/drivers/${driver.id}`, { licenceExpiry: "2029-01-01", vehicleId });
  expect(await driver.ok("GET", "/vehicle")).toMatchObject({ plate: "45-67890" });
  expect(
    await office.ok("PATCH", `/drivers/${driver.id}`, { residencyExpiry: null }),
  ).toMatchObject({
    residencyExpiry: null,
    licenceExpiry: "2029-01-01",
    vehicleId,
  });
});

test("after an employment ends, what was made before still arrives, and nothing later", async () => {
  const office = await openOffice(server);
  const driver = await office.addDriver();
  const ended = await office.ok("POST", `/drivers/${driver.id}/end`);
  expect(ended).toMatchObject({ status: "ended", vehicleId: null });
  expect(await office.ok("POST", `/drivers/${driver.id}/end`)).toEqual(ended);

  await store(driver, "custodyItem", expense({ createdAt: hoursAgo(2) }));
  const late = await driver.sync("custodyItem", "create", expense({ createdAt: hoursAgo(-1) }));
  expect(late.body.code).toBe("employment_ended");
  expect(await office.list("/custody")).toHaveLength(1);
  expect((await office.call("PATCH", `/drivers/${driver.id}`, { phone: NEW_PHONE })).status).toBe(
    409,
  );
});
