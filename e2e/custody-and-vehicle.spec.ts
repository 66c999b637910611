import { randomUUID } from "node:crypto";
import { odometerPicture } from "../test/support/camera-pictures";
import { expect, test } from "./support/fixtures";

test("the balance is cash issued, less cash returned and approved expenses, with pending ones beside it", async ({
  phone,
  hire,
  server,
}) => {
  const { driverId } = await hire();
  await server.admin("POST", "/cash", {
    id: randomUUID(),
    driverId,
    direction: "issued",
    amountKwd: "50.000",
  });
  await server.admin("POST", "/cash", {
    id: randomUUID(),
    driverId,
    direction: "returned",
    amountKwd: "10.000",
  });
  await phone.tab("Custody");
  await phone.addExpense("1.005");
  await phone.sees("Sent");
  await server.decideNewest("/custody", "approved");
  await phone.tap("Refresh");
  await phone.sees("38.995 KWD");

  await phone.setOffline(true);
  await phone.addExpense("2.5");
  await phone.addExpense("15,65");
  await phone.sees("38.995 KWD", "18.150", "KWD 15.650", "Not sent yet");
});

test("a supply is checked, added, edited and deleted offline", async ({ phone, hire, server }) => {
  await hire();
  await phone.tab("Custody");
  await phone.choose("Supplies");
  await phone.sees("No supplies yet");
  await phone.setOffline(true);
  for (const name of ["Delivery bag", "Helmet"]) {
    await phone.tap("Add supply");
    await phone.field("Item name").fill(name);
    await phone.field("Quantity").fill("0");
    await phone.tap("Save");
    await phone.sees("Enter 1 to 9,999");
    await phone.field("Quantity").fill("2");
    await phone.tap("Save");
  }
  await phone.tap(/Delivery bag/);
  await phone.tap("Edit");
  await phone.field("Quantity").fill("3");
  await phone.tap("Save");
  await phone.tap(/Helmet/);
  await phone.tap("Delete");
  await phone.confirm("Delete");
  await expect(phone.text("Helmet")).toHaveCount(0);

  await phone.setOffline(false);
  await phone.tab("Home");
  await phone.sees("Everything is sent");
  expect(await server.admin("GET", "/custody")).toMatchObject([
    { itemName: "Delivery bag", quantity: 3 },
  ]);
});

test("an approval made while the phone was offline wins over its edit, and the driver is told", async ({
  phone,
  hire,
  server,
}) => {
  await hire();
  await phone.tab("Custody");
  await phone.addExpense("2");
  await phone.sees("Sent");
  await phone.setOffline(true);
  await phone.tap(/^Fuel/);
  await phone.tap("Edit");
  await phone.field("Amount").fill("9");
  await server.decideNewest("/custody", "approved");
  await phone.tap("Save");
  await phone.sees("KWD 9.000");

  await phone.setOffline(false);
  await phone.sees("KWD 2.000", "Approved");
  await phone.tap(/Something was not sent/);
  await phone.sees("Your company acted on this first, so your change was not made");
  expect(await server.admin("GET", "/custody")).toMatchObject([{ amountKwd: "2.000" }]);
});

test("a receipt opens full size on a new phone", async ({ phone, hire, server, page }) => {
  const invitation = await hire();
  await phone.tab("Custody");
  await phone.addExpense("2", { receipt: true });
  await phone.sees("Sent");
  await phone.reinstall();
  await server.passMinutes(1);
  await phone.signIn({ phone: invitation.phone });
  await phone.tab("Custody");
  await phone.tap(/^Fuel/);
  await phone.tap("Receipt photo");
  await expect(page.getByRole("img", { name: "Photo", exact: true })).toHaveJSProperty(
    "naturalWidth",
    800,
  );
});

test("a long list brings older pages as it scrolls", async ({ phone, hire, server, page }) => {
  const { driverId } = await hire();
  for (let dinars = 1; dinars <= 110; dinars += 1) {
    await server.admin("POST", "/cash", {
      id: randomUUID(),
      driverId,
      direction: "issued",
      amountKwd: `${dinars}.000`,
    });
  }
  await phone.tab("Custody");
  await phone.choose("Cash");
  await phone.sees("KWD 110.000");
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(phone.text("KWD 1.000")).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0] });
});

