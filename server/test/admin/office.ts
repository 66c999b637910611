import { randomUUID } from "node:crypto";
import { fileURLToPath } from "node:url";
import { Client } from "../support/client";
import { testServer, type TestServer } from "../support/test-server";
import { fileForm } from "./file-form";

export { fileForm };

export const OPERATOR_KEY = "an-operator-key-that-only-these-tests-use";

export function adminServer() {
  return testServer({ operatorKey: OPERATOR_KEY });
}

/** One company's administrator. Paths are under /admin. */
export class Office extends Client {
  constructor(
    private readonly server: TestServer,
    readonly companyId: string,
    key: string,
  ) {
    super(`${server.url}/admin`, key);
  }

  /** A signed-in driver of this company, with a car at 12,000 km. */
  addDriver(fields: Parameters<TestServer["addDriver"]>[0] = {}) {
    return this.server.addDriver({ ...fields, companyId: this.companyId });
  }

  list(path: string) {
    return this.ok("GET", path);
  }

  import(kindAndQuery: string, content: string | Uint8Array) {
    return this.post(`/imports/${kindAndQuery}`, fileForm(content));
  }
}

export async function openOffice(server: TestServer, name = `Company ${randomUUID()}`) {
  const { id, key } = await server.client(OPERATOR_KEY).ok("POST", "/admin/companies", { name });
  return new Office(server, id, key);
}

export function certificateFor({ id }: { id: string }) {
  return { driverId: id, role: "Van driver", fromDate: "2024-02-01", toDate: "2025-01-31" };
}

export const OFFER = {
  role: "Van driver",
  salaryKwd: "280.000",
  expiresAt: "2099-01-01T00:00:00Z",
};

export const SAMPLES = fileURLToPath(new URL("../../../docs/samples/", import.meta.url));
