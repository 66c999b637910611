import { addDays, kuwaitDay } from "@driver-shifts/domain/calendar";
import sharp from "sharp";
import { odometerPicture } from "../test/support/camera-pictures";
import { INSIDE, OUTSIDE } from "../test/support/stand-in";
import { expect, test } from "./support/fixtures";

const yesterday = addDays(kuwaitDay(Date.now()), -1);
const dayBefore = addDays(yesterday, -1);

test("a night shift stays active across a restart and midnight, and a second start follows it", async ({
  phone,
  hire,
  page,
  server,
}) => {
  await page.clock.install({ time: `${dayBefore}T15:30:00Z` });
  await hire();
  await page.clock.setSystemTime(`${dayBefore}T15:30:00Z`);
  await phone.setOffline(true);
  await phone.startShift("12000");
  await phone.sees("Active since 18:30");
  await phone.setOffline(false);
  await phone.sees("Everything is sent", "Active since 18:30");

  await page.clock.setSystemTime(`${yesterday}T07:10:00+03:00`);
  await page.reload();
  await phone.sees("Active since 18:30", /^12 h (39|40) min$/);
  await phone.endShift("12140");
  await phone.sees("140 km");
  await phone.tap("Done");

  await page.clock.setSystemTime(`${yesterday}T14:00:00+03:00`);
  await phone.startShift("12140");
  await phone.sees("Active since 14:00", "Everything is sent");
  expect(await server.admin("GET", "/shifts")).toMatchObject([
    { status: "active" },
    { startOdometerKm: 12000, endOdometerKm: 12140 },
  ]);
});

test("Closed shows the day's figures, and reads Not started after midnight in Kuwait", async ({
  phone,
  hire,
  page,
}) => {
  await page.clock.install({ time: `${yesterday}T23:00:00+03:00` });
  await hire();
  await phone.startShift();
  await phone.endShift("12140", "31.005", "14");
  await phone.tap("Done");
  await phone.sees("Closed", "140", "14", "31.005");
  await page.clock.fastForward("01:00:00");
  await phone.sees("Not started", "0.000");
});

test("a clock set back keeps the shift, flagged, with no negative duration", async ({
  phone,
  hire,
  page,
}) => {
  await page.clock.install({ time: `${yesterday}T08:00:00+03:00` });
  await hire();
  await phone.startShift();
  await page.clock.setSystemTime(`${yesterday}T06:00:00+03:00`);
  await phone.endShift();
  await phone.sees("0 h 0 min", "Phone clock is wrong", "Sent");
});

test("a whole shift asks for the location exactly twice, and shows both results", async ({
  phone,
  hire,
  page,
  context,
}) => {
  await page.addInitScript(`window.fixes = [];
    for (const name of Object.keys(Geolocation.prototype)) {
      const original = Geolocation.prototype[name];
      Geolocation.prototype[name] = function (...given) { fixes.push(name); return original.apply(this, given); };
    }`);
  await hire();
  await phone.fillStart();
  await phone.sees("Location is taken only at the start and end of a shift.");
  expect(await page.evaluate("fixes")).toEqual([]);
  await phone.tap("Start shift");
  await phone.sees("Inside Shuwaikh depot");
  await context.setGeolocation(OUTSIDE);
  await phone.endShift();
  await phone.sees("Inside Shuwaikh depot", "Outside company area — this will be flagged", "Sent");
  await expect(phone.text(/^Outside company area — /)).toBeInViewport({ ratio: 1 });
  expect(await page.evaluate("fixes")).toEqual(["getCurrentPosition", "getCurrentPosition"]);
});

test("a location call that never answers saves the shift after 15 seconds", async ({
  phone,
  hire,
  page,
  server,
}) => {
  await page.addInitScript(
    "Geolocation.prototype.getCurrentPosition = () => { window.asked = true; }",
  );
  await page.clock.install();
  await hire();
  await phone.fillStart();
  await phone.tap("Start shift");
  await phone.sees("Checking location…");
  await expect.poll(() => page.evaluate("window.asked")).toBe(true);
  await page.clock.fastForward(15_000);
  await phone.sees("No location: no signal within 15 seconds", "Everything is sent");
  expect(await server.admin("GET", "/shifts")).toMatchObject([
    { startLat: null, startZoneOutcome: "timed_out" },
  ]);
});

