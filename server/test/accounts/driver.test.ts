import { DAY_MS } from "@driver-shifts/domain/calendar";
import { expect, test } from "vitest";
import { testServer } from "../support/test-server";

const server = testServer();
const keyed = (key: string) => ({ "idempotency-key": key });

test("preferences change only the language and the theme", async () => {
  const driver = await server.addDriver();
  const changes = { language: "bn", fullName: "Somebody Else", phone: "+96599999999" };
  const expected = { ...driver.session.driver, language: "bn" };
  expect(await driver.ok("PATCH", "/driver", changes)).toEqual(expected);
  expect(await driver.ok("PATCH", "/driver", {})).toEqual(expected);
});

test("a late repeat does not turn consent back on", async () => {
  const driver = await server.addDriver();
  const consent = async (offersConsent: boolean, key: string) =>
    (await driver.call("PUT", "/driver/consent", { offersConsent }, keyed(key))).body.offersConsent;
  expect(await consent(true, "first")).toBe(true);
  expect(await consent(false, "second")).toBe(false);
  expect(await consent(true, "first")).toBe(false);
});

test("a late repeat does not bring back a cancelled deletion", async () => {
  const driver = await server.addDriver();
  const headers = { ...keyed("first"), "content-type": "application/json" };
  const request = async () => (await driver.post("/driver/deletion", undefined, headers)).body;
  expect((await request()).deletionRequestedAt).toEqual(expect.any(String));
  await driver.ok("DELETE", "/driver/deletion");
  expect((await request()).deletionRequestedAt).toBeNull();
});

test("asking again does not restart the 14 days, after which deletion is final", async () => {
  const driver = await server.addDriver();
  const afterDays = async (days: number) => {
    server.clock.offsetMs = days * DAY_MS;
    return server.client((await driver.ok("POST", "/auth/refresh", driver.session)).accessToken);
  };
  const requested = await driver.ok("POST", "/driver/deletion");
  expect(await (await afterDays(13)).ok("POST", "/driver/deletion")).toEqual(requested);
  const tooLate = await (await afterDays(14)).call("DELETE", "/driver/deletion");
  expect(tooLate).toMatchObject({ status: 422, body: { code: "deletion_final" } });
});
