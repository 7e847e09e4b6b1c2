import {
  type BookText,
  groupParagraphs,
  type Paragraph,
  selectVerses,
  type Verse,
} from '../domain/scripture/passage';
import { formatQuotation } from '../domain/scripture/quotation';
import {
  type BookId,
  mapVersification,
  type Reference,
  serializeReferences,
  type Translation,
} from '../domain/scripture/references';

type BookLoaders = Record<Translation, Partial<Record<BookId, () => BookText>>>;

function loadVerses(reference: Reference, translation: Translation): Verse[] {
  // scripts/generate-scripture.ts writes this directory during `npm ci`.
  const bookLoaders: BookLoaders = require('./scripture/generated/book-loaders');
  const { book, chapter } = reference;
  const chapterText = bookLoaders[translation][book]?.()[chapter];
  if (!chapterText) {
    throw new Error(
      `Chapter ${chapter} of ${book} was not generated for translation ${translation}.`,
    );
  }
  return selectVerses(reference, chapterText);
}

/** Evaluates only the books that `references` name, and throws if one of them is not bundled. */
export function loadPassage(
  references: readonly Reference[],
  translation: Translation,
): Paragraph[] {
  return groupParagraphs(
    mapVersification(references, translation).flatMap((reference) =>
      loadVerses(reference, translation),
    ),
  );
}

/** The text of `reference` in quotation marks, punctuated to stand alone. */
export function loadQuotation(reference: Reference, translation: Translation): string {
  const verses = loadPassage([reference], translation).flatMap((paragraph) => paragraph.verses);
  return formatQuotation(verses.map(({ text }) => text).join(' '));
}

/** The model-written summary of a reading from a book that is not bundled. */
export function findSummary(references: readonly Reference[]): string | undefined {
  const summaries: Partial<Record<string, string>> = require('./scripture/summaries.json');
  return summaries[serializeReferences(references)];
}
