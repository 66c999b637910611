import { addDays, DAY_MS, kuwaitDay, MINUTE_MS } from "@driver-shifts/domain/calendar";
import { beforeEach, describe, expect, jest, test } from "@jest/globals";
import { Platform } from "react-native";
import { TRANSLATIONS } from "@/i18n/translations";
import { disk } from "./fakes/disk";
import { changeNetwork } from "./fakes/network";
import { notifications } from "./fakes/notifications";
import { shareSheet } from "./fakes/share-sheet";
import { returnToApp } from "./fakes/system";
import { activate, endApp, openApp, sees, signOut, tap } from "./support/app";
import { eventually } from "./support/eventually";
import { server } from "./support/server";

describe("expiry reminders", () => {
  const today = kuwaitDay(Date.now());
  const fortnightLeft = { licenceExpiry: addDays(today, 14), residencyExpiry: null };
  const nineToday = Date.parse(`${today}T09:00:00+03:00`);
  const scheduled = () =>
    [...notifications.scheduled.values()].sort((a, b) => a.timestamp - b.timestamp);
  const scheduledCount = (count: number) =>
    eventually(() => expect(scheduled()).toHaveLength(count));
  const startsWith = (...reminders: [inDays: number, body: string][]) =>
    eventually(() => {
      const all = scheduled().map(({ timestamp, body }) => [
        (timestamp - nineToday) / DAY_MS,
        body,
      ]);
      expect(all.slice(0, reminders.length)).toEqual(reminders);
    });
  beforeEach(() => void jest.setSystemTime(nineToday - 60 * MINUTE_MS));

  test("acceptance 9: a licence expiring in 14 days is scheduled, and shown", async () => {
    await activate(fortnightLeft);
    await startsWith([0, "14 days remaining"], [13, "1 day remaining"]);
    expect(scheduled()[0]).toMatchObject({
      title: "Driving licence",
      [Platform.OS]: Platform.select({
        android: { channelId: "documents", smallIcon: "notification_icon" },
        ios: { sound: "default" },
      }),
    });
    await tap("Pay and documents", "tab");
    await sees("Documents", "14 days remaining");
  });

  test("they come at 30, 14 and 1 days and then daily, and two documents need fewer than 50", async () => {
    await activate({ licenceExpiry: addDays(today, 40), residencyExpiry: addDays(today, 400) });
    await startsWith(
      [10, "30 days remaining"],
      [26, "14 days remaining"],
      [39, "1 day remaining"],
      [40, "Expires today"],
      [41, "Expired 1 day ago"],
      [42, "Expired 2 days ago"],
    );
    await scheduledCount(48);
  });

  test("a new date or language replaces them, and signing out clears them", async () => {
    const { driverId } = await activate(fortnightLeft);
    await scheduledCount(24);
    await server.admin("PATCH", `/drivers/${driverId}`, { licenceExpiry: addDays(today, 365) });
    await tap("Pay and documents", "tab");
    await tap("Refresh");
    await startsWith([335, "30 days remaining"]);

    await tap("Profile", "tab");
    await tap("العربية", "radio");
    await eventually(() =>
      expect(scheduled().map(({ title }) => title)).toEqual(
        Array(24).fill(TRANSLATIONS.ar().documents.licence),
      ),
    );

    await tap("English", "radio");
    await signOut();
    await scheduledCount(0);
  });

  test("one that has come is not repeated at the next launch, nor is the permission asked again", async () => {
    await activate(fortnightLeft);
    await scheduledCount(24);
    await endApp();
    jest.setSystemTime(nineToday + MINUTE_MS);
    notifications.scheduled.clear();
    await openApp();
    await scheduledCount(23);
    await startsWith([13, "1 day remaining"]);
    expect(notifications.prompts).toBe(1);
  });

  test("a denied permission is shown, and allowing it in the phone's settings schedules them", async () => {
    notifications.answer = "denied";
    await activate(fortnightLeft);
    await tap("Pay and documents", "tab");
    await sees(/^Notifications are blocked/);
    expect(scheduled()).toEqual([]);

    notifications.permission = "allowed";
    returnToApp();
    await scheduledCount(24);
  });
});

const pdfNamed = (name: string) => ({
  name,
  content: expect.stringMatching(/^%PDF-/),
  mimeType: "application/pdf",
  UTI: "com.adobe.pdf",
});
const sharedAre = (...files: object[]) =>
  eventually(() => expect(shareSheet.shared).toEqual(files));

test("acceptance 10: a payslip downloads and opens the share sheet, and again offline", async () => {
  const { driverId } = await activate();
  await server.admin("PUT", "/payslips", { driverId, month: "2026-10", netKwd: "325.750" });
  await tap("Pay and documents", "tab");
  await tap("Refresh");
  await tap(/October 2026/);
  const payslip = pdfNamed("payslip-2026-10.pdf");
  await sharedAre(payslip);

  changeNetwork({ connected: false });
  disk.purgeCache();
  await tap(/October 2026/);
  await sharedAre(payslip, payslip);
});

test("a certificate is printed on the phone and shared, with no signal", async () => {
  const { driverId } = await activate();
  const { verificationCode } = await server.admin("POST", "/certificates", {
    driverId,
    role: "Courier",
    fromDate: "2024-01-01",
    toDate: "2025-12-31",
  });
  await tap("Profile", "tab");
  await tap("My certificates");
  await tap("Refresh");
  await sees(verificationCode);
  changeNetwork({ connected: false });
  await tap("Share as PDF");

  await sharedAre(pdfNamed(`certificate-${verificationCode}.pdf`));
  expect(shareSheet.printed).toEqual([
    { html: expect.stringContaining(verificationCode), width: 595, height: 842, textZoom: 100 },
  ]);
});
