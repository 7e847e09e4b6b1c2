/** At most `maxSegmentCount` segments: one word each, with the remaining words in the last. */
export function splitWords(text: string, maxSegmentCount: number): string[] {
  const words = text.split(/\s+/);
  const lastIndex = maxSegmentCount - 1;
  return [...words.slice(0, lastIndex), words.slice(lastIndex).join(' ')].filter(Boolean);
}

/** Keeps each number on the same line as the word after it: "28 Koiahk", "43 days". */
export function preventNumberBreaks(text: string): string {
  return text.replace(/(\d) (?=\w)/g, '$1\u00A0');
}

/** Keeps a range such as "14–23" on one line, with a word joiner after its dash. */
export function preventRangeBreaks(text: string): string {
  return text.replace(/–(?=\d)/g, '–\u2060');
}
