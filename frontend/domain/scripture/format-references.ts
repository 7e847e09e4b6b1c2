import { t } from '../../locales/i18n';
import lastVerses from './last-verses.json';
import { type BookId, listVerseRanges, type Reference } from './references';

/** By book and chapter, the last verse of each chapter from which a reading runs into the next. */
const LAST_VERSES: Partial<Record<BookId, Record<number, number>>> = lastVerses;

/** USFM treats Psalm 151 as chapter 1 of the book PS2. */
const ADDITIONAL_PSALM_NUMBER = 151;

interface Position {
  chapter: number;
  verse: number;
}

/** Consecutive verses, in one chapter or several. */
interface Span {
  book: BookId;
  start: Position;
  end: Position;
}

function listSpans(reference: Reference): Span[] {
  const { book } = reference;
  const chapter = book === 'PS2' ? ADDITIONAL_PSALM_NUMBER : reference.chapter;
  return listVerseRanges(reference).map(({ start, end }) => ({
    book,
    start: { chapter, verse: start },
    end: { chapter, verse: end },
  }));
}

function areAdjacent({ book, end }: Span, { book: nextBook, start }: Span): boolean {
  if (book !== nextBook) return false;
  return end.verse === LAST_VERSES[book]?.[end.chapter]
    ? start.chapter === end.chapter + 1 && start.verse === 1
    : start.chapter === end.chapter && start.verse === end.verse + 1;
}

function mergeSpans(spans: Span[]): Span[] {
  const merged: Span[] = [];
  for (const span of spans) {
    const previous = merged.at(-1);
    if (previous && areAdjacent(previous, span)) previous.end = span.end;
    else merged.push(span);
  }
  return merged;
}

function formatStart({ book, start }: Span, previous: Span | undefined): string {
  const position = `${start.chapter}:${start.verse}`;
  if (previous?.book !== book) {
    return `${previous ? '; ' : ''}${t(`readings.books.${book}`)} ${position}`;
  }
  return previous.end.chapter === start.chapter ? `, ${start.verse}` : `; ${position}`;
}

function formatEnd({ start, end }: Span): string {
  if (end.chapter !== start.chapter) return `–${end.chapter}:${end.verse}`;
  return end.verse === start.verse ? '' : `–${end.verse}`;
}

/** Returns "Philippians 3:20–4:9", "Psalm 33:1, 12" or "Psalm 34:19; 68:3". */
export function formatReferences(references: readonly Reference[]): string {
  return mergeSpans(references.flatMap(listSpans))
    .map((span, index, spans) => formatStart(span, spans[index - 1]) + formatEnd(span))
    .join('');
}
