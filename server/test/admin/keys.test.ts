import { describe, expect, test } from "vitest";
import { adminKeys } from "../../src/database/schema/admin";
import { testServer } from "../support/test-server";
import { adminServer, openOffice, OPERATOR_KEY } from "./office";

describe("with an operator's key", () => {
  const server = adminServer();
  const statusWith = async (key: string | undefined, path = "/admin/keys") =>
    (await server.client(key).get(path)).status;

  test("the operator's key and an administrator's each open only their own routes", async () => {
    const office = await openOffice(server);
    expect(await statusWith(office.token)).toBe(200);
    expect(await statusWith(OPERATOR_KEY)).toBe(401);
    expect(await statusWith(OPERATOR_KEY, "/admin/companies")).toBe(200);
    expect(await statusWith(office.token, "/admin/companies")).toBe(401);
  });

  test("a key is shown once, and is neither stored nor logged", async () => {
    const office = await openOffice(server);
    const { key } = await office.ok("POST", "/keys", { name: "Mariam" });
    expect(await statusWith(key)).toBe(200);
    const everywhere = [
      await server.database.select().from(adminKeys),
      await office.list("/keys"),
      await office.list("/audit"),
      server.logLines,
    ];
    expect(JSON.stringify(everywhere)).toContain("Mariam");
    expect(JSON.stringify(everywhere)).not.toContain(key.slice(4));
  });

  test("a revoked key stops at once, but the last one cannot be revoked", async () => {
    const office = await openOffice(server);
    const [first] = await office.list("/keys");
    const second = await office.ok("POST", "/keys", { name: "Mariam" });
    await office.ok("DELETE", `/keys/${second.id}`);
    expect(await statusWith(second.key)).toBe(401);
    expect((await office.call("DELETE", `/keys/${first.id}`)).body.code).toBe("last_key");
  });

  test("the operator can replace a lost key, and the company sees that they did", async () => {
    const office = await openOffice(server);
    const path = `/admin/companies/${office.companyId}/keys`;
    const { id, key } = await server.client(OPERATOR_KEY).ok("POST", path, { name: "Spare" });
    expect(await statusWith(key)).toBe(200);
    expect(await office.list(`/audit?subjectId=${id}`)).toMatchObject([
      { action: "key.issue", keyId: null },
    ]);
  });

  test("creating a company again does not make a second one", async () => {
    await openOffice(server, "Gulf Deliveries");
    await expect(openOffice(server, "gulf deliveries")).rejects.toThrow("already_exists");
  });
});

describe("without one", () => {
  const server = testServer();

  test.each([undefined, "undefined", "null"])("the key %s creates no company", async (key) => {
    expect((await server.client(key).post("/admin/companies", { name: "X" })).status).toBe(401);
  });
});
