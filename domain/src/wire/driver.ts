import { z } from "zod";
import { day, id, instant } from "./values";

export const LANGUAGES = ["ar", "en", "ur", "hi", "bn"] as const;
export type Language = (typeof LANGUAGES)[number];

export const THEMES = ["system", "light", "dark"] as const;
export type Theme = (typeof THEMES)[number];

/** One person's employment at one company. */
export const driverSchema = z.object({
  id,
  companyId: id,
  companyName: z.string(),
  fullName: z.string(),
  phone: z.string(),
  language: z.enum(LANGUAGES),
  theme: z.enum(THEMES),
  residencyExpiry: day.nullable(),
  licenceExpiry: day.nullable(),
  offersConsent: z.boolean(),
  deletionRequestedAt: instant.nullable(),
});
export type Driver = z.output<typeof driverSchema>;

export const preferencesSchema = driverSchema.pick({ language: true, theme: true }).partial();
export type Preferences = z.output<typeof preferencesSchema>;

export const consentSchema = driverSchema.pick({ offersConsent: true });
export type Consent = z.output<typeof consentSchema>;
