import type { readings } from '../../locales/en/readings';
import type { Settings } from '../settings/settings';

/** A USFM book code. */
export type BookId = keyof typeof readings.books;

export type Translation = Settings['translation'];

/** Verses of one chapter, numbered as in the World English Bible. */
export interface Reference {
  book: BookId;
  chapter: number;
  /** Numbers and ranges in the order read, which may descend: "16-18,7". */
  verses: string;
}

/** Both ends are inclusive. */
interface VerseRange {
  start: number;
  end: number;
}

/** The books of the Church's Old Testament that neither bundled translation has. */
const UNBUNDLED_BOOKS: BookId[] = ['BAR', 'DAG', 'MAN', 'PS2', 'SIR', 'TOB', 'WIS'];

export function isBundled({ book }: Reference): boolean {
  return !UNBUNDLED_BOOKS.includes(book);
}

export function listVerseRanges({ verses }: Reference): VerseRange[] {
  return verses.split(',').map((range) => {
    const [start, end = start] = range.split('-').map(Number);
    return { start, end };
  });
}

export function listVerseNumbers(reference: Reference): number[] {
  return listVerseRanges(reference).flatMap(({ start, end }) =>
    Array.from({ length: end - start + 1 }, (_, index) => start + index),
  );
}

/** Renumbers `references` for `translation`: the KJV has the doxology of Romans in chapter 16. */
export function mapVersification(
  references: readonly Reference[],
  translation: Translation,
): Reference[] {
  return references.map((reference) => {
    const { book, chapter, verses } = reference;
    const isDoxology = book === 'ROM' && chapter === 14 && verses === '24-26';
    return isDoxology && translation === 'kjv' ? { book, chapter: 16, verses: '25-27' } : reference;
  });
}

/** Returns "SIR 2:1-18; SIR 3:1-3", the notation of data files. */
export function serializeReferences(references: readonly Reference[]): string {
  return references.map(({ book, chapter, verses }) => `${book} ${chapter}:${verses}`).join('; ');
}
