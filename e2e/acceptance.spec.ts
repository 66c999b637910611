import { addDays, kuwaitDay } from "@driver-shifts/domain/calendar";
import { readFile } from "node:fs/promises";
import { OUTSIDE } from "../test/support/stand-in";
import { expect, test } from "./support/fixtures";

const CANVAS = { light: "rgb(255, 255, 255)", dark: "rgb(0, 0, 0)" };
const shiftsOn = (server) => expect.poll(() => server.admin("GET", "/shifts"));

for (const colorScheme of ["light", "dark"] as const) {
  test.describe(() => {
    test.use({ colorScheme });

    test(`acceptance 1: an invitation activates the app (${colorScheme})`, async ({
      phone,
      server,
      page,
    }) => {
      const [invitation] = (await server.reset()).invitations;
      await phone.open();
      await phone.signIn(invitation);
      await phone.sees("Not started");
      await expect(page.getByRole("main")).toHaveCSS("background-color", CANVAS[colorScheme]);
    });

    test(`acceptance 2: a shift starts inside a zone (${colorScheme})`, async ({
      phone,
      server,
      hire,
    }) => {
      await hire();
      await phone.startShift("12000", "5.250");
      await phone.sees(/^Active since \d\d:\d\d$/, "Inside Shuwaikh depot");
      await expect(phone.button("Start shift")).toHaveCount(0);
      await shiftsOn(server).toMatchObject([
        {
          status: "active",
          startInZone: true,
          startOdometerKm: 12000,
          startCashKwd: "5.250",
          flags: [],
        },
      ]);
    });

    test(`acceptance 3: a start below the vehicle's reading is blocked (${colorScheme})`, async ({
      phone,
      server,
      hire,
    }) => {
      await hire();
      await phone.fillStart("11900");
      await phone.tap("Start shift");
      await phone.sees("The odometer cannot be below the last reading");
      await expect(phone.field("Cash on hand")).toHaveValue("5.250");
      await phone.tap("Back");
      await phone.sees("Not started", "Everything is sent");
      await shiftsOn(server).toEqual([]);
    });

    test(`acceptance 4: a start outside every zone is saved with a warning (${colorScheme})`, async ({
      phone,
      server,
      hire,
      context,
    }) => {
      await hire();
      await context.setGeolocation(OUTSIDE);
      await phone.startShift();
      await phone.sees("Outside company area — this will be flagged");
      await shiftsOn(server).toMatchObject([
        { startInZone: false, startLat: OUTSIDE.latitude, flags: ["outside_zone"] },
      ]);
    });

    test(`acceptance 5: a start with location denied is saved with the reason (${colorScheme})`, async ({
      phone,
      server,
      hire,
      context,
    }) => {
      await hire();
      await context.clearPermissions();
      await context.grantPermissions([]);
      await phone.startShift();
      await phone.sees("No location: permission was denied");
      await shiftsOn(server).toMatchObject([
        { startInZone: false, startLat: null, startLng: null, startZoneOutcome: "denied" },
      ]);
    });

    test(`acceptance 6: a shift closed offline arrives when the signal returns (${colorScheme})`, async ({
      phone,
      server,
      hire,
    }) => {
      await hire();
      await phone.startShift();
      await phone.sees("Everything is sent");
      await phone.setOffline(true);
      await phone.endShift("12140");
      await phone.sees("140 km", "1 record waiting to send", "Offline");
      await shiftsOn(server).toMatchObject([{ status: "active" }]);

      await phone.setOffline(false);
      await phone.sees("Everything is sent", "Sent");
      await shiftsOn(server).toMatchObject([
        {
          status: "closed",
          endOdometerKm: 12140,
          endCashKwd: "31.005",
          orderCount: 14,
          endInZone: true,
        },
      ]);
      await phone.tap("Done");
      await phone.sees("Closed");
    });
  });
}

test("acceptance 7: a pending expense can be edited until it is approved", async ({
  phone,
  server,
  hire,
}) => {
  await hire();
  await phone.tab("Custody");
  await phone.addExpense("2.000");
  await phone.tap(/^Fuel/);
  await phone.tap("Edit");
  await phone.field("Amount").fill("2.500");
  await phone.tap("Save");
  await phone.sees("KWD 2.500", "Sent");

  await expect.poll(() => server.admin("GET", "/custody")).toMatchObject([{ amountKwd: "2.500" }]);
  const [{ id, version }] = await server.admin("GET", "/custody");
  await server.admin("POST", `/custody/${id}/decision`, { status: "approved", version });
  await phone.tap("Refresh");
  await phone.tap(/^Fuel.*Approved/);
  await expect(phone.button("Close")).toBeVisible();
  await expect(phone.button("Edit")).toHaveCount(0);
  await expect(phone.button("Delete")).toHaveCount(0);
});

