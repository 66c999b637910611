/** Arabic, Urdu, Devanagari, Bengali and full-width digits. */
const OTHER_DIGITS = /[٠-٩۰-۹०-९০-৯０-９]/g;
const ZEROS_DESCENDING = [0xff10, 0x09e6, 0x0966, 0x06f0, 0x0660];
const SPACES_AND_MARKS = /[\s\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;

export function toLatinDigits(text: string): string {
  return text.replace(OTHER_DIGITS, (digit) => {
    const code = digit.charCodeAt(0);
    const zero = ZEROS_DESCENDING.find((candidate) => candidate <= code) ?? 0;
    return String(code - zero);
  });
}

/** A typed number or code, in Latin digits and without spaces or direction marks. */
export function compact(text: string): string {
  return toLatinDigits(text).replace(SPACES_AND_MARKS, "");
}

/** An invitation or verification code as it is stored, however it was typed. */
export function readCode(text: string): string {
  return compact(text)
    .replace(/[-‐-―]/g, "")
    .toUpperCase();
}
