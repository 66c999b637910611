import { addDays, DAY_MS, kuwaitDay } from "@driver-shifts/domain/calendar";
import { describe, expect, test } from "vitest";
import { overlayBalance } from "@/services/reads/overlay";
import { Killed } from "./support/fake-device";
import { approve, onServer, phoneOf, scene, server } from "./support/scene";
import type { Screens } from "./support/screens";

function pendingAmounts({ workspace: { reads }, entries }: Screens) {
  const balance = overlayBalance(reads.cached("balance")!, entries, reads.cached("expenses"));
  return balance.pendingExpenses.map(({ amountKwd }) => amountKwd);
}

describe("editing an expense", () => {
  test("that is not yet sent", async () => {
    const { phone } = await scene();
    phone.goOffline();
    const id = await phone.add("expenses");
    await phone.edit("expenses", id, { amountKwd: "2.500" });
    await phone.withdraw("expenses", await phone.add("expenses"));
    expect(phone.records("expenses")).toMatchObject([{ id, amountKwd: "2.500" }]);
    expect(pendingAmounts(phone)).toEqual(["2.500"]);
    await phone.goOnline();
    expect(await onServer("expenses")).toMatchObject([{ id, amountKwd: "2.500" }]);
    expect(pendingAmounts(phone)).toEqual(["2.500"]);
  });

  test("that is being sent", async () => {
    const { phone } = await scene();
    phone.network.strike("/sync", "slow_reply", 1);
    const id = await phone.add("expenses");
    await phone.settle();
    await phone.edit("expenses", id, { amountKwd: "2.500" });
    phone.onRest = () => expect(pendingAmounts(phone)).toEqual(["2.500"]);
    phone.network.releaseReplies();
    await phone.settle();
    expect(await onServer("expenses")).toMatchObject([{ id, amountKwd: "2.500" }]);
  });

  test.for(["edit", "withdraw"] as const)(
    "that was approved meanwhile: the company wins, and the driver is told (%s)",
    async (action) => {
      const { phone } = await scene();
      const id = await phone.add("expenses");
      await phone.settle();
      phone.goOffline();
      await approve("expenses", id);
      await phone[action]("expenses", id, { amountKwd: "2.500" });
      phone.network.strike("/custody", "lost_request");
      await phone.goOnline();
      const approved = [{ amountKwd: "2.000", status: "approved" }];
      expect(phone.entries).toMatchObject([{ state: "refused", reason: "already_decided" }]);
      expect(phone.records("expenses")).toMatchObject(approved);
      expect(pendingAmounts(phone)).toEqual([]);
      expect(await onServer("expenses")).toMatchObject(approved);
    },
  );

  test("that another phone deleted: it is gone once the edit is discarded", async () => {
    const { phone, driver } = await scene();
    const id = await phone.add("expenses");
    await phone.settle();
    const other = await phoneOf(driver);
    await other.withdraw("expenses", id);
    await other.settle();
    await phone.edit("expenses", id, { amountKwd: "2.500" });
    await phone.settle();
    expect(phone.entries).toMatchObject([{ state: "refused", reason: "changed_elsewhere" }]);
    await phone.discard(phone.entries[0]!);
    expect(phone.records("expenses")).toEqual([]);
  });
});

test("an expense approved before its reply came is not also counted as pending", async () => {
  const { phone } = await scene();
  phone.network.strike("/sync", "lost_reply");
  const id = await phone.add("expenses");
  await phone.settle();
  await approve("expenses", id);
  await phone.goOnline();
  expect(phone.workspace.reads.cached("balance")?.approvedExpensesKwd).toBe("2.000");
  expect(pendingAmounts(phone)).toEqual([]);
});

test("an approval is not undone by a slow reply from before it", async () => {
  const { phone } = await scene();
  phone.network.strike("/sync", "slow_reply");
  const id = await phone.add("expenses");
  await phone.settle();
  await approve("expenses", id);
  await phone.goOnline();
  phone.network.strike("/", "lost_request");
  phone.network.releaseReplies();
  await phone.settle();
  expect(phone.entries).toEqual([]);
  expect(phone.records("expenses")).toMatchObject([{ status: "approved" }]);
  expect(pendingAmounts(phone)).toEqual([]);
});

test("a leave request made offline is not refused for arriving after its first day", async () => {
  const { phone } = await scene();
  phone.goOffline();
  const fromDate = kuwaitDay(phone.now);
  const leave = { type: "leave", amountKwd: null, fromDate, toDate: addDays(fromDate, 2) } as const;
  await phone.add("requests", leave);
  await phone.wait(5 * DAY_MS);
  await server.call("PUT", "/stand-in/clock", { offsetMs: 5 * DAY_MS });
  await phone.goOnline();
  expect(await onServer("requests")).toMatchObject([{ ...leave, status: "pending" }]);
});

describe("a refused entry", () => {
  /** An expense whose receipt is no picture, with an edit waiting behind it. */
  async function refusedExpense() {
    const { phone } = await scene();
    phone.goOffline();
    const receiptPhotoId = await phone.takePhoto(Buffer.from("no picture"));
    const id = await phone.add("expenses", { receiptPhotoId });
    await phone.edit("expenses", id, { note: "edited" });
    await phone.goOnline();
    return { phone, id };
  }

  test("stays, with its reason, and is not sent again", async () => {
    const { phone } = await refusedExpense();
    await phone.launch();
    await phone.goOnline();
    await phone.wait(DAY_MS);
    expect(phone.entries).toMatchObject([
      { state: "refused", reason: "photo_not_an_image" },
      { state: "queued", attempts: 0 },
    ]);
    expect(phone.network.sentTo("/media")).toHaveLength(1);
  });

  test("is corrected by saving the record again", async () => {
    const { phone, id } = await refusedExpense();
    phone.goOffline();
    const receiptPhotoId = await phone.takePhoto();
    await phone.edit("expenses", id, { receiptPhotoId });
    await phone.launch();
    expect(phone.entries).toMatchObject([{ op: "create", state: "queued" }]);
    await phone.goOnline();
    expect(await onServer("expenses")).toMatchObject([{ id, receiptPhotoId, note: "edited" }]);
    expect([...phone.disk.values.keys()].join()).not.toContain("/outbox/");
  });

  test.for([0, 1, 2, 3])("is never sent after a discard cut short (%i)", async (moment) => {
    const { phone } = await refusedExpense();
    phone.killIn = moment;
    await expect(phone.discard(phone.entries[0]!)).rejects.toThrow(Killed);
    await phone.launch();
    await phone.goOnline();
    const left = [["refused", "queued"], ["refused"], ["refused"], []];
    expect(phone.entries.map(({ state }) => state)).toEqual(left[moment]);
    expect(phone.network.sentTo("/sync")).toEqual([]);
  });

  test("keeps its place before later shifts when it is corrected", async () => {
    const { phone } = await scene();
    phone.goOffline();
    const id = await phone.startShift();
    await phone.endShift(12_100, await phone.takePhoto(Buffer.from("no picture")));
    await phone.startShift();
    await phone.goOnline();
    expect(await onServer("shifts")).toMatchObject([{ id, status: "active" }]);
    await phone.endShift(12_100, await phone.takePhoto(), id);
    expect(phone.entries).toMatchObject([{ entityId: id }, { op: "create" }]);
    await phone.settle();
    expect(await onServer("shifts")).toMatchObject([
      { status: "active" },
      { endOdometerKm: 12_100 },
    ]);
  });
});
