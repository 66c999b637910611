import { kuwaitWallClock } from "@driver-shifts/domain/calendar";
import type { Values } from "./api";

const INSTANT = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/;
/** Control characters can drive a terminal, and direction marks can reorder a row's figures. */
const UNPRINTABLE = /[\p{Cc}\u2028-\u202e\u2066-\u2069]/gu;
const RIGHT_TO_LEFT = /\p{Script=Arabic}/u;
/** One long note overflows its own row, and does not widen every other. */
const MAX_COLUMN_WIDTH = 48;

function printable(text: string): string {
  return text.replace(UNPRINTABLE, " ");
}

function cellText(value: unknown): string {
  if (value === null || value === undefined) return "";
  if (Array.isArray(value)) return value.map(cellText).join(", ");
  if (typeof value === "object") {
    const filled = Object.entries(value).filter(([, inner]) => inner !== null);
    return filled.map(([name, inner]) => `${name}=${cellText(inner)}`).join(" ");
  }
  const text = printable(String(value));
  if (INSTANT.test(text) && Date.parse(text)) {
    return kuwaitWallClock(text).toISOString().slice(0, 16).replace("T", " ");
  }
  // The mark keeps the next column's figures from being drawn into an Arabic name.
  return RIGHT_TO_LEFT.test(text) ? `${text}\u200e` : text;
}

function titleOf(column: string): string {
  return column.replace(/=.*/, "").replace(/[A-Z]/g, " $&").toUpperCase();
}

/** A column is a field's name, or several fields under one title, as in `from=fromDate|fromTime`. */
function cellOf(item: Values, column: string): string {
  const fields = column.replace(/.*=/, "").split("|");
  return fields
    .map((field) => cellText(item[field]))
    .join(" ")
    .trim();
}

async function aligned(rows: string[][]): Promise<string> {
  const { default: widthOf } = await import("string-width");
  const measured = rows.map((cells) => cells.map((text) => ({ text, width: widthOf(text) })));
  const widths: number[] = [];
  for (const cells of measured) {
    for (const [at, { width }] of cells.entries()) {
      widths[at] = Math.max(widths[at] ?? 0, Math.min(width, MAX_COLUMN_WIDTH));
    }
  }
  const lines = measured.map((cells) =>
    cells.map(({ text, width }, at) => text + " ".repeat(Math.max(0, (widths[at] ?? 0) - width))),
  );
  return lines.map((cells) => cells.join("  ").trimEnd()).join("\n");
}

/** A list has a row for each item; a single item has a row for each field. */
export async function printTable(reply: object, columns?: string): Promise<void> {
  const items: Values[] = Array.isArray(reply) ? reply : [reply];
  const [first] = items;
  if (!first) return tell("Nothing found.");
  const fields = columns?.split(" ") ?? Object.keys(first);
  const rows = Array.isArray(reply)
    ? [fields.map(titleOf), ...items.map((item) => fields.map((field) => cellOf(item, field)))]
    : fields.map((field) => [titleOf(field), cellOf(first, field)]).filter(([, text]) => text);
  console.log(await aligned(rows));
}

export function printJson(reply: object): void {
  const escaped = (mark: string): string =>
    mark === "\n" ? mark : `\\u${mark.charCodeAt(0).toString(16).padStart(4, "0")}`;
  console.log(JSON.stringify(reply, null, 2).replace(UNPRINTABLE, escaped));
}

/** Words for the person, kept out of what a program reads. */
export function tell(message: string): void {
  console.error(message.split("\n").map(printable).join("\n"));
}

/** Shown on a terminal only. Without a total, it shows the time taken. */
export async function withProgress<Result>(
  label: string,
  total: number,
  work: (advance: (steps: number) => void) => Promise<Result>,
): Promise<Result> {
  const { SingleBar } = await import("cli-progress");
  const format = total ? "{bar} {value} of {total}" : "{duration_formatted}";
  const bar = new SingleBar({
    format: `${label} ${format}`,
    clearOnComplete: true,
    linewrap: true,
  });
  bar.start(total || 1, 0);
  try {
    return await work((steps) => bar.increment(steps));
  } finally {
    bar.stop();
  }
}
