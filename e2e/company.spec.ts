import { kuwaitDay } from "@driver-shifts/domain/calendar";
import { expect, test } from "@playwright/test";
import { readFile } from "node:fs/promises";
import { require as load } from "tsx/cjs/api";
import { Phone } from "./support/phone";

// The server's test support is ES modules, which Playwright cannot load from a CommonJS package.
const serverSupport = (path) => load(`../server/test/${path}.ts`, __filename);

test("from an empty server to the month's export, by the command line and the app alone", async ({
  page,
}) => {
  const { runCommand } = serverSupport("serve/run-command");
  const { Deployment } = serverSupport("support/deployment");
  await using server = await Deployment.prepare();
  await server.start({ SERVE_WEB_APP: "true" });
  let key = server.operatorKey;
  const run = async (...args) => {
    const { code, out, err } = await runCommand(args, {
      DRIVER_SHIFTS_URL: server.url,
      DRIVER_SHIFTS_KEY: key,
    });
    expect(code, err + out).toBe(0);
    return args.includes("--json") ? JSON.parse(out) : out;
  };

  ({ key } = await run("companies", "create", "Gulf Deliveries", "--json"));
  await run("import", "vehicles", "docs/samples/vehicles.csv");
  await run("import", "zones", "docs/samples/zones.geojson");
  const { invitations } = await run("import", "drivers", "docs/samples/drivers.csv", "--json");
  const driver = invitations.find(({ fullName }) => fullName === "أحمد عبد الله");

  const phone = new Phone(page, { url: server.url, otp: (number) => server.takeOtp(number) });
  await phone.activate(driver);
  await phone.startShift("12000", "5.250");
  await phone.endShift("12140", "31.005");
  await phone.sees("Inside Shuwaikh depot", "Sent");
  await phone.tap("Done");
  await phone.tab("Custody");
  await phone.addExpense("2.500", { receipt: true });
  await phone.sees("Sent");

  const [expense] = await run("custody", "list", "--status", "pending", "--json");
  await run("custody", "approve", expense.id, String(expense.version));
  await phone.tap("Refresh");
  await phone.sees("Approved");

  const [{ startAt }] = await run("shifts", "list", "--json");
  const month = kuwaitDay(startAt).slice(0, 7);
  await run("payslips", "issue", driver.phone, month, "325.750");
  await phone.tab("Pay and documents");
  const [download] = await Promise.all([page.waitForEvent("download"), phone.tap(/325\.750/)]);
  expect(await readFile(await download.path(), "latin1")).toMatch(/^%PDF-/);

  const [, ...rows] = (await run("export", "shifts", "--month", month)).trim().split("\n");
  expect(rows).toHaveLength(1);
  expect(rows[0].split(",")).toEqual(
    expect.arrayContaining(["أحمد عبد الله", "12000", "12140", "140", "5.250", "31.005"]),
  );
});
