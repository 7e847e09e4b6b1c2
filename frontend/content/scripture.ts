import {
  type BookText,
  groupParagraphs,
  type Paragraph,
  selectVerses,
  type Verse,
} from '../domain/scripture/passage';
import {
  type BookId,
  mapVersification,
  type Reference,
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
