/** Text without its direction marks, and with every kind of space alike. */
export function asSeen(text: string): string {
  return text.replace(/[\u061c\u200e\u200f\u2066-\u2069]/g, "").replace(/\s/g, " ");
}
