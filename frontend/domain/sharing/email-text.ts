const ZERO_WIDTH_SPACE = '\u200B';

/** For display only: adds a line-break opportunity before each "@" and ".", so no word is split. */
export function formatEmail(email: string): string {
  return email.replace(/[@.]/g, `${ZERO_WIDTH_SPACE}$&`);
}
