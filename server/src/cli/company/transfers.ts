import { open, rename, rm } from "node:fs/promises";
import type { Writable } from "node:stream";
import { pipeline } from "node:stream/promises";
import type { SmsOutcome } from "../../admin/wire/drivers";
import type { ImportReport } from "../../admin/wire/imports";
import { call, connectionFailure, send, type Route, type Values } from "./api";
import { EXIT, Failure } from "./failure";
import { printTable, tell, withProgress } from "./output";

const SMS_AT_ONCE = 4;
const LINE_FEED = 0x0a;

type Invitations = NonNullable<ImportReport["invitations"]>;

/** The file gets its name only when it is whole, so a broken transfer cannot pass for a short month. */
async function writeWhole(path: string, write: (file: Writable) => Promise<void>): Promise<void> {
  const cannotWrite = ({ code }: NodeJS.ErrnoException): never => {
    throw new Failure("usage", `Cannot write ${path}: ${code}.`);
  };
  const draft = `${path}.${process.pid}.part`;
  const file = await open(draft, "wx", 0o600).catch(cannotWrite);
  try {
    await write(file.createWriteStream());
    await rename(draft, path);
  } catch (error) {
    await file.close();
    await rm(draft);
    if (error instanceof Failure) throw error;
    cannotWrite(error as Error);
  }
}

/** To the file `out`, or else to standard output. */
export async function download(
  route: Route,
  { out, ...values }: Values,
): Promise<object | undefined> {
  const { body, headers } = await send(route, values);
  const rows = headers.has("x-row-count") ? Number(headers.get("x-row-count")) : undefined;
  async function* chunks(advance?: (lines: number) => void): AsyncGenerator<Uint8Array> {
    try {
      for await (const chunk of body ?? []) {
        advance?.(lineCount(chunk));
        yield chunk;
      }
    } catch (error) {
      connectionFailure(error as Error);
    }
  }
  if (typeof out !== "string") {
    await pipeline(chunks(), process.stdout, { end: false }).catch(
      (error: NodeJS.ErrnoException) => {
        // A reader such as `head` has had enough.
        if (error.code !== "EPIPE") throw error;
      },
    );
    return undefined;
  }
  await withProgress("Saving", rows ?? 0, (advance) =>
    writeWhole(out, (file) => pipeline(chunks(advance), file)),
  );
  return { saved: out, rows };
}

function lineCount(chunk: Uint8Array): number {
  let lines = 0;
  for (let at = chunk.indexOf(LINE_FEED); at >= 0; at = chunk.indexOf(LINE_FEED, at + 1))
    lines += 1;
  return lines;
}

/** No failure may stop it, because the codes are shown only once. */
async function textCodes(invitations: Invitations): Promise<(Invitations[number] & SmsOutcome)[]> {
  const { default: pLimit } = await import("p-limit");
  const texted = await withProgress("Texting", invitations.length, (advance) =>
    pLimit(SMS_AT_ONCE).map(invitations, async (invitation) => {
      const { id, code } = invitation;
      const outcome = await call<SmsOutcome>("POST /drivers/:id/invitation/sms", {
        id,
        code,
      }).catch((): SmsOutcome => ({ sms: "failed" }));
      advance(1);
      return { ...invitation, ...outcome };
    }),
  );
  reportUnsent(texted);
  return texted;
}

function reportUnsent(outcomes: readonly Partial<SmsOutcome>[]): void {
  const unsent = outcomes.filter(({ sms }) => sms === "failed" || sms === "rate_limited");
  if (unsent.length === 0) return;
  tell(`Invitations made but not sent by SMS: ${unsent.length}. Hand those codes over yourself.`);
  process.exitCode = EXIT.unsent;
}

export async function invite(route: Route, values: Values): Promise<object> {
  const employee = await call<Partial<SmsOutcome>>(route, values);
  reportUnsent([employee]);
  return employee;
}

export async function importFile(route: Route, { sms, ...values }: Values): Promise<ImportReport> {
  const report = await withProgress("Importing", 0, () => call<ImportReport>(route, values));
  if (sms && report.invitations) report.invitations = await textCodes(report.invitations);
  return report;
}

export async function printImport(report: ImportReport): Promise<void> {
  const { dryRun, created, updated, unchanged, notes, invitations = [] } = report;
  if (invitations.length > 0) await printTable(invitations.map(({ id, ...shown }) => shown));
  const counts = `${created} new, ${updated} changed, ${unchanged} unchanged`;
  console.log(dryRun ? `Dry run, so nothing was stored: ${counts}.` : `Imported: ${counts}.`);
  notes.forEach(tell);
}