test("a position from 8 hours ago is no fix", async ({ phone, hire, page }) => {
  await page.addInitScript(
    `Geolocation.prototype.getCurrentPosition = (give) => give({ coords: ${JSON.stringify(INSIDE)}, timestamp: Date.now() - 8 * 3600000 })`,
  );
  await hire();
  await phone.startShift();
  await phone.sees("No location: the phone could not find it");
});

test("a company with no zones is not called outside", async ({ phone, hire }) => {
  await hire({ zones: { features: [] } });
  await phone.startShift();
  await phone.sees("Your company has not set any areas", "Everything is sent");
  await expect(phone.text("Flagged")).toHaveCount(0);
});

test("each form confirms in place, only once its record is stored, and then gives way", async ({
  phone,
  hire,
  page,
}) => {
  await hire();
  await phone.setOffline(true);
  await page.evaluate(() => {
    window.storedWhen = {};
    new MutationObserver(() => {
      const said = document.querySelector("[role=status]")?.textContent.replace(/ [\d:]+$/, "");
      const stored = Object.keys(localStorage).filter((key) => key.includes("/outbox/"));
      if (said) window.storedWhen[said] ??= stored.length;
    }).observe(document.body, { subtree: true, childList: true });
  });
  await phone.startShift();
  await phone.endShift();
  expect(await page.evaluate("storedWhen")).toEqual({ "Active since": 1, "Ended at": 2 });
  await phone.tap("Back");
  await phone.sees("Closed");
  await expect(page.locator("input")).toHaveCount(0);
});

test("the start form does not open during a shift", async ({ phone, hire, page }) => {
  await hire();
  await phone.startShift();
  await phone.open("/shift/start");
  await phone.sees("End shift");
  await expect(page).toHaveURL(/\/$/);
});

test("submitting twice makes one shift", async ({ phone, hire, server }) => {
  await hire();
  await phone.fillStart();
  await phone.button("Start shift").evaluate((button) => [button.click(), button.click()]);
  await phone.sees("Inside Shuwaikh depot", "Everything is sent");
  expect(await server.admin("GET", "/shifts")).toHaveLength(1);
});

test("leaving during a slow fix and submitting again makes one shift", async ({
  phone,
  hire,
  server,
  page,
}) => {
  await page.addInitScript(
    "window.waiting = []; Geolocation.prototype.getCurrentPosition = (give) => waiting.push(give)",
  );
  await hire();
  await phone.fillStart();
  await phone.tap("Start shift");
  await expect.poll(() => page.evaluate("waiting.length")).toBe(1);
  await phone.tap("Back");
  await phone.tap("Start shift");
  await expect(phone.field("Odometer")).toHaveValue("12000");
  await phone.tap("Start shift");
  await expect.poll(() => page.evaluate("waiting.length")).toBe(2);
  await page.evaluate(
    `waiting.forEach((give) => give({ coords: ${JSON.stringify({ ...INSIDE, accuracy: 9 })}, timestamp: Date.now() }))`,
  );
  await phone.sees("Inside Shuwaikh depot", "Everything is sent");
  expect(await server.admin("GET", "/shifts")).toHaveLength(1);
});

