import { invitationCheckSchema } from "@driver-shifts/domain/wire/account";
import { LANGUAGES } from "@driver-shifts/domain/wire/driver";
import { day, id, instant, name, pageQuerySchema } from "@driver-shifts/domain/wire/values";
import { z } from "zod";

const status = z.enum(["invited", "active", "ended"]);

/** An employment as its company sees it, which is without the person's consent, offers and settings. */
export const employeeSchema = z.object({
  id,
  fullName: z.string(),
  phone: z.string().nullable(),
  language: z.enum(LANGUAGES).describe("The language of the invitation."),
  status,
  residencyExpiry: day.nullable(),
  licenceExpiry: day.nullable(),
  vehicleId: id.nullable(),
  plate: z.string().nullable(),
  createdAt: instant,
  endedAt: instant.nullable(),
});
export type Employee = z.output<typeof employeeSchema>;

export const employeeQuerySchema = pageQuerySchema
  .extend({ phone: name.optional(), status: status.optional() })
  .strict();
export type EmployeeQuery = z.output<typeof employeeQuerySchema>;

export const deliverySchema = z.strictObject({
  sendSms: z.boolean().default(false).describe("Also send the invitation's code to the driver."),
});
export type Delivery = z.output<typeof deliverySchema>;

export const employeeChangeSchema = deliverySchema.extend({
  fullName: name.optional(),
  phone: name.optional().describe("A new number signs the driver out and invites them again."),
  language: z.enum(LANGUAGES).optional(),
  residencyExpiry: day.nullish(),
  licenceExpiry: day.nullish(),
  vehicleId: id.nullish().describe("Null takes the vehicle away."),
});
export type EmployeeChange = z.output<typeof employeeChangeSchema>;

export const newEmployeeSchema = employeeChangeSchema.extend({ fullName: name, phone: name });
export type NewEmployee = z.output<typeof newEmployeeSchema>;

export const invitedEmployeeSchema = employeeSchema.extend({
  code: z.string(),
  codeExpiresAt: instant,
  sms: z.enum(["not_asked", "sent", "failed", "rate_limited"]),
});
export type InvitedEmployee = z.output<typeof invitedEmployeeSchema>;

export const changedEmployeeSchema = invitedEmployeeSchema.partial({
  code: true,
  codeExpiresAt: true,
  sms: true,
});
export type ChangedEmployee = z.output<typeof changedEmployeeSchema>;

export const invitationCodeSchema = z.strictObject({ code: invitationCheckSchema.shape.code });
export type InvitationCode = z.output<typeof invitationCodeSchema>;

export const smsOutcomeSchema = invitedEmployeeSchema.pick({ sms: true });
export type SmsOutcome = z.output<typeof smsOutcomeSchema>;
