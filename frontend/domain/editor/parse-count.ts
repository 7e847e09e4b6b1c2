import { normalizeSearchText } from '../search/normalize';

/** The Persian and Urdu forms, which `normalizeSearchText` does not fold. */
const EXTENDED_ARABIC_DIGITS = '۰۱۲۳۴۵۶۷۸۹';

/** Parses a typed non-negative integer in Western or Arabic-Indic digits; NaN for other text. */
export function parseCount(text: string): number {
  const digits = normalizeSearchText(text).replace(/[۰-۹]/g, (digit) =>
    String(EXTENDED_ARABIC_DIGITS.indexOf(digit)),
  );
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}
