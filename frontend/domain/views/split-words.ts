/** At most `maxSegmentCount` segments: one word each, with the remaining words in the last. */
export function splitWords(text: string, maxSegmentCount: number): string[] {
  const words = text.split(/\s+/);
  const lastIndex = maxSegmentCount - 1;
  return [...words.slice(0, lastIndex), words.slice(lastIndex).join(' ')].filter(Boolean);
}
