import { z } from "zod";
import { compact, readCode } from "../digits";
import { problem } from "../problems";
import { driverSchema, LANGUAGES } from "./driver";
import { id, instant, name } from "./values";

const phone = name.overwrite(compact).min(1, problem("required"));
const code = name.overwrite(readCode).min(1, problem("required"));

export const otpRequestSchema = z.object({
  phone,
  language: z
    .enum(LANGUAGES)
    .optional()
    .describe("The SMS's language. The default is the driver's own."),
});
export type OtpRequest = z.output<typeof otpRequestSchema>;

export const invitationCheckSchema = otpRequestSchema.extend({ code });
export type InvitationCheck = z.output<typeof invitationCheckSchema>;

export const otpCheckSchema = z.object({ phone, otp: code });
export type OtpCheck = z.output<typeof otpCheckSchema>;

export const refreshRequestSchema = z.object({ refreshToken: z.string().min(1).max(512) });
export type RefreshRequest = z.output<typeof refreshRequestSchema>;

export const otpSentSchema = z.object({ resendAfterSeconds: z.int().min(0) });
export type OtpSent = z.output<typeof otpSentSchema>;

export const tokensSchema = z.object({
  accessToken: z.string().min(1),
  refreshToken: z.string().min(1),
});
export type Tokens = z.output<typeof tokensSchema>;

export const signInSchema = tokensSchema.extend({ driver: driverSchema });
export type SignIn = z.output<typeof signInSchema>;

export const otherSessionSchema = z.object({ id, signedInAt: instant });
export type OtherSession = z.output<typeof otherSessionSchema>;
