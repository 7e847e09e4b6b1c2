/**
 * The number that the Church's books give to Hebrew psalm `psalm`. The Septuagint joins 9 with 10
 * and 114 with 115, and divides 116 and 147, so the result also depends on `verse`.
 */
export function getSeptuagintNumber(psalm: number, verse: number): number {
  if (psalm <= 9 || psalm >= 148) return psalm;
  if (psalm === 115) return 113;
  if (psalm === 116) return verse <= 9 ? 114 : 115;
  if (psalm === 147) return verse <= 11 ? 146 : 147;
  return psalm - 1;
}
