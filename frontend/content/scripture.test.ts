import { listReadings } from '../domain/readings/reading-set';
import { hasBundledText } from '../domain/readings/reading-text';
import { formatReferences } from '../domain/scripture/format-references';
import lastVerses from '../domain/scripture/last-verses.json';
import { isBundled, listVerseNumbers, mapVersification } from '../domain/scripture/references';
import readingSets from './lectionary/reading-sets.json';
import { findSummary, loadPassage } from './scripture';

const readings = Object.values(readingSets).flatMap(listReadings);
const bundledReferences = readings.filter(hasBundledText).flatMap(({ refs }) => refs);

function loadVerses(references, translation) {
  return loadPassage(references, translation).flatMap(({ verses }) => verses);
}

function listMissingVerses(reference, translation) {
  const numbers = loadVerses([reference], translation)
    .filter(({ text }) => text)
    .map(({ number }) => number);
  return listVerseNumbers(reference)
    .filter((number) => !numbers.includes(number))
    .map((number) => `${reference.book} ${reference.chapter}:${number}`);
}

test.each([
  ['kjv', []],
  ['web', ['ACT 24:7', 'ACT 8:37', 'LUK 17:36']],
])(
  'every reference resolves in the %s, apart from its footnote verses %j',
  (translation, expected) => {
    const missingVerses = mapVersification(bundledReferences, translation).flatMap((reference) =>
      listMissingVerses(reference, translation),
    );
    expect(new Set(missingVerses)).toEqual(new Set(expected));
  },
);

test.each(['kjv', 'web'])('no %s verse is empty or has markup or stray spaces', (translation) => {
  const invalidVerses = loadVerses(bundledReferences, translation).filter(({ text }) =>
    /^$|[#[\]<>{}*'"]|^\s|\s$|\s\s| [,.;:]/.test(text),
  );
  expect(invalidVerses).toEqual([]);
});

describe('books that are not bundled', () => {
  const isUnbundled = ({ refs }) => !refs.every(isBundled);
  const unbundledReadings = readings.filter(isUnbundled);

  test('have 40 references in nine sets', () => {
    expect(unbundledReadings.flatMap(({ refs }) => refs)).toHaveLength(40);
    expect(
      Object.values(readingSets).filter((set) => listReadings(set).some(isUnbundled)),
    ).toHaveLength(9);
  });

  test('have a summary for each reading', () => {
    expect(unbundledReadings.filter(({ refs }) => !findSummary(refs))).toEqual([]);
  });
});

test('four readings have a name instead of references', () => {
  expect(readings.filter(({ refs }) => refs.length === 0).map(({ label }) => label)).toEqual([
    'Memoirs of Job',
    'From Exodus 14 and 15',
    'From Joshua 1 and 3',
    'Jeremiah to Pashhur',
  ]);
});

test('the KJV reads ROM 14:24-26 from 16:25-27', () => {
  expect(loadVerses([{ book: 'ROM', chapter: 14, verses: '24-26' }], 'kjv')).toMatchObject([
    { chapter: 16, number: 25, text: expect.stringMatching(/^Now to him/) },
    { chapter: 16, number: 26 },
    { chapter: 16, number: 27 },
  ]);
});

test('psalm verses keep the order sung, and each psalm opens with both its numbers', () => {
  const paragraphs = loadPassage(
    [
      { book: 'PSA', chapter: 38, verses: '21' },
      { book: 'PSA', chapter: 22, verses: '17-18,7' },
    ],
    'kjv',
  );
  expect(paragraphs).toMatchObject([
    { psalmNumbers: { hebrew: 38, septuagint: 37 }, verses: [{ number: 21 }] },
    { psalmNumbers: { hebrew: 22, septuagint: 21 }, verses: [{ number: 17 }] },
    { psalmNumbers: null, verses: [{ number: 18 }] },
    { psalmNumbers: null, verses: [{ number: 7 }] },
  ]);
});

test('a passage marks the verse at which it enters the next chapter', () => {
  const paragraphs = loadPassage(
    [
      { book: 'ACT', chapter: 15, verses: '36-41' },
      { book: 'ACT', chapter: 16, verses: '1-5' },
    ],
    'web',
  );
  const markedVerses = paragraphs
    .filter(({ isChapterChange }) => isChapterChange)
    .map(({ verses }) => verses[0]);
  expect(markedVerses).toMatchObject([{ chapter: 16, number: 1 }]);
});

test('the table of last verses agrees with the KJV', () => {
  for (const [book, chapters] of Object.entries(lastVerses).filter(([book]) =>
    isBundled({ book }),
  )) {
    const bookText = require(`./scripture/generated/kjv/${book}.json`);
    for (const [chapter, lastVerse] of Object.entries(chapters)) {
      expect(bookText[chapter].verses).toHaveLength(lastVerse);
    }
  }
});

test('outside the Psalms, only a reading that skips verses is titled as two chapters', () => {
  const titles = readings
    .filter((reading) => hasBundledText(reading) && reading.type !== 'psalm')
    .filter(({ refs }) => refs[1]?.chapter === refs[0].chapter + 1)
    .map(({ refs }) => formatReferences(refs));
  expect(titles.filter((title) => /; \d+:1\b/.test(title))).toEqual(['Job 27:16–20; 28:1–2']);
});

test('a book that is not bundled is reported by name', () => {
  expect(() => loadPassage([{ book: 'TOB', chapter: 1, verses: '1' }], 'kjv')).toThrow(
    'Chapter 1 of TOB',
  );
});
