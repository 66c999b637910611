import { daysBetween, kuwaitDay } from "@driver-shifts/domain/calendar";
import { maintenanceTasks } from "@driver-shifts/domain/maintenance";
import { flagsOf } from "@driver-shifts/domain/shift-flags";
import { spawn } from "node:child_process";
import { once } from "node:events";
import { expect, onTestFinished, test, vi } from "vitest";
import { runCommand } from "../serve/run-command";
import { Client, DriverClient } from "../support/client";
import { CLI } from "../support/deployment";
import { hoursAgo, shiftEnd, shiftStart, store } from "../support/records";
import { temporaryFolder } from "../support/temporary-folder";
import { testServer } from "../support/test-server";
import { addSampleDriver } from "./sample-driver";

const server = testServer();

test("the sample has something for every screen, even just after midnight", async () => {
  server.clock.offsetMs = Date.parse("2031-03-31T00:00:05+03:00") - Date.now();
  const driver = await addSampleDriver(server);
  const read = (path: string) => driver.ok("GET", path);
  const fieldOf = async (path: string, field: string) =>
    (await read(path)).map((item) => item[field]);

  const [shifts, vehicle] = [await read("/shifts"), await read("/vehicle")];
  expect(shifts[0]).toMatchObject({ status: "closed", endOdometerKm: vehicle.currentOdometerKm });
  expect(kuwaitDay(shifts[0].endAt)).toBe("2031-03-30");
  expect(shifts.flatMap(({ flags }) => flags)).toEqual(["outside_zone"]);
  for (const shift of shifts) {
    expect(shift.flags).toEqual(flagsOf(shift));
    expect((await driver.get(`/files/${shift.slipPhotoId}`)).text).toMatch(/^RIFF/);
  }

  const tasks = maintenanceTasks(
    vehicle,
    await read("/maintenance-rules"),
    await read("/maintenance-records"),
    "2031-03-31",
  );
  expect(tasks.map(({ state }) => state)).toEqual(["due_soon", "ok"]);
  expect(daysBetween("2031-03-31", (await read("/driver")).licenceExpiry)).toBe(14);
  expect(await read("/custody/balance")).toMatchObject({ balanceKwd: "35.750" });
  expect(await fieldOf("/payslips", "month")).toEqual(["2031-02", "2031-01", "2030-12"]);
  for (const path of ["/custody", "/requests"]) {
    expect(new Set(await fieldOf(path, "status"))).toEqual(
      new Set(["pending", "approved", "rejected"]),
    );
  }
  await driver.ok("PUT", "/driver/consent", { offersConsent: true });
  for (const path of [
    "/zones",
    "/inspections",
    "/faults",
    "/ratings",
    "/certificates",
    "/job-offers",
  ]) {
    expect(await read(path), path).not.toEqual([]);
  }
});

async function startDemo(data: string) {
  const child = spawn(process.execPath, [CLI, "demo", "--port", "0", "--data", data]);
  const exited = once(child, "exit");
  const stop = async () => {
    child.kill("SIGINT");
    await exited;
  };
  onTestFinished(stop);
  let printed = "";
  for (const output of [child.stdout, child.stderr]) output.on("data", (text) => (printed += text));
  await vi.waitFor(() => expect(printed).toContain("Ctrl+C"), 100_000);
  const nobody = new Client(printed.match(/http:\/\/localhost:\d+/)[0]);
  const guide = () => nobody.ok("GET", "/demo");
  return { nobody, guide, stop, printed, adminKey: printed.match(/KEY=(\w+)/)[1] };
}

test("a newcomer activates, works a shift, restarts the demo and finds it", async () => {
  const data = temporaryFolder();
  const first = await startDemo(data);
  const { phone, invitationCode: code, inside, outside } = await first.guide();
  expect(first.printed).toContain(code);
  await first.nobody.ok("POST", "/auth/invitations/validate", { code, phone });
  const session = await first.nobody.ok("POST", "/auth/otp/verify", await first.guide());
  const vehicle = await new Client(first.nobody.url, session.accessToken).ok("GET", "/vehicle");
  expect(vehicle).toMatchObject({ type: "car", currentOdometerKm: 12_000 });

  const driver = new DriverClient(first.nobody.url, session, vehicle.id);
  const start = await shiftStart(driver, {
    startAt: hoursAgo(0),
    startLat: inside.lat,
    startLng: inside.lng,
  });
  const end = await shiftEnd(driver, start, {
    endAt: hoursAgo(0),
    endLat: outside.lat,
    endLng: outside.lng,
  });
  const shift = await store(driver, "shift", end);
  expect(shift).toMatchObject({
    startZone: { name: "Shuwaikh Industrial Area" },
    endZoneOutcome: "outside",
  });
  await first.stop();

  const second = await startDemo(data);
  const { url } = second.nobody;
  expect(await second.guide()).toMatchObject({ invitationCode: null });
  const shifts = await new Client(url, session.accessToken).ok("GET", "/shifts");
  expect([shifts.length, shifts[0]]).toEqual([7, shift]);
  const listed = await runCommand(["shifts", "list", "--json"], {
    DRIVER_SHIFTS_URL: url,
    DRIVER_SHIFTS_KEY: first.adminKey,
  });
  expect(listed.out).toContain(shift.id);
});
