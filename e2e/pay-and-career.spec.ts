import { addDays, kuwaitDay } from "@driver-shifts/domain/calendar";
import { readFile } from "node:fs/promises";
import { expect, test } from "./support/fixtures";

const today = kuwaitDay(Date.now());

test("an error reply is never saved as a payslip", async ({ phone, hire, server, page }) => {
  const { driverId } = await hire();
  await server.admin("PUT", "/payslips", { driverId, month: "2026-10", netKwd: "325.750" });
  await phone.tab("Pay and documents");
  await page.route(
    "**/files/*",
    (route) => route.fulfill({ contentType: "text/html", body: "<h1>Wi-Fi login</h1>" }),
    { times: 1 },
  );
  await phone.tap(/^October 2026/);
  await phone.sees("No connection. Check your signal and try again.");
  await server.passMinutes(20);
  const [download] = await Promise.all([page.waitForEvent("download"), phone.tap(/^October 2026/)]);
  expect(await readFile(await download.path(), "latin1")).toMatch(/^%PDF-/);
});

test("an expired residency is among Home's alerts, and blocked notifications are shown", async ({
  phone,
  hire,
  context,
}) => {
  await context.clearPermissions();
  await context.grantPermissions([]);
  await hire({ residencyExpiry: addDays(today, -3), licenceExpiry: null });
  await phone.sees("Alerts", "Residency", "Expired 3 days ago");
  await phone.tab("Pay and documents");
  await phone.sees("Your company has not entered the date", /^Notifications are blocked/);
});

test("requests of each type are checked, sent, edited and cancelled", async ({
  phone,
  hire,
  server,
  page,
}) => {
  const submit = async (reason) => {
    await phone.field("Reason").fill(reason);
    await phone.tap("Save");
  };
  await hire();
  await phone.tab("Pay and documents");
  await phone.tap(/^Requests/);
  await phone.sees("No requests yet");

  await phone.tap("New request");
  await phone.field("Amount").fill("40");
  await submit("School fees");
  await phone.tap("Edit");
  await phone.field("Amount").fill("45.5");
  await phone.tap("Save");
  await phone.tap("Cancel request");
  await phone.confirm("Cancel request");
  await phone.sees("KWD 45.500", "Cancelled");

  await phone.tap("New request");
  await phone.choose("Leave");
  await page.getByLabel("First day").fill(addDays(today, -1));
  await page.getByLabel("Last day").fill(addDays(today, -2));
  await submit("Family visit");
  await phone.sees("Leave cannot start in the past", "The last day cannot be before the first");
  await page.getByLabel("First day").fill(today);
  await page.getByLabel("Last day").fill(today);
  await phone.tap("Save");

  await phone.tap("New request");
  await phone.choose("Permission");
  await page.getByLabel("Date").fill(addDays(today, 2));
  await page.getByLabel("From").fill("11:00");
  await page.getByLabel("To", { exact: true }).fill("09:00");
  await submit("Clinic");
  await phone.sees("The end must be after the start");
  await page.getByLabel("To", { exact: true }).fill("13:30");
  await phone.tap("Save");

  await expect
    .poll(() => server.admin("GET", "/requests"))
    .toMatchObject([
      {
        type: "permission",
        fromDate: addDays(today, 2),
        fromTime: "11:00",
        toTime: "13:30",
        status: "pending",
      },
      { type: "leave", fromDate: today, toDate: today, reason: "Family visit" },
      { type: "advance", amountKwd: "45.500", status: "cancelled" },
    ]);
});

test("ratings and certificates have their empty states, and then show what the company issued", async ({
  phone,
  hire,
  server,
  page,
}) => {
  const { driverId } = await hire();
  await phone.tab("Profile");
  await phone.tap("My ratings");
  await phone.sees("No ratings yet");
  await server.admin("PUT", "/ratings", {
    driverId,
    month: "2026-11",
    score: 4,
    comment: "<i>On time</i>",
  });
  await phone.tap("Refresh");
  await phone.sees("November 2026", "4 of 5", "<i>On time</i>");

  await phone.tap("Back");
  await phone.tap("My certificates");
  await phone.sees("No certificates yet");
  const { verificationCode } = await server.admin("POST", "/certificates", {
    driverId,
    role: "Courier",
    fromDate: "2025-01-01",
    toDate: "2026-06-30",
  });
  await phone.tap("Refresh");
  await phone.sees("Courier", "1 January 2025 – 30 June 2026", verificationCode);
  const [download] = await Promise.all([page.waitForEvent("download"), phone.tap("Share as PDF")]);
  expect(await readFile(await download.path(), "latin1")).toMatch(/^%PDF-/);
});

test("offers can be accepted, declined or run out, and turning consent off hides them offline", async ({
  phone,
  hire,
  server,
  page,
}) => {
  await page.clock.install();
  await hire();
  await phone.tab("Profile");
  await phone.tap("Job offers");
  const consent = page.getByRole("switch", { name: "Receive job offers" });
  await Promise.all([page.waitForResponse(/driver\/consent/), consent.click()]);
  await phone.sees("No offers yet");

  const { adminKey } = await server.call("POST", "/stand-in/companies", {
    companyName: "Desert Cargo",
  });
  const expiresAt = new Date(Date.now() + 3_600_000).toISOString();
  for (const role of ["Rider", "Van driver", "Truck driver"])
    await server.call("POST", "/admin/offers", { role, salaryKwd: "350.000", expiresAt }, adminKey);
  await phone.tap("Refresh");
  await phone.tap("Accept");
  await phone.sees("Desert Cargo will get your name and phone number.");
  await phone.confirm("Accept");
  await phone.sees("Accepted");
  await phone.tap("Decline");
  await phone.confirm("Decline");
  await phone.sees("Declined");
  await expect(phone.text("Not sent yet")).toHaveCount(0);
  await page.clock.setSystemTime(expiresAt);
  await phone.sees("Expired");

  await phone.setOffline(true);
  await consent.click();
  await phone.sees("Job offers are off");
  await expect
    .poll(() => page.evaluate("JSON.stringify(localStorage)"))
    .not.toContain("Desert Cargo");
  const [told] = await Promise.all([
    page.waitForResponse(/driver\/consent/),
    phone.setOffline(false),
  ]);
  expect(await told.json()).toMatchObject({ offersConsent: false });
});

test("account deletion asks first, shows as pending, and can be cancelled", async ({
  phone,
  hire,
  page,
}) => {
  await hire();
  await phone.tab("Profile");
  await phone.tap("Request account deletion");
  await phone.confirm("Delete my account");
  await phone.tab("Home");
  await phone.sees("Account deletion is pending", "Everything is sent");
  await page.reload();
  const [told] = await Promise.all([
    page.waitForResponse(/driver\/deletion/),
    phone.tap("Cancel deletion"),
  ]);
  expect(await told.json()).toMatchObject({ deletionRequestedAt: null });
  await expect(phone.text("Account deletion is pending")).toHaveCount(0);
});
