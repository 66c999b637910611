import { OTP_RESEND_SECONDS } from "@driver-shifts/domain/limits";
import {
  invitationCheckSchema,
  otpCheckSchema,
  otpRequestSchema,
  otpSentSchema,
  refreshRequestSchema,
  signInSchema,
  tokensSchema,
  type InvitationCheck,
  type OtpCheck,
  type OtpRequest,
  type OtpSent,
  type RefreshRequest,
  type SignIn,
  type Tokens,
} from "@driver-shifts/domain/wire/account";
import { Body, Controller, Post } from "@nestjs/common";
import { z } from "zod";
import { Public } from "../http/access";
import { CallerAddress } from "../http/caller-address";
import { Answers } from "../http/openapi";
import { OneTimeCodesService } from "./one-time-codes.service";
import { requirePhone } from "./phone";
import { SessionsService } from "./sessions.service";
import { SignInService } from "./sign-in.service";

const SENT: OtpSent = { resendAfterSeconds: OTP_RESEND_SECONDS };

@Public()
@Controller("auth")
export class AuthController {
  constructor(
    private readonly signIns: SignInService,
    private readonly codes: OneTimeCodesService,
    private readonly sessions: SessionsService,
  ) {}

  @Post("invitations/validate")
  @Answers(otpSentSchema, "Check an invitation, and text a one-time code")
  async validate(
    @Body({ schema: invitationCheckSchema }) check: InvitationCheck,
    @CallerAddress() address: string,
  ): Promise<OtpSent> {
    await this.signIns.checkInvitation(check, address);
    return SENT;
  }

  @Post("otp/request")
  @Answers(otpSentSchema, "Text a one-time code, if the number has an account")
  async requestCode(
    @Body({ schema: otpRequestSchema }) request: OtpRequest,
    @CallerAddress() address: string,
  ): Promise<OtpSent> {
    const phone = requirePhone(request.phone);
    await this.codes.sendIfKnown({ ...request, phone, address, purpose: "sign_in" });
    return SENT;
  }

  @Post("otp/verify")
  @Answers(signInSchema, "Sign in with a one-time code")
  verify(
    @Body({ schema: otpCheckSchema }) check: OtpCheck,
    @CallerAddress() address: string,
  ): Promise<SignIn> {
    return this.signIns.signIn(check, address);
  }

  @Post("refresh")
  @Answers(tokensSchema, "Exchange a refresh token for new tokens")
  refresh(@Body({ schema: refreshRequestSchema }) body: RefreshRequest): Promise<Tokens> {
    return this.sessions.refresh(body.refreshToken);
  }

  @Post("logout")
  @Answers(z.object({}), "End a session")
  async logout(@Body({ schema: refreshRequestSchema }) body: RefreshRequest): Promise<object> {
    await this.sessions.end(body.refreshToken);
    return {};
  }
}
