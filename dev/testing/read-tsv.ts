import { readFileSync } from 'node:fs';
import { join } from 'node:path';

/** Reads an unquoted, tab-separated fixture into one object per row, keyed by the header. */
export function readTsv(...pathSegments) {
  const [header, ...rows] = readFileSync(join(...pathSegments), 'utf8')
    .split('\n')
    .filter(Boolean)
    .map((line) => line.split('\t'));
  return rows.map((cells) => Object.fromEntries(header.map((name, index) => [name, cells[index]])));
}
