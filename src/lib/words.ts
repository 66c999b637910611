import { isolated } from "@driver-shifts/domain/locale-format";

const EXCERPT_LENGTH = 80;

/** Separate facts on one line, each in its own direction. A dot between them would read as an Arabic zero. */
export function joined(...facts: (string | null | undefined)[]): string {
  return facts.flatMap((fact) => (fact ? isolated(fact) : [])).join(" — ");
}

/** The beginning of somebody's text, short enough for a list row. */
export function excerpt(text: string): string {
  const letters = [...text.replace(/\s+/g, " ")];
  return letters.slice(0, EXCERPT_LENGTH).join("") + (letters.length > EXCERPT_LENGTH ? "…" : "");
}
