import { HOUR_MS, MINUTE_MS } from "@driver-shifts/domain/calendar";
import { describe, expect, test } from "vitest";
import { requestCode } from "@/services/api/sign-in";
import { Killed } from "./support/fake-device";
import { errorAnswer, LOGIN_PAGE, type Mishap } from "./support/fake-network";
import { onServer, scene, server } from "./support/scene";

async function threeQueuedOnExpiredToken() {
  const { phone, driver } = await scene();
  phone.goOffline();
  for (let count = 0; count < 3; count += 1) await phone.add("expenses");
  await phone.settle();
  await server.call("PUT", "/stand-in/clock", { offsetMs: 16 * MINUTE_MS });
  return { phone, driver };
}

describe("an expired access token", () => {
  test("is refreshed once, however many requests meet it", async () => {
    const { phone } = await threeQueuedOnExpiredToken();
    await phone.goOnline();
    await phone.launch();
    await phone.settle();
    expect(phone.network.sentTo("/auth/refresh")).toHaveLength(1);
    expect(await onServer("expenses")).toHaveLength(3);
  });

  test.for<[string, Mishap]>([
    ["is lost", "lost_reply"],
    ["is a 500", errorAnswer(500)],
    ["is a login page", LOGIN_PAGE],
    ["is a proxy's 401", { ...LOGIN_PAGE, status: 401 }],
  ])("costs neither the session nor an attempt if the refresh's reply %s", async ([, mishap]) => {
    const { phone } = await threeQueuedOnExpiredToken();
    phone.network.strike("/auth/refresh", mishap);
    await phone.goOnline();
    await phone.wait(2 * MINUTE_MS);
    expect(phone.entries.map(({ attempts }) => attempts)).toEqual([0, 0, 0]);
    phone.network.mend();
    await phone.wait(30_000);
    expect(phone.entries).toEqual([]);
    expect(await onServer("expenses")).toHaveLength(3);
  });

  test("is refreshed again if the app died before it stored the new one", async () => {
    const { phone } = await threeQueuedOnExpiredToken();
    phone.network.online = true;
    phone.killIn = 0;
    await expect(phone.until(phone.workspace.engine.run())).rejects.toThrow(Killed);
    await phone.launch();
    await phone.settle();
    expect(phone.network.sentTo("/auth/refresh")).toHaveLength(2);
    expect(phone.entries).toEqual([]);
  });
});

test("a session that ends leaves the queue untouched, to resume after signing in", async () => {
  const { phone, driver } = await threeQueuedOnExpiredToken();
  const stored = new Map(phone.disk.values);
  await server.call("POST", "/stand-in/sessions/end");
  await phone.goOnline();
  await phone.wait(HOUR_MS);
  expect(phone.session.state.getState()).toMatchObject({ workspace: null, endedFor: driver.phone });
  expect(phone.disk.secret).toBeNull();
  expect(phone.disk.values).toEqual(stored);

  await phone.signIn(driver);
  await phone.settle();
  expect(await onServer("expenses")).toHaveLength(3);
});

test("a second driver on the phone sees and sends nothing of the first's", async () => {
  const { phone, driver, colleague } = await scene();
  await phone.add("supplies");
  await phone.settle();
  phone.goOffline();
  const id = await phone.startShift();
  await phone.draft("expenses", "new", { note: "half typed" });
  await phone.signOut();

  await phone.signIn(colleague);
  expect([phone.entries, phone.list("shifts"), phone.list("supplies")]).toEqual([[], [], []]);
  expect(phone.workspace.unspentDraft("expenses", "new")).toBeUndefined();
  await phone.goOnline();
  expect(await onServer("shifts")).toEqual([]);
  await phone.signOut();

  await phone.signIn(driver);
  await phone.settle();
  expect(await onServer("shifts")).toMatchObject([{ id, driverId: driver.driverId }]);
  expect(phone.workspace.unspentDraft("expenses", "new")?.values).toEqual({ note: "half typed" });
});

describe("signing out", () => {
  test("ends the session on the server, whose tokens were only ever in the vault", async () => {
    const { phone } = await scene();
    const { accessToken, refreshToken } = JSON.parse(phone.disk.secret!).value;
    for (const token of [accessToken, refreshToken])
      expect([...phone.disk.values].join()).not.toContain(token);
    await phone.signOut();
    await phone.settle();
    await expect(server.call("POST", "/auth/refresh", { refreshToken })).rejects.toThrow("401");
    await phone.launch();
    expect(phone.session.state.getState()).toMatchObject({ workspace: null, wasUsed: true });
  });

  test("is not undone by a refresh that ends at the same moment", async () => {
    const { phone } = await threeQueuedOnExpiredToken();
    phone.network.strike("/auth/refresh", "slow_reply");
    await phone.goOnline();
    void phone.session.signOut();
    phone.network.releaseReplies();
    for (const arrive of phone.network.inbound) arrive();
    await phone.settle();
    expect(phone.disk.secret).toBeNull();
  });

  test("at any moment of a send leaves the shift in sight at the next sign-in", async () => {
    for (let events = 0; events < 12; events += 1) {
      const { phone, driver } = await scene();
      await phone.startShift(12_010);
      await phone.happen(events);
      await phone.signOut();
      await phone.settle();
      phone.goOffline();
      await phone.signIn(driver);
      expect([phone.day.name, phone.floorKm]).toEqual(["active", 12_010]);
    }
  });
});

test.for<[Mishap | undefined, string]>([
  [undefined, "invitation_invalid"],
  ["lost_request", "no_connection"],
  [LOGIN_PAGE, "no_connection"],
  [{ status: 502, body: "Bad gateway" }, "server_error"],
])("activation that meets %j fails as %s", async ([mishap, code]) => {
  const { phone, colleague } = await scene();
  phone.network.mishapFor = () => mishap;
  const asking = requestCode(phone.boot(), { code: "WRONG123", phone: colleague.phone });
  await expect(phone.until(asking)).rejects.toMatchObject({ code });
});