test("acceptance 8: closing a shift turns an oil change from due soon to due, offline too", async ({
  phone,
  server,
}) => {
  const [invitation] = (await server.reset({ odometerKm: 11900 })).invitations;
  await server.admin("PUT", "/maintenance-rules", {
    vehicleType: "car",
    task: "Oil change",
    everyKm: 5000,
  });
  await server.admin("PUT", "/maintenance-records", {
    vehicleId: invitation.vehicleId,
    task: "Oil change",
    lastDoneKm: 7000,
  });
  await phone.activate(invitation);
  await phone.startShift("11900");
  await phone.sees("Oil change due soon", "100 km left");

  await phone.setOffline(true);
  await phone.endShift("12000");
  await phone.tap("Done");
  await phone.sees("Oil change due");
  await phone.tab("Vehicle");
  await phone.sees("Maintenance", "Oil change due");
});

test("acceptance 9: a licence expiring in 14 days is shown, and notified once", async ({
  phone,
  hire,
  page,
}) => {
  const today = kuwaitDay(Date.now());
  const notified = [];
  await page.exposeFunction("notified", (notification) => notified.push(notification));
  await page.addInitScript(`window.Notification = class {
    static permission = "granted";
    static requestPermission = async () => "granted";
    constructor(title, { body }) { notified({ title, body }); }
  }`);
  await page.clock.install({ time: `${today}T10:00:00+03:00` });
  await hire({ licenceExpiry: addDays(today, 14) });
  await phone.tab("Pay and documents");
  await phone.sees("Documents", "Driving licence", "14 days remaining");

  for (let launch = 0; launch < 2; launch += 1) {
    await page.clock.fastForward("02:00");
    await expect
      .poll(() => notified)
      .toEqual([{ title: "Driving licence", body: "14 days remaining" }]);
    await page.reload();
    await phone.sees("Documents");
  }
});

test("acceptance 10: tapping a payslip downloads its PDF, and again offline", async ({
  phone,
  server,
  hire,
  page,
}) => {
  const { driverId } = await hire();
  await phone.tab("Pay and documents");
  await phone.sees("No payslips yet");
  await server.admin("PUT", "/payslips", { driverId, month: "2026-10", netKwd: "325.750" });
  await phone.tap("Refresh");

  for (const offline of [false, true]) {
    await phone.setOffline(offline);
    const [download] = await Promise.all([
      page.waitForEvent("download"),
      phone.tap(/^October 2026/),
    ]);
    expect(download.suggestedFilename()).toBe("payslip-2026-10.pdf");
    expect(await readFile(await download.path(), "latin1")).toMatch(/^%PDF-/);
  }
});

test("acceptance 11: switching to Urdu turns the app right-to-left", async ({
  phone,
  server,
  hire,
  page,
}) => {
  const { phone: number } = await hire();
  await phone.tab("Profile");
  await phone.speak("ur");
  await phone.sees("ترتیبات");
  await expect(page.getByRole("main")).toHaveCSS("direction", "rtl");
  const tabs = await page
    .getByRole("tab")
    .evaluateAll((all) => all.map((tab) => tab.getBoundingClientRect().x));
  expect(tabs).toEqual(tabs.toSorted((a, b) => b - a));

  await phone.tab(phone.words.tabs.home);
  await phone.sees(phone.words.sync.allSent);
  await page.reload();
  await phone.sees(phone.words.home.notStarted);
  await server.passMinutes(1);
  await server.call("POST", "/auth/otp/request", { phone: number });
  expect((await server.lastSms(number)).text).toContain("کوڈ");
});

test("acceptance 12: with consent off, no offers are listed or asked for", async ({
  phone,
  hire,
  page,
}) => {
  const paths = [];
  page.on("request", (request) => paths.push(new URL(request.url()).pathname));
  await hire();
  await phone.tab("Profile");
  await phone.tap("Job offers");
  await phone.sees("Job offers are off", "Turn them on to get offers from other companies.");
  await expect(page.getByRole("switch", { name: "Receive job offers" })).not.toBeChecked();
  await Promise.all([page.waitForResponse(/\/driver$/), phone.tap("Refresh")]);
  await expect(page.getByRole("progressbar")).toHaveCount(0);
  expect(paths).not.toContain("/job-offers");
});
