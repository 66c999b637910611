import type { FastifyInstance } from "fastify";
import { subscribe, unsubscribe } from "node:diagnostics_channel";
import { afterAll, expect, test } from "vitest";
import { AdminKeysService } from "../../src/admin/access/admin-keys.service";
import { storedRows } from "../support/databases";
import { testServer, type TestDriver } from "../support/test-server";
import type { AccessCases } from "./scene";

const caseFiles = import.meta.glob<AccessCases>("./*.cases.ts", { eager: true, import: "default" });
const cases: AccessCases = Object.assign({}, ...Object.values(caseFiles));

const routes: string[] = [];
function collectRoutes(message: unknown) {
  (message as { fastify: FastifyInstance }).fastify.addHook("onRoute", ({ method, url }) => {
    const mirrorsGet = method === "HEAD" && routes.includes(`GET ${url}`);
    if (!mirrorsGet) routes.push(`${method} ${url}`);
  });
}
subscribe("fastify.initialization", collectRoutes);
afterAll(() => void unsubscribe("fastify.initialization", collectRoutes));

const operatorKey = "an-operator-key-for-these-tests-alone";
const server = testServer({ operatorKey });

async function adminOf({ companyId }: TestDriver) {
  const { key } = await server.app
    .get(AdminKeysService)
    .issue(server.database, companyId, "Office");
  return server.client(key);
}

test("every route has a case, and every case a route", () => {
  expect(Object.keys(cases).sort()).toEqual(routes.toSorted());
});

test.each(Object.entries(cases))(
  "%s shows and changes nothing for an intruder",
  async (route, { audience, arrange }) => {
    const owner = await server.addDriver({ fullName: "Rightful Owner" });
    const colleague = await server.addDriver({ companyId: owner.companyId });
    const outsider = await server.addDriver();
    const admin = await adminOf(owner);
    const callers = [
      { who: "nobody", holds: "nothing", client: server.client() },
      { who: "the owner", holds: "driver", client: owner, isRightful: true },
      { who: "a colleague", holds: "driver", client: colleague },
      { who: "another company's driver", holds: "driver", client: outsider },
      { who: "the company", holds: "company", client: admin, isRightful: true },
      { who: "another company", holds: "company", client: await adminOf(outsider) },
      {
        who: "the operator",
        holds: "operator",
        client: server.client(operatorKey),
        isRightful: true,
      },
    ];
    const rightful = callers.find(({ holds, isRightful }) => isRightful && holds === audience);

    const [method, pattern] = route.split(" ");
    const attempt = await arrange?.({ server, owner, admin });
    const {
      path = pattern,
      body,
      namesRecord,
      secrets = [],
      companySecrets = [],
      shown = [],
    } = attempt ?? {};
    const ownersMarks = [owner.id, owner.personId, owner.vehicleId];
    const personal = [...ownersMarks, owner.phone.slice(4), "Rightful Owner", ...secrets];

    // An intruder may change its own rows, but none that mentions the owner, and none of anybody else's.
    const intrudersMarks = [
      colleague.id,
      colleague.personId,
      outsider.id,
      outsider.personId,
      outsider.companyId,
    ];
    const mentions = (row: string, marks: string[]) => marks.some((mark) => row.includes(mark));
    const before = (await storedRows(server.database)).filter(
      (row) => !/^(throttles|one_time_codes)/.test(row),
    );
    const isGuarded = (row: string) =>
      mentions(row, ownersMarks) ||
      (!mentions(row, intrudersMarks) && (before.includes(row) || row.includes(owner.companyId)));

    for (const { who, holds, client } of callers.filter((caller) => caller !== rightful)) {
      const { status, text } = await client.call(method, path, body);
      if (audience === "public") expect(status, who).toBeLessThan(500);
      else if (holds !== audience) expect(status, who).toBe(401);
      else if (namesRecord) expect(status, who).toBe(404);
      else expect(status, who).toBeLessThan(500);

      const hidden =
        client === colleague ? personal : [...personal, owner.companyId, ...companySecrets];
      expect(
        hidden.filter((secret) => text.includes(secret) && !shown.join().includes(secret)),
        who,
      ).toEqual([]);
    }
    expect((await storedRows(server.database)).filter(isGuarded)).toEqual(before.filter(isGuarded));

    // Shows that the request was a good one, and failed above only for who sent it.
    await rightful?.client.ok(method, path, body);
  },
);
