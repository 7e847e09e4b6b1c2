import { memoize } from '../memoize';
import { foldSearchText, foldText, listSearchTerms } from './normalize';

/** UTF-16 offsets, as for `String.prototype.slice`. */
export interface TextRange {
  start: number;
  end: number;
}

const SNIPPET_PREFIX_LENGTH = 20;
const SNIPPET_SUFFIX_LENGTH = 100;

const foldCharacter = memoize(foldSearchText);
const isIgnoredMark = memoize((character: string) => foldText(character) === '');

/** `sourceRanges[index]` covers the character that produced `foldedText[index]`, with its marks. */
function foldWithRanges(text: string): { foldedText: string; sourceRanges: TextRange[] } {
  let foldedText = '';
  let range = { start: 0, end: 0 };
  const sourceRanges: TextRange[] = [];
  for (const character of text) {
    if (!isIgnoredMark(character)) range = { start: range.end, end: range.end };
    range.end += character.length;
    foldedText += foldCharacter(character);
    while (sourceRanges.length < foldedText.length) sourceRanges.push(range);
  }
  return { foldedText, sourceRanges };
}

/** Joins the ranges that overlap or that only white space and punctuation separate. */
function mergeRanges(text: string, ranges: TextRange[]): TextRange[] {
  const merged: TextRange[] = [];
  for (const range of ranges.sort((left, right) => left.start - right.start)) {
    const previous = merged.at(-1);
    if (previous && foldSearchText(text.slice(previous.end, range.start)).trim() === '') {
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
  const { foldedText, sourceRanges } = foldWithRanges(text);
  const ranges: TextRange[] = [];
  for (const term of listSearchTerms(query)) {
    let index = foldedText.indexOf(term);
    while (index >= 0) {
      const endIndex = index + term.length;
      ranges.push({ start: sourceRanges[index].start, end: sourceRanges[endIndex - 1].end });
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
