import { readTsv } from '@nofri/dev/testing/read-tsv';

import { serializeReferences } from '../domain/scripture/references';
import occasions from './lectionary/occasions.json';
import readingSets from './lectionary/reading-sets.json';
import { getGospelOfDay, getReadings } from './readings';

function listReferences(date, serviceId, type) {
  const service = getReadings(date).services.find(({ service }) => service === serviceId);
  return service.readings
    .filter((reading) => reading.type === type)
    .map(({ refs }) => serializeReferences(refs));
}

test.each([2026, 2027, 2028])('the readings of %i equal those of CopticChurch.net', (year) => {
  const expectedRows = readTsv(__dirname, `fixtures/readings-${year}.tsv`);
  const actualRows = expectedRows.map((row) => ({
    ...row,
    reference: listReferences(row.date, row.service, row.type).join('; '),
  }));
  expect(expectedRows.length).toBeGreaterThan(2500);
  expect(actualRows).toEqual(expectedRows);
});

test.each(readTsv(__dirname, 'fixtures/coptic-reader-keys.tsv'))(
  '$date has the set that Coptic Reader names $occasion',
  ({ date, key }) => {
    expect(getReadings(date).key).toBe(key);
  },
);

test('536 occasions share 221 sets, each stored once', () => {
  const setKeys = new Set(Object.values(occasions).map(({ setKey }) => setKey));
  const distinctSets = new Set(Object.values(readingSets).map((set) => JSON.stringify(set)));
  expect(Object.keys(occasions)).toHaveLength(536);
  expect(setKeys).toEqual(new Set(Object.keys(readingSets)));
  expect([setKeys.size, distinctSets.size]).toEqual([221, 221]);
});

test('an occasion that shares its set keeps its own key and name', () => {
  expect(getReadings('2027-02-15')).toEqual({
    key: 'feast/presentation',
    name: 'Presentation in the Temple',
    services: getReadings('2027-01-14').services,
  });
});

test('lent_readings: the first Monday of Lent has prophecies and no Vespers', () => {
  const date = '2027-03-08';
  expect(getReadings(date).services.map(({ service }) => service)).toEqual(['matins', 'liturgy']);
  expect(listReferences(date, 'matins', 'prophecy')).toEqual([
    'EXO 2:23-25; EXO 3:1-5',
    'ISA 1:2-18',
  ]);
  expect(listReferences(date, 'liturgy', 'gospel')).toEqual(['MRK 9:33-50']);
});

test('reading_spans_chapters: the Acts of 1 November 2026 is one reading', () => {
  expect(listReferences('2026-11-01', 'liturgy', 'acts')).toEqual(['ACT 15:36-41; ACT 16:1-5']);
});

test.each([
  ['an ordinary day', '2027-01-30', 'LUK 12:32-44'],
  ['Palm Sunday, the last of its Liturgy’s four', '2027-04-25', 'JHN 12:12-19'],
  ['Covenant Thursday, whose Liturgy is not its last service', '2027-04-29', 'MAT 26:20-29'],
  ['Good Friday, which has no Liturgy', '2027-04-30', 'JHN 19:38-42'],
])('the Gospel of the day on %s', (_description, date, expected) => {
  expect(serializeReferences(getGospelOfDay(date).refs)).toBe(expected);
});
