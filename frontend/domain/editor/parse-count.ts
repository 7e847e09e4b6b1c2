import { normalizeSearchText } from '../search/normalize';

/** Parses a typed non-negative integer in Western or Arabic-Indic digits; NaN for other text. */
export function parseCount(text: string): number {
  const digits = normalizeSearchText(text);
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}
