import { z } from "zod";
import { checkGateway, gatewaySettingsSchema } from "./gateway-settings";
import { storageSettingsSchema } from "./storage";

const LOG_LEVELS = ["info", "warn", "error", "silent"] as const;

const secret = z
  .string('must be 32 or more random characters without spaces, as "driver-shifts init" writes')
  .regex(/^[!-~]{32,}$/);

function isOrigin(text: string): boolean {
  const url = URL.parse(text);
  return url !== null && /^https?:$/.test(url.protocol) && url.href === `${url.origin}/`;
}

const ORIGIN =
  "must be the address that drivers reach, with no path, such as https://shifts.example.com";
const PROXIES = "must list addresses or ranges with commas, such as 127.0.0.1,10.0.0.0/24";
const proxy = z
  .union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], PROXIES)
  .refine((range) => !range.endsWith("/0"), "cannot trust every address");

export const serverSettingsSchema = z
  .object({
    SERVER_SECRET: secret,
    OPERATOR_KEY: secret,
    PUBLIC_URL: z
      .string(ORIGIN)
      .refine(isOrigin, ORIGIN)
      .transform((url) => new URL(url).origin),
    HOST: z.string().default("127.0.0.1"),
    PORT: z.coerce
      .number("must be a whole number from 0 to 65535")
      .int()
      .min(0)
      .max(65_535)
      .default(3000),
    TRUSTED_PROXIES: z
      .string()
      .transform((list) => list.split(/[\s,]+/).filter(Boolean))
      .pipe(z.array(proxy))
      .default([]),
    LOG_LEVEL: z
      .string()
      .toLowerCase()
      .pipe(z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(", ")}`))
      .default("info"),
    SERVE_WEB_APP: z.stringbool("must be true or false").default(false),
    ...storageSettingsSchema.shape,
    ...gatewaySettingsSchema.shape,
  })
  .refine(({ SERVER_SECRET, OPERATOR_KEY }) => SERVER_SECRET !== OPERATOR_KEY, {
    path: ["OPERATOR_KEY"],
    error: "must differ from SERVER_SECRET",
  })
  .superRefine(checkGateway);
export type ServerSettings = z.output<typeof serverSettingsSchema>;
