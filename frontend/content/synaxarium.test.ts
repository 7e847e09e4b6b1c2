import { toCopticDate } from '../domain/church/coptic-date';
import { listDates } from '../domain/dates/iso-date';
import arabicTitles from './arabic-titles.json';
import { getSynaxariumEntry } from './synaxarium';

const leapYearDates = listDates({ startDate: '2026-09-11', endDate: '2027-09-11' }).map(
  toCopticDate,
);
const saints = leapYearDates.flatMap(({ month, day }) => getSynaxariumEntry(month, day).saints);

test('366 days hold 868 commemorations, each with an epithet and a text of its own', () => {
  expect(leapYearDates).toHaveLength(366);
  expect(new Set(saints.map(({ id }) => id)).size).toBe(868);
  expect(new Set(saints.map(({ text }) => text)).size).toBe(868);
  expect(saints.filter(({ epithet, text }) => !epithet || !text)).toEqual([]);
});

test('no entry exceeds 300 words', () => {
  expect(saints.filter(({ text }) => text.split(/\s+/).length > 300)).toEqual([]);
});

test('every commemoration has an Arabic title for search', () => {
  expect(new Set(Object.keys(arabicTitles))).toEqual(new Set(saints.map(({ id }) => id)));
});

test('the saint of the day comes first, although the source lists him third', () => {
  expect(getSynaxariumEntry(1, 1).saints[0]).toMatchObject({
    id: 'martyrdom-of-saint-bartholomew-the-apostle',
    name: 'St Bartholomew the Apostle',
  });
});

test('a day that does not exist is rejected', () => {
  expect(() => getSynaxariumEntry(13, 7)).toThrow('copticMonth 13 and copticDay 7');
});
