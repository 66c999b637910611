import { expect, test } from "./support/fixtures";

test("with no answer from the server, the app opens to Home and works several shifts", async ({
  phone,
  hire,
  server,
  page,
}) => {
  await hire();
  await phone.sees("Everything is sent");
  await server.fault({ delayMs: 15_000 });
  await page.reload();
  await expect(phone.text("Not started")).toBeVisible({ timeout: 10_000 });
  await phone.setOffline(true);
  await server.fault({});

  await phone.startShift("12000");
  await phone.endShift("12140");
  await phone.tap("Done");
  await phone.fillStart("12139");
  await phone.tap("Start shift");
  await phone.sees("Last reading: 12,140 km", "The odometer cannot be below the last reading");
  await phone.field("Odometer").fill("12140");
  await phone.tap("Start shift");
  await phone.sees("Inside Shuwaikh depot");

  await phone.tap(/^3 records waiting to send/);
  await phone.sees(
    "Shift start",
    "End-of-day report",
    "Will be sent when there is a connection",
    /^Last sync: /,
  );
  await expect(page.getByRole("img", { name: "Photo" })).toHaveCount(4);
  await phone.setOffline(false);
  await phone.sees("Everything is sent");
  expect(await server.admin("GET", "/shifts")).toMatchObject([
    { status: "active", flags: [] },
    { status: "closed", flags: [] },
  ]);
});

test("ten failures mark an entry failed, and Retry delivers it", async ({
  phone,
  hire,
  server,
  page,
}) => {
  await page.clock.install();
  await hire();
  await server.fault({ path: "/sync", status: 500, times: 10 });
  await phone.startShift();
  await phone.tap(/^1 record waiting to send/);
  await phone.sees(/^Next try at/, "The server has a problem. Try again soon.");
  await expect(async () => {
    await page.clock.setSystemTime((await page.evaluate("Date.now()")) + 3_600_000);
    await phone.tap("Refresh");
    await expect(phone.text("Sending failed")).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [0] });
  expect(await server.admin("GET", "/shifts")).toEqual([]);
  await phone.tap("Retry");
  await phone.sees("Everything is sent");
  expect(await server.admin("GET", "/shifts")).toHaveLength(1);
});

test("a refused shift can be corrected", async ({ phone, hire, server }) => {
  await hire();
  await server.fault({ path: "/sync", status: 422, times: 1 });
  await phone.setOffline(true);
  await phone.startShift();
  await phone.endShift();
  await phone.setOffline(false);
  await phone.tap(/Something was not sent/);
  await phone.sees("Not accepted", "Waiting for an earlier record");
  await phone.tap("Correct");
  await phone.field("Cash on hand").fill("6");
  await phone.tap("Save");
  await expect
    .poll(() => server.admin("GET", "/shifts"))
    .toMatchObject([{ status: "closed", startCashKwd: "6.000", endOdometerKm: 12140 }]);
  await phone.sees("Everything is sent");
});

test("a refused expense can be corrected, or discarded after a confirmation", async ({
  phone,
  hire,
  server,
}) => {
  await hire();
  await server.fault({ path: "/sync", status: 422, times: 2 });
  await phone.tab("Custody");
  await phone.addExpense("1");
  await phone.addExpense("2");
  await expect(phone.text("Sending failed")).toHaveCount(2);
  await phone.tab("Home");
  await phone.tap(/Something was not sent/);
  await phone.tap("Discard");
  await phone.confirm("Cancel");
  await phone.sees("2 records waiting to send");
  await phone.tap("Discard");
  await phone.confirm("Discard");
  await phone.sees("1 record waiting to send");
  await phone.tap("Correct");
  await phone.field("Amount").fill("1.5");
  await phone.tap("Save");
  await phone.sees("Sent");
  expect(await server.admin("GET", "/custody")).toMatchObject([{ amountKwd: "1.500" }]);
});

test("a full disk gives an error and keeps the form", async ({ phone, hire, server, page }) => {
  await hire();
  await phone.fillStart();
  await page.evaluate(() => {
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        localStorage.setItem("filler", (localStorage.getItem("filler") ?? "") + "x".repeat(size));
      } catch {}
    }
  });
  await phone.tap("Start shift");
  await phone.sees(/^Not saved: the phone's storage may be full/);
  await expect(phone.field("Cash on hand")).toHaveValue("5.250");
  expect(await server.admin("GET", "/shifts")).toEqual([]);
  await page.evaluate(() => localStorage.removeItem("filler"));
  await phone.tap("Start shift");
  await phone.sees("Inside Shuwaikh depot", "Everything is sent");
});

test("a session that ends keeps the queue, which resumes after signing in", async ({
  phone,
  hire,
  server,
}) => {
  const invitation = await hire();
  await phone.setOffline(true);
  await phone.startShift();
  await server.call("POST", "/stand-in/sessions/end");
  await server.passMinutes(1);
  await phone.setOffline(false);
  await phone.sees("Please sign in again. Your unsent records are safe.");
  await phone.signIn({ phone: invitation.phone });
  await phone.sees("Inside Shuwaikh depot", "Everything is sent");
  expect(await server.admin("GET", "/shifts")).toHaveLength(1);
});

test("a second driver on the phone neither sees nor sends the first one's queue", async ({
  phone,
  server,
}) => {
  const [first, second] = (await server.reset({ drivers: 2 })).invitations;
  const signOut = async (warning) => {
    await phone.tab("Profile");
    await phone.tap("Sign out");
    await phone.sees(warning);
    await phone.confirm("Sign out");
    await phone.sees("Sign in");
  };
  await phone.activate(first);
  await phone.setOffline(true);
  await phone.startShift();
  await signOut(/^1 record is not sent yet/);
  await phone.setOffline(false);

  await phone.tap("I have an invitation");
  await phone.signIn(second);
  await phone.sees("Not started", "Everything is sent");
  await signOut("You will need a code by SMS to sign in again.");
  expect(await server.admin("GET", "/shifts")).toEqual([]);

  await server.passMinutes(1);
  await phone.signIn({ phone: first.phone });
  await expect
    .poll(() => server.admin("GET", "/shifts"))
    .toMatchObject([{ driverId: first.driverId }]);
});

test("a reinstall adopts the active shift, with its photo", async ({
  phone,
  hire,
  server,
  page,
}) => {
  const invitation = await hire();
  await phone.startShift();
  await phone.sees("Everything is sent");
  await phone.reinstall();
  await server.passMinutes(1);
  await phone.signIn({ phone: invitation.phone });
  await phone.endShift();
  await phone.sees("140 km", "Sent");
  await expect(page.getByRole("img", { name: "Odometer photo" })).toHaveJSProperty(
    "naturalWidth",
    800,
  );
});
