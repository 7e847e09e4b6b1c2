/**
 * Writes content/scripture/generated: one JSON file per translation and book, and the module that
 * requires each on demand. Only the chapters that the app can open are kept, since two whole Bibles
 * would exceed the bytecode budget.
 */
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import readingSets from '../content/lectionary/reading-sets.json';
import type { Service } from '../domain/readings/reading-set';
import type { BookText } from '../domain/scripture/passage';
import { type BookId, isBundled, type Translation } from '../domain/scripture/references';
import { readKjvBook, readWebBook } from './scripture-sources';

const OUTPUT_DIRECTORY = join(__dirname, '../content/scripture/generated');

/** The Agpeya reads from these books, so they keep every chapter. */
const COMPLETE_BOOKS: BookId[] = ['PSA', 'MAT', 'MRK', 'LUK', 'JHN'];

const references = Object.values(readingSets as Record<string, Service[]>)
  .flat()
  .flatMap(({ readings }) => readings)
  .flatMap(({ refs }) => refs)
  .filter(isBundled);
const books = [...new Set(references.map(({ book }) => book))];

function isReachable(book: BookId, chapter: number): boolean {
  return (
    COMPLETE_BOOKS.includes(book) ||
    references.some((reference) => reference.book === book && reference.chapter === chapter)
  );
}

function writeBooks(translation: Translation, readBook: (book: BookId) => BookText): void {
  mkdirSync(join(OUTPUT_DIRECTORY, translation), { recursive: true });
  for (const book of books) {
    const chapters = Object.entries(readBook(book)).filter(([chapter]) =>
      isReachable(book, Number(chapter)),
    );
    writeFileSync(
      join(OUTPUT_DIRECTORY, translation, `${book}.json`),
      JSON.stringify(Object.fromEntries(chapters)),
    );
  }
}

/** Metro resolves only literal paths, so each book needs a `require` call of its own. */
function buildLoaderSource(translation: Translation): string {
  const lines = books.map(
    (book) => `  '${book}': () => require('./${translation}/${book}.json'),\n`,
  );
  return `exports.${translation} = {\n${lines.join('')}};\n`;
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
writeBooks('kjv', readKjvBook);
writeBooks('web', readWebBook);
writeFileSync(
  join(OUTPUT_DIRECTORY, 'book-loaders.js'),
  buildLoaderSource('kjv') + buildLoaderSource('web'),
);
