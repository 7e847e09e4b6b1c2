/** Just under an equal share, so that rounding never wraps the last column. */
export function getColumnWidth(columnCount: number): `${number}%` {
  return `${99.9 / columnCount}%`;
}
