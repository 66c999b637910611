import { z } from "zod";
import { bodyFormat, fill, PLACEHOLDERS, placeholdersIn } from "./sms-templates";

const METHODS = ["GET", "POST", "PUT"] as const;

function attempt<Result>(work: () => Result): Result | undefined {
  try {
    return work();
  } catch {
    return undefined;
  }
}

function readHeaders(json: string): Headers {
  const headers = new Headers(z.record(z.string(), z.string()).parse(JSON.parse(json)));
  if (!headers.has("content-type")) headers.set("content-type", "application/json");
  return headers;
}

export const gatewaySettingsSchema = z.object({
  SMS_URL: z
    .url({ protocol: /^https?$/, error: "must be your SMS gateway's http or https address" })
    .refine(
      (url) => !/^[^/]*\/\/[^/?]*[@{]/.test(url),
      "cannot have a password or a placeholder before its path. Put a password in SMS_HEADERS",
    ),
  SMS_METHOD: z
    .string()
    .toUpperCase()
    .pipe(z.enum(METHODS, `must be one of ${METHODS.join(", ")}`))
    .default("POST"),
  SMS_HEADERS: z
    .string()
    .default("{}")
    .transform((json) => attempt(() => readHeaders(json)))
    .pipe(z.instanceof(Headers, { error: 'must be JSON such as {"Authorization": "Bearer abc"}' })),
  SMS_BODY: z.string().optional(),
  SMS_SUCCESS_TEXT: z.string().optional(),
  SMS_TIMEOUT_SECONDS: z.coerce.number("must be a number from 1 to 60").min(1).max(60).default(10),
});
export type GatewaySettings = z.output<typeof gatewaySettingsSchema>;

function bodyProblem({ SMS_BODY, SMS_METHOD, SMS_HEADERS }: GatewaySettings): string | undefined {
  if (SMS_BODY === undefined) return undefined;
  if (SMS_METHOD === "GET") return "cannot be sent when SMS_METHOD is GET";
  const format = bodyFormat(SMS_HEADERS);
  if (!format)
    return "needs a Content-Type in SMS_HEADERS that is JSON, a URL-encoded form, XML or plain text";
  const example = fill(SMS_BODY, { to: "+96550001234", text: "A message" }, format);
  if (format === "json" && attempt(() => JSON.parse(example)) === undefined) {
    return 'must be JSON such as {"to": "{to}", "text": "{text}"}, unless SMS_HEADERS names another Content-Type';
  }
  return undefined;
}

/** Finds at the start what would otherwise fail at a driver's first sign-in. */
export function checkGateway(settings: GatewaySettings, context: z.RefinementCtx): void {
  const refuse = (setting: keyof GatewaySettings, message: string): void =>
    context.addIssue({ code: "custom", path: [setting], message });

  const used = (["SMS_URL", "SMS_BODY"] as const).flatMap((setting) => {
    const names = placeholdersIn(settings[setting] ?? "");
    if (names.some((name) => !PLACEHOLDERS.includes(name))) {
      refuse(setting, `can have only the placeholders {${PLACEHOLDERS.join("}, {")}}`);
    }
    return names;
  });
  for (const needed of ["to", "text"]) {
    if (!used.some((name) => name.startsWith(needed)))
      refuse("SMS_BODY", `must contain {${needed}}, unless SMS_URL does`);
  }
  const problem = bodyProblem(settings);
  if (problem) refuse("SMS_BODY", problem);
}
