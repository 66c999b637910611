import type { SignIn } from "@driver-shifts/domain/wire/account";
import type { Wire } from "@/services/api/http";
import { requestCode, verifyCode } from "@/services/api/sign-in";
import type { Invitation, StandIn } from "../../support/stand-in";
import { FakeClock } from "./fake-clock";

const activated = new WeakSet<Invitation>();

/** A connection on which nothing goes wrong. */
export function directWire({ url }: StandIn): Wire {
  const download = () => Promise.reject(new Error("This connection carries no files."));
  return {
    clock: new FakeClock(),
    network: { serverUrl: url, isOnline: () => true, fetch, download },
  };
}

/** By invitation the first time, and by phone number alone afterwards. */
export async function obtainSignIn(server: StandIn, invitation: Invitation): Promise<SignIn> {
  const { code, phone } = invitation;
  const wire = directWire(server);
  await requestCode(wire, activated.has(invitation) ? { phone } : { code, phone });
  activated.add(invitation);
  return verifyCode(wire, { phone, otp: await server.otp(phone) });
}
