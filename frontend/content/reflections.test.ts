import { listReadings, selectGospelOfDay } from '../domain/readings/reading-set';
import { listVerseNumbers } from '../domain/scripture/references';
import readingSets from './lectionary/reading-sets.json';
import reflections from './reflections.json';
import { loadQuotation } from './scripture';

test('each reading set has its own reflection of 40 to 70 words', () => {
  const texts = Object.values(reflections).map(({ text }) => text);
  expect(new Set(Object.keys(reflections))).toEqual(new Set(Object.keys(readingSets)));
  expect(new Set(texts).size).toBe(221);
  expect(texts.filter((text) => !/^\S+(\s+\S+){39,69}$/.test(text))).toEqual([]);
});

test('each reflection is on one verse of its Gospel of the day', () => {
  for (const [setKey, services] of Object.entries(readingSets)) {
    const { type, refs } = selectGospelOfDay(listReadings(services));
    const verses = refs.flatMap((reference) =>
      listVerseNumbers(reference).map((number) => ({ ...reference, verses: String(number) })),
    );
    expect(type).toBe('gospel');
    expect(verses).toContainEqual(reflections[setKey].verse);
  }
});

test.each(['kjv', 'web'])(
  'each reflection’s %s verse is quoted as a complete sentence',
  (translation) => {
    for (const { verse } of Object.values(reflections)) {
      const quotation = loadQuotation(verse, translation);
      expect(quotation).toMatch(/^“‘?[A-Z].*[.?!][’”]*”$/);
      expect(quotation.split('“')).toHaveLength(quotation.split('”').length);
      expect(quotation.split('‘')).toHaveLength(quotation.split(/\W’/).length);
    }
  },
);
