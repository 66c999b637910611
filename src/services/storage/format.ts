import { z } from "zod";

/** Raise this when a stored shape changes, and convert the older formats in `decode`. */
const FORMAT = 1;

const envelopeSchema = z.object({ format: z.literal(FORMAT), value: z.unknown() });

export function encode(value: unknown): string {
  return JSON.stringify({ format: FORMAT, value });
}

/** Undefined for a text that is damaged, or that a newer release wrote. */
export function decode<Value>(text: string, schema: z.ZodType<Value>): Value | undefined {
  try {
    return schema.parse(envelopeSchema.parse(JSON.parse(text)).value);
  } catch {
    return undefined;
  }
}
