export const FILS_PER_DINAR = 1000;

/** Whole fils from a plain decimal such as "5.25", by its digits, so that no float is involved. */
export function toFils(kwd: string): number {
  const [dinars = "", fils = ""] = kwd.split(".");
  return Number(dinars + fils.padEnd(3, "0"));
}

/** The wire's spelling, always with three decimals: "5.250". */
export function toKwd(fils: number): string {
  const digits = String(Math.abs(fils)).padStart(4, "0");
  return `${fils < 0 ? "-" : ""}${digits.slice(0, -3)}.${digits.slice(-3)}`;
}

export function sumKwd(amounts: readonly string[]): string {
  return toKwd(amounts.reduce((fils, amount) => fils + toFils(amount), 0));
}
