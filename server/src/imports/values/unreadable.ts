const SHOWN_LENGTH = 40;

/** A value that cannot be used. The message names the cause; the caller adds where it stood. */
export class Unreadable extends Error {}

export function quoted(text: string): string {
  const shown = text.slice(0, SHOWN_LENGTH).replace(/\s/g, " ");
  return `"${shown}${text.length > SHOWN_LENGTH ? "…" : ""}"`;
}

export function refuseValue(text: string, cause: string): never {
  throw new Unreadable(`${quoted(text)} ${cause}`);
}
