import { randomBytes } from "node:crypto";
import { existsSync, readFileSync, writeFileSync } from "node:fs";
import { dirname, resolve } from "node:path";
import { parse } from "dotenv";
import type { z } from "zod";
import { Failure } from "../cli/company/failure";

export function newSecret(): string {
  return randomBytes(32).toString("hex");
}

/** Reads the environment, laid over a file if one is named. An empty value counts as none. */
export function readSettings<Settings>(
  schema: z.ZodType<Settings>,
  file: string | undefined,
  environment: Record<string, string | undefined> = process.env,
): Settings {
  if (file !== undefined && !existsSync(file))
    throw new Failure("usage", `There is no settings file at ${file}.`);
  const given = [file ? parse(readFileSync(file)) : {}, environment]
    .flatMap((source) => Object.entries(source))
    .map(([name, value]) => [name, value?.trim()])
    .filter(([, value]) => value);
  const values = Object.fromEntries(given);
  const result = schema.safeParse(values);
  if (result.success) return result.data;
  // No value is repeated here, since any of them may hold a password.
  const problems = result.error.issues.map(({ path, message }) => {
    const setting = String(path[0]);
    return setting in values ? `${setting} ${message}.` : `${setting} is not set. It ${message}.`;
  });
  throw new Failure("usage", [...new Set(problems)].join("\n"));
}

export function writeNewSettings(file: string): void {
  if (existsSync(file))
    throw new Failure("refused", `${file} exists already, and was left as it is.`);
  const text = `# Settings for driver-shifts. Keep a private copy: a backup does not hold them.
SERVER_SECRET=${newSecret()}
OPERATOR_KEY=${newSecret()}
DATA_DIR='${resolve(dirname(file), "data")}'

# Where drivers reach this server, such as https://shifts.example.com
PUBLIC_URL=

# The request that makes your SMS gateway send {text} to {to}.
SMS_URL=
SMS_HEADERS='{"Content-Type": "application/json"}'
SMS_BODY='{"to": "{to}", "text": "{text}"}'
`;
  writeFileSync(file, text, { flag: "wx", mode: 0o600, flush: true });
}
