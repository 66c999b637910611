import { DAY_MS, HOUR_MS, MINUTE_MS, toIso } from "@driver-shifts/domain/calendar";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import { RESOURCE_NAMES } from "@/services/reads/resources";
import { errorAnswer, type Mishap } from "./support/fake-network";
import { approve, offerJob, scene } from "./support/scene";
import type { Screens } from "./support/screens";

function everyRead({ workspace }: Screens) {
  return RESOURCE_NAMES.map((name) => workspace.reads.cached(name));
}

describe("cached reads", () => {
  test.for<Mishap>(["silence", "lost_request", errorAnswer(500), { status: 200, body: "[{}]" }])(
    "show at once, and stay, when the server gives %j",
    async (mishap) => {
      const { phone } = await scene();
      const known = everyRead(phone);
      const { lastSyncAt } = phone.workspace.reads.contact.getState();
      expect(known.filter((value) => value === undefined)).toHaveLength(1);
      phone.network.strike("/", mishap);
      await phone.wait(HOUR_MS);
      await phone.launch();
      expect(everyRead(phone)).toEqual(known);
      await phone.wait(MINUTE_MS);
      expect(everyRead(phone)).toEqual(known);
      expect(phone.workspace.reads.contact.getState().lastSyncAt).toBe(lastSyncAt);
    },
  );

  test("are renewed in the foreground only once they are a minute old", async () => {
    const { phone } = await scene();
    await phone.until(phone.workspace.sync());
    expect(phone.network.sent).toEqual([]);
    await phone.wait(MINUTE_MS);
    await phone.until(phone.workspace.sync());
    expect(phone.network.sent).toHaveLength(RESOURCE_NAMES.length - 1);
  });

  test.for([true, false])("are renewed after the clock is set back (now: %s)", async (now) => {
    const { phone } = await scene();
    const id = await phone.add("expenses");
    await phone.settle();
    await approve("expenses", id);
    phone.clock.jump(-DAY_MS);
    vi.setSystemTime(phone.clock.now());
    onTestFinished(() => void vi.useRealTimers());
    await phone.until(phone.workspace.sync({ now }));
    expect(phone.records("expenses")).toMatchObject([{ status: "approved" }]);
  });
});

describe("job offers", () => {
  async function offered(fields = {}) {
    const { phone } = await scene();
    await phone.choose("consent", { offersConsent: true });
    await phone.settle();
    await offerJob(fields);
    await phone.goOnline();
    expect(phone.records("offers")).toMatchObject([{ role: "Courier", status: "new" }]);
    return phone;
  }

  function expectNoTrace(phone: Screens) {
    expect(phone.records("offers")).toEqual([]);
    expect([...phone.disk.values].join()).not.toContain("Courier");
  }

  test("are never asked for without consent", async () => {
    const { phone } = await scene();
    await phone.launch();
    await phone.goOnline();
    await phone.choose("preferences", { theme: "dark" });
    await phone.until(phone.workspace.refresh(["driver", "offers"]));
    await phone.settle();
    expect(phone.network.sentTo("/job-offers")).toEqual([]);
  });

  test("are hidden and erased at once when consent goes off, offline too", async () => {
    const phone = await offered();
    phone.goOffline();
    phone.network.sent.length = 0;
    await phone.choose("consent", { offersConsent: false });
    expectNoTrace(phone);
    await phone.goOnline();
    expect(phone.workspace.reads.cached("driver")?.offersConsent).toBe(false);
    expect(phone.network.sentTo("/job-offers")).toEqual([]);
  });

  test("do not come back with a read that was under way", async () => {
    const phone = await offered();
    phone.network.strike("/job-offers", "slow_reply");
    await phone.goOnline();
    phone.network.strike("/", "silence");
    await phone.choose("consent", { offersConsent: false });
    phone.onRest = () => expectNoTrace(phone);
    phone.network.releaseReplies();
    await phone.settle();
  });

  test("are not asked for again if consent goes off while the token is renewed", async () => {
    const phone = await offered();
    const mishaps: Record<string, Mishap> = {
      "/job-offers": errorAnswer(401, "unauthorized"),
      "/auth/refresh": "slow_reply",
    };
    phone.network.mishapFor = ({ path }) => mishaps[path];
    await phone.goOnline();
    expect(phone.network.sentTo("/auth/refresh")).toHaveLength(1);
    await phone.choose("consent", { offersConsent: false });
    phone.network.sent.length = 0;
    phone.network.releaseReplies();
    await phone.settle();
    expect(phone.network.sentTo("/job-offers")).toEqual([]);
  });

  test("do not come back with the reply to an answer, which goes before the withdrawal", async () => {
    const phone = await offered();
    phone.goOffline();
    await phone.acceptOffer();
    await phone.choose("consent", { offersConsent: false });
    phone.network.strike("/driver", "silence");
    await phone.goOnline();
    expect(phone.entries).toMatchObject([{ entity: "consent" }]);
    expectNoTrace(phone);
  });

  test("stay off when an older reply about another setting arrives last", async () => {
    const phone = await offered();
    phone.network.strike("/driver", "slow_reply", 1);
    await phone.choose("preferences", { theme: "dark" });
    await phone.settle();
    await phone.choose("consent", { offersConsent: false });
    await phone.settle();
    const chosen = { offersConsent: false, theme: "dark" };
    phone.onRest = () => expect(phone.workspace.driver).toMatchObject(chosen);
    phone.network.releaseReplies();
    await phone.settle();
  });

  test("are turned off on the server although an answer before it was refused", async () => {
    const phone = await offered({ expiresAt: toIso(Date.now() + HOUR_MS) });
    phone.clock.jump(DAY_MS);
    await phone.acceptOffer();
    await phone.choose("consent", { offersConsent: false });
    await phone.settle();
    expect(phone.entries).toMatchObject([{ state: "refused", reason: "offer_expired" }]);
    expect(phone.workspace.reads.cached("driver")?.offersConsent).toBe(false);
  });
});

test("account deletion is asked for and cancelled through the outbox", async () => {
  const { phone } = await scene();
  phone.goOffline();
  await phone.choose("deletion", { deletionRequestedAt: phone.now });
  expect(phone.workspace.driver.deletionRequestedAt).not.toBeNull();
  await phone.goOnline();
  expect(phone.workspace.reads.cached("driver")?.deletionRequestedAt).toEqual(expect.any(String));
  await phone.choose("deletion", { deletionRequestedAt: null });
  await phone.settle();
  expect(phone.workspace.reads.cached("driver")?.deletionRequestedAt).toBeNull();
  const methods = phone.network.sentTo("/driver/deletion").map(({ method }) => method);
  expect(methods).toEqual(["POST", "DELETE"]);
});