test("each bad entry gets its own error, and other digits are understood", async ({
  phone,
  hire,
  server,
}) => {
  await hire();
  await phone.tap("Start shift");
  await expect(phone.field("Odometer")).toHaveValue("");
  await phone.field("Odometer").fill("12000.5");
  await phone.field("Cash on hand").fill("5,250");
  await phone.tap("Start shift");
  await phone.sees(
    "Enter a whole number, with no decimal point",
    /comma could mean fils or thousands/,
    "Take the photo to go on",
  );
  await phone.field("Cash on hand").fill("1.0005");
  await phone.sees("Use at most 3 digits after the decimal point");

  await phone.field("Odometer").fill("১২০০০");
  await phone.field("Cash on hand").fill("٥٫٢٥٠");
  await phone.sees("12,000 km", "KWD 5.250");
  await phone.photograph(await odometerPicture(12000));
  await phone.tap("Start shift");

  await phone.fillEnd("11999", "-1", "501");
  await phone.tap("End shift");
  await phone.sees(
    "Enter 0 to 500",
    "This cannot be below zero",
    "The odometer cannot be below the start reading",
  );
  expect(await server.admin("GET", "/shifts")).toMatchObject([
    { status: "active", startOdometerKm: 12000, startCashKwd: "5.250" },
  ]);
});

test("a distance over 1,000 km asks first, and cancelling changes nothing", async ({
  phone,
  hire,
  server,
}) => {
  await hire({ odometerKm: 154754 });
  await phone.startShift("154754");
  await phone.fillEnd("301464");
  await phone.tap("End shift");
  await phone.sees("Did you drive 146,710 km?");
  await phone.confirm("Cancel");
  await phone.field("Closing odometer").fill("154864");
  await phone.tap("End shift");
  await phone.sees("110 km", "Sent");
  expect(await server.admin("GET", "/shifts")).toMatchObject([
    { endOdometerKm: 154864, flags: [] },
  ]);
});

test("a start with an extra zero can be corrected, and both readings are kept", async ({
  phone,
  hire,
  server,
}) => {
  await hire();
  await phone.fillStart("120100");
  await phone.tap("Start shift");
  await phone.confirm("Yes, it is right");
  await phone.tap("Correct the start reading");
  await phone.field("Odometer").fill("11000");
  await phone.tap("Save");
  await phone.sees("The odometer cannot be below the last reading");
  await phone.field("Odometer").fill("12010");
  await phone.tap("Save");
  await phone.endShift("12140");
  await phone.sees("130 km", "First entered: 120,100 km", "Large odometer jump", "Sent");
  expect(await server.admin("GET", "/shifts")).toMatchObject([
    { startOdometerKm: 12010, originalStartOdometerKm: 120100 },
  ]);
});

test("the form returns with its values and photo when the app is ended behind the camera", async ({
  phone,
  hire,
  page,
}) => {
  await hire();
  await phone.fillStart("12005", "7.125");
  await Promise.all([page.waitForEvent("filechooser"), phone.tap("Retake")]);
  await phone.open("/");
  await expect(phone.field("Odometer")).toHaveValue("12005");
  await expect(phone.field("Cash on hand")).toHaveValue("7.125");
  await phone.tap("Start shift");
  await phone.sees("Inside Shuwaikh depot", "Everything is sent");
});

test("a 12-megapixel photo arrives under 200 KB, without its GPS tags", async ({
  phone,
  hire,
  server,
}) => {
  await hire();
  await phone.fillStart();
  await phone.photograph(await odometerPicture(12000, 4000), phone.button("Retake"));
  await phone.tap("Start shift");
  await phone.sees("Inside Shuwaikh depot", "Everything is sent");
  const [{ startPhotoId }] = await server.admin("GET", "/shifts");
  const uploaded = await sharp(await server.photo(startPhotoId)).metadata();
  expect(uploaded).toMatchObject({ format: "jpeg", width: 1600 });
  expect(uploaded.size).toBeLessThanOrEqual(200_000);
  expect(uploaded.exif).toBeUndefined();
});

test("a file that is no picture gives an error and keeps the form", async ({ phone, hire }) => {
  await hire();
  await phone.fillStart();
  await phone.photograph(Buffer.from("not a picture"), phone.button("Retake"));
  await phone.sees("The photo could not be taken. Try again.");
  await phone.tap("Start shift");
  await phone.sees("Inside Shuwaikh depot", "Everything is sent");
});
