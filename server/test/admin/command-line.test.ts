import { mkdtemp, readdir, readFile, rm } from "node:fs/promises";
import { createServer, type RequestListener } from "node:http";
import type { AddressInfo } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterEach, beforeEach, describe, expect, onTestFinished, test } from "vitest";
import { runCommand } from "../serve/run-command";
import { expense, store } from "../support/records";
import { adminServer, openOffice, SAMPLES, type Office } from "./office";

const server = adminServer();
let office: Office;
let folder: string;

beforeEach(async () => {
  office = await openOffice(server);
  folder = await mkdtemp(join(tmpdir(), "driver-shifts-cli-"));
});
afterEach(() => rm(folder, { recursive: true }));

function run(args: string[], settings = {}) {
  const env = {
    DRIVER_SHIFTS_URL: server.url,
    DRIVER_SHIFTS_KEY: office.token,
    TZ: "Asia/Kolkata",
    ...settings,
  };
  return runCommand(args, env, folder);
}

async function otherServer(answer: RequestListener) {
  const other = createServer(answer).listen(0, "127.0.0.1");
  onTestFinished(() => void other.close());
  await new Promise((resolve) => other.once("listening", resolve));
  return { DRIVER_SHIFTS_URL: `http://127.0.0.1:${(other.address() as AddressInfo).port}` };
}

test.each([
  [1, "drivers end 50009999", {}, "No driver has the number"],
  [2, "drivers invite", {}, "missing required argument"],
  [2, "shifts list --day 03/04/2027", {}, '--day <date>: "03/04/2027" is ambiguous'],
  [2, "import drivers missing.csv", {}, "is not a file"],
  [2, "export shifts --out no/such/folder.csv", {}, "Cannot write"],
  [2, "drivers list", { DRIVER_SHIFTS_URL: "" }, "Set DRIVER_SHIFTS_URL"],
  [4, "drivers list", { DRIVER_SHIFTS_KEY: "wrong" }, "administrator's key"],
])("exits %i for: %s %j", async (code, line, settings, words) => {
  expect(await run(line.split(" "), settings)).toEqual({
    code,
    out: "",
    err: expect.stringContaining(words),
  });
});

test("--json gives a program the reply, or the refusal with its rows", async () => {
  const refused = await run(["import", "drivers", `${SAMPLES}drivers.csv`, "--json"]);
  expect(JSON.parse(refused.out).problems[0]).toMatchObject({ row: 2, column: "Vehicle" });

  await run(["import", "vehicles", `${SAMPLES}vehicles.csv`]);
  const { out } = await run(["import", "drivers", `${SAMPLES}drivers.csv`, "--sms", "--json"]);
  const [{ phone, code, sms }] = JSON.parse(out).invitations;
  expect([sms, server.sms.lastTexts.get(phone)]).toEqual(["sent", expect.stringContaining(code)]);
});

test("a table shows Kuwait's time, says when there is more, and lets no text drive the terminal", async () => {
  const driver = await office.addDriver();
  const note = "\u001b[2J\u009b31m\u202eFuel\r\n";
  await store(driver, "custodyItem", expense({ note, createdAt: "2026-10-31T21:30:00Z" }));
  await store(driver, "custodyItem", expense({ createdAt: "2026-10-01T00:00:00Z" }));
  const table = await run(["custody", "list", "--driver", driver.phone, "--limit", "1"]);
  const json = await run(["custody", "list", "--all", "--json"]);
  expect(table.out).toMatch(/pending +2026-11-01 00:30 .* 2\.000 .*Fuel\n$/);
  expect(table.err).toContain("--all");
  expect(table.out + json.out).not.toMatch(/[^\P{Cc}\n]|\u202e/u);
  expect(JSON.parse(json.out)).toMatchObject([{ note: note.trim() }, { note: "" }]);
});

describe("on a bad connection", () => {
  test("cash that got no answer names the id to repeat it with", async () => {
    const driver = await office.addDriver();
    const issue = ["cash", "issue", driver.id, "٢٥٫٥"];
    const lost = await run(issue, await otherServer((request) => request.socket.destroy()));
    expect(lost.code).toBe(3);
    const again = [...issue, ...lost.err.trim().split(" ").slice(-2)];
    await Promise.all([run(again), run(again)]);
    expect((await driver.ok("GET", "/custody/balance")).balanceKwd).toBe("25.500");
  });

  test.each<[string, RequestListener]>([
    ["is cut short", (_, reply) => reply.write("Driver,Phone\r\n", () => reply.destroy())],
    ["meets a login page", (_, reply) => reply.setHeader("content-type", "text/html").end("Hello")],
  ])("an export that %s leaves no file", async (_, answer) => {
    const { code } = await run(
      ["export", "shifts", "--out", "shifts.csv"],
      await otherServer(answer),
    );
    expect([code, await readdir(folder)]).toEqual([3, []]);
  });
});

test("an export is the same in a file as on standard output", async () => {
  await store(await office.addDriver(), "custodyItem", expense());
  const { out } = await run(["export", "custody"]);
  await run(["export", "custody", "--out", "custody.csv"]);
  expect(out).toContain("2.000");
  expect(await readFile(join(folder, "custody.csv"), "utf8")).toBe(out);
});
