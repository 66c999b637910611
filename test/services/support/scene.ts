import type { JobOffer } from "@driver-shifts/domain/wire/career";
import { afterAll, beforeAll } from "vitest";
import type { ListRecord } from "@/services/reads/resources";
import { StandIn, type Company, type Invitation } from "../../support/stand-in";
import { Chance } from "./chance";
import { companyRecords, decide, type List } from "./company";
import { Screens } from "./screens";

export let server: StandIn;
let phones = 0;

beforeAll(async () => void (server = await StandIn.start()));
afterAll(() => server.stop());

/** Signed in, with everything read. */
export async function phoneOf(driver: Invitation) {
  const phone = new Screens(server, new Chance((phones += 1)));
  await phone.signIn(driver);
  await phone.settle();
  phone.network.sent.length = 0;
  return phone;
}

export async function scene(options: object = {}) {
  const { invitations } = await server.reset({ drivers: 2, ...options });
  const [driver, colleague] = invitations as [Invitation, Invitation];
  return { phone: await phoneOf(driver), driver, colleague };
}

export function onServer<Name extends List>(list: Name): Promise<ListRecord<Name>[]> {
  return companyRecords(server, list);
}

export async function approve(list: "expenses" | "requests", id: string) {
  const record = (await onServer(list)).find((stored) => stored.id === id)!;
  await decide(server, list, record, "approved");
}

/** Another company makes an offer to whoever has consented. */
export async function offerJob(fields: Partial<JobOffer> = {}) {
  const { adminKey } = await server.call<Company>("POST", "/stand-in/companies", { drivers: 0 });
  const offer = { role: "Courier", salaryKwd: "310.000", expiresAt: "2099-01-01T00:00:00Z" };
  await server.call("POST", "/admin/offers", { ...offer, ...fields }, adminKey);
}
