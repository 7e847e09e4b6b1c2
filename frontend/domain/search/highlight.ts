import { memoize } from '../memoize';
import { foldText, listSearchTerms } from './normalize';

/** UTF-16 offsets, as for `String.prototype.slice`. */
export interface TextRange {
  start: number;
  end: number;
}

const SNIPPET_PREFIX_LENGTH = 20;
const SNIPPET_SUFFIX_LENGTH = 100;

const foldCharacter = memoize(foldText);

/** `offsets[index]` is the offset in `text` of the character that produced `foldedText[index]`. */
function foldWithOffsets(text: string): { foldedText: string; offsets: number[] } {
  let foldedText = '';
  let offset = 0;
  const offsets: number[] = [];
  for (const character of text) {
    foldedText += foldCharacter(character);
    while (offsets.length < foldedText.length) offsets.push(offset);
    offset += character.length;
  }
  return { foldedText, offsets: [...offsets, text.length] };
}

/** Joins the ranges that overlap or that only white space separates. */
function mergeRanges(text: string, ranges: TextRange[]): TextRange[] {
  const merged: TextRange[] = [];
  for (const range of ranges.sort((left, right) => left.start - right.start)) {
    const previous = merged.at(-1);
    if (previous && text.slice(previous.end, range.start).trim() === '') {
      previous.end = Math.max(previous.end, range.end);
    } else {
      merged.push(range);
    }
  }
  return merged;
}

/**
 * Finds the terms of `query` in the original `text`. The ranges ascend, do not overlap, and include
 * the marks that follow their last letter.
 */
export function findHighlightRanges(text: string, query: string): TextRange[] {
  const { foldedText, offsets } = foldWithOffsets(text);
  const ranges: TextRange[] = [];
  for (const term of listSearchTerms(query)) {
    let index = foldedText.indexOf(term);
    while (index >= 0) {
      let endIndex = index + term.length;
      // A match can end inside a character that folds to several, such as ß.
      while (offsets[endIndex] === offsets[endIndex - 1]) endIndex++;
      ranges.push({ start: offsets[index], end: offsets[endIndex] });
      index = foldedText.indexOf(term, endIndex);
    }
  }
  return mergeRanges(text, ranges);
}

/** One line of `text` around the first match of `query`, cut between words. */
export function buildSnippet(text: string, query: string): string {
  const line = text.replace(/\s+/g, ' ').trim();
  const match = findHighlightRanges(line, query).at(0) ?? { start: 0, end: 0 };
  const before = [...line.slice(0, match.start)];
  const after = [...line.slice(match.end)];
  let prefix = before.slice(-SNIPPET_PREFIX_LENGTH).join('');
  let suffix = after.slice(0, SNIPPET_SUFFIX_LENGTH).join('');
  if (before.length > SNIPPET_PREFIX_LENGTH) prefix = `…${prefix.replace(/^\S* /, '')}`;
  if (after.length > SNIPPET_SUFFIX_LENGTH) suffix = `${suffix.replace(/ \S*$/, '')}…`;
  return prefix + line.slice(match.start, match.end) + suffix;
}
