import {
  otpSentSchema,
  signInSchema,
  type InvitationCheck,
  type OtpCheck,
  type OtpRequest,
  type OtpSent,
  type SignIn,
} from "@driver-shifts/domain/wire/account";
import { expectBody, send, type Wire } from "./http";

/** With an invitation code for a first activation, and by phone number alone afterwards. */
export type CodeRequest = InvitationCheck | OtpRequest;

export async function requestCode(wire: Wire, json: CodeRequest): Promise<OtpSent> {
  const path = "code" in json ? "/auth/invitations/validate" : "/auth/otp/request";
  return expectBody(await send(wire, { method: "POST", path, json }), otpSentSchema);
}

export async function verifyCode(wire: Wire, json: OtpCheck): Promise<SignIn> {
  return expectBody(
    await send(wire, { method: "POST", path: "/auth/otp/verify", json }),
    signInSchema,
  );
}
