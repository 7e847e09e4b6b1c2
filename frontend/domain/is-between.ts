/** `start` and `end` are inclusive. */
export function isBetween(value: number, start: number, end: number): boolean {
  return start <= value && value <= end;
}