test("with no vehicle, Home and Vehicle say so and offer no start", async ({ phone, hire }) => {
  await hire({ vehicleType: null });
  await phone.sees("No vehicle assigned");
  await expect(phone.button("Start shift")).toHaveCount(0);
  await phone.tab("Vehicle");
  await phone.sees("No faults reported", "No vehicle assigned");
});

test("a change of vehicle leaves the active shift with the old one", async ({
  phone,
  hire,
  server,
}) => {
  const { driverId, vehicleId } = await hire();
  await phone.startShift("12000");
  await phone.sees("Everything is sent");
  const van = await server.admin("POST", "/vehicles", {
    plate: "9-777",
    type: "van",
    currentOdometerKm: 80_000,
  });
  await server.admin("PATCH", `/drivers/${driverId}`, { vehicleId: van.id });
  await phone.tap("Refresh");
  await phone.sees("9-777", "This shift stays with the vehicle that it started in.");
  await phone.endShift("12140");
  await phone.sees("Sent");
  expect(await server.admin("GET", "/shifts")).toMatchObject([{ vehicleId, flags: [] }]);
});

test("an inspection follows the vehicle's type, joins the shift, and a failed item offers a fault report", async ({
  phone,
  hire,
  server,
  page,
}) => {
  await hire({ vehicleType: "motorbike" });
  await phone.startShift();
  await phone.tab("Vehicle");
  await phone.tap("New inspection");
  await expect(page.getByRole("radiogroup")).toHaveCount(10);
  await expect(page.getByRole("radio", { checked: true })).toHaveCount(0);
  for (const pass of (await page.getByRole("radio", { name: "Pass" }).all()).slice(0, 9))
    await pass.click();
  await phone.tap("Save");
  await expect(phone.text("This is needed")).toHaveCount(1);
  await page
    .getByRole("radiogroup", { name: "Helmet" })
    .getByRole("radio", { name: "Fail" })
    .click();
  await phone.photograph(await odometerPicture(1), phone.button("Add photo").last());
  await phone.tap("Save");

  await phone.sees("1 item failed", "Sent");
  await phone.tap("Report a fault");
  await expect(phone.field("What is wrong?")).toHaveValue("Failed inspection: Helmet");
  const [shift] = await server.admin("GET", "/shifts");
  const [inspection] = await server.admin("GET", "/inspections");
  expect(inspection.shiftId).toBe(shift.id);
  expect(inspection.items.at(-1)).toEqual({
    code: "helmet",
    ok: false,
    photoId: expect.any(String),
  });
});

test("a fault with several photos can be edited while Open, and not once in repair", async ({
  phone,
  hire,
  server,
}) => {
  await hire();
  await server.admin("PUT", "/maintenance-rules", {
    vehicleType: "car",
    task: "Gearbox oil",
    everyDays: 90,
  });
  await phone.tab("Vehicle");
  await phone.sees("Gearbox oil", "No record of when this was last done");
  await phone.tap("Report a fault");
  await phone.field("What is wrong?").fill("x".repeat(2001));
  await phone.choose("High");
  for (const picture of [1, 2, 3])
    await phone.photograph(await odometerPicture(picture), phone.button("Add photo"));
  await phone.tap("Save");
  await phone.sees("Too long. The most is 2,000 letters.");
  await phone.field("What is wrong?").fill("<b>Brakes</b> squeal");
  await phone.tap("Save");

  await phone.tap(/<b>Brakes<\/b> squeal/);
  await phone.tap("Edit");
  await phone.tap("Remove photo");
  await phone.tap("Save");
  await expect.poll(async () => (await server.admin("GET", "/faults"))[0]?.photoIds.length).toBe(2);
  await server.decideNewest("/faults", "in_repair");
  await phone.tap("Back");
  await phone.tap(/In repair/);
  await phone.sees("Fault report");
  await expect(phone.button("Edit")).toHaveCount(0);
});
