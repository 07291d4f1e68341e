/** Field rules that several bodies share. No message repeats the value it refuses. */

import { z } from 'zod/v3';

import type { LengthLimit } from '@core/court/Limits';
import { cleanLength, cleanText } from '@core/text';

/** A schema that turns unknown JSON into a `T`. */
export type WireSchema<T> = z.ZodType<T, z.ZodTypeDef, unknown>;

/** The most UTF-16 units that can compose into one code point. */
const MAX_UNITS_PER_CHARACTER = 4;

export const identifier = z
  .string()
  .regex(/^[\w-]{1,64}$/, 'Must be 1 to 64 letters, digits, hyphens or underscores');

export function oneOf<T extends string>(values: readonly [T, ...T[]]): WireSchema<T> {
  return z.enum(values, { errorMap: () => ({ message: `Must be one of ${values.join(', ')}` }) });
}

/** Text that is cleaned, and then measured as the app's counters measure it. */
export function boundedText({ min, max }: LengthLimit): WireSchema<string> {
  return z.string().transform((raw, context) => {
    // Normalising is quadratic in a run of combining marks, so hopeless text is not measured.
    if (raw.trim().length <= max * MAX_UNITS_PER_CHARACTER) {
      const text = cleanText(raw);
      const length = cleanLength(text);
      if (length >= min && length <= max) return text;
    }
    context.addIssue({ code: 'custom', message: `Must be ${min} to ${max} characters` });
    return z.NEVER;
  });
}
