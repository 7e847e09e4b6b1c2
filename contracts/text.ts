import { z } from 'zod';

/** Limits `String.length`. zod's `max()` counts code points, which Firestore's rules do not. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z.string().refine((text) => text.length <= maxLength, 'tooLong');
}

export function createRequiredTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(1, 'required')
    .refine((text) => text.length <= maxLength, 'tooLong');
}
