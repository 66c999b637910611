import { Command } from "commander";
import { join } from "node:path";
import { afterEach, expect, test, vi } from "vitest";
import { addCompanyCommands, GROUPS } from "../../src/cli/company/commands";
import { auditLog } from "../../src/database/schema/admin";
import { expense, fault, leave, shiftEnd, shiftStart, store } from "../support/records";
import { adminServer, openOffice, OPERATOR_KEY, SAMPLES } from "./office";

const server = adminServer();

afterEach(() => {
  vi.restoreAllMocks();
  vi.unstubAllEnvs();
  process.exitCode = undefined;
});

async function run(key: string | undefined, ...args: string[]) {
  vi.stubEnv("DRIVER_SHIFTS_URL", server.url).stubEnv("DRIVER_SHIFTS_KEY", key);
  vi.spyOn(console, "log").mockReturnValue();
  const said = vi.spyOn(console, "error").mockReturnValue().mockClear();
  const program = new Command();
  addCompanyCommands(program);
  await program.parseAsync(args, { from: "user" });
  expect(process.exitCode, `${args.join(" ")}: ${said.mock.calls}`).toBeUndefined();
}

test("every example in --help works, and each change leaves an audit row that names nobody", async () => {
  const office = await openOffice(server);
  const driver = await office.addDriver({ phone: "+96550001234" });
  await run(office.token, "vehicles", "add", "12-34567", "car", "12000");
  await office.import(
    "zones",
    JSON.stringify({
      properties: { name: "Salmiya hub" },
      geometry: {
        type: "Polygon",
        coordinates: [
          [
            [48, 29],
            [49, 29],
            [48, 30],
          ],
        ],
      },
    }),
  );
  const jumped = await shiftEnd(driver, await shiftStart(driver), { endOdometerKm: 13_500 });
  const subjects: Record<string, () => Promise<{ id: string }> | { id: string }> = {
    custody: () => store(driver, "custodyItem", expense()),
    requests: () => store(driver, "request", leave()),
    faults: () => store(driver, "faultReport", fault(driver)),
    shifts: () => jumped,
    photos: () => ({ id: jumped.slipPhotoId }),
    keys: () => office.ok("POST", "/keys", { name: "Spare" }),
    companies: () => ({ id: office.companyId }),
  };
  await store(driver, "shift", jumped);

  async function filledIn(word: string, group: string) {
    if (word.endsWith("ID")) return (await subjects[group]!()).id;
    if (!/\.(csv|geojson|jpg)$/.test(word)) return word.replaceAll('"', "");
    return join(group === "import" ? SAMPLES : server.options.mediaFolder, word);
  }

  for (const [group, { actions }] of Object.entries(GROUPS)) {
    // The driver whom one example dismissed is in the sample files.
    if (group === "import") await run(office.token, "drivers", "invite", "Ravi", "60001235");
    for (const [name, { example, route }] of Object.entries(actions)) {
      const words = example.match(/"[^"]*"|\S+/g) ?? [];
      const args = await Promise.all(words.map((word) => filledIn(word, group)));
      const before = await server.database.$count(auditLog);
      await run(group === "companies" ? OPERATOR_KEY : office.token, group, name, ...args);
      const isAudited = (await server.database.$count(auditLog)) > before;
      expect(isAudited, `${group} ${name}`).toBe(!route.startsWith("GET"));
    }
  }

  const entries = await server.database.select().from(auditLog);
  const words = entries.flatMap(({ details }) => Object.values(details).flat());
  const idFigureOrFixedWord = /^([\da-f-]{36}|\d+\.\d{3}|\d{4}(-\d\d){1,2}|[a-z]\w+)$/;
  expect(words.length).toBeGreaterThan(50);
  expect(
    words.filter((word) => typeof word === "string" && !idFigureOrFixedWord.test(word)),
  ).toEqual([]);
});
