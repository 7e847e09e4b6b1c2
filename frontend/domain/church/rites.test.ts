import { getChurchDay } from './church-day';
import { fromCopticDate } from './coptic-date';
import { getLitany, getTune } from './rites';

test.each([
  ['Palm Sunday', '2027-04-25', 'hosanna'],
  ['the Cross inside Lent', '2027-03-19', 'hosanna'],
  ['Holy Tuesday on 29 Paremhotep', '2026-04-07', 'mournful'],
  ['the Annunciation when kept', '2027-04-07', 'festal'],
  ['16 Thoout', '2026-09-26', 'festal'],
  ['6 Tobe', '2027-01-14', 'festal'],
  ['7 Tobe', '2027-01-15', 'annual'],
  ['29 Hathor', '2026-12-08', 'festal'],
  ['29 Tobe', '2027-02-06', 'annual'],
  ['Jonah’s Fast', '2027-02-22', 'lenten'],
  ['Lazarus Saturday', '2027-04-24', 'annual'],
  ['27 Koiahk', '2027-01-05', 'koiahk'],
  ['the Paramoun of the Nativity', '2027-01-06', 'annual'],
])('the tune of %s (%s) is %s', (_name, date, expected) => {
  expect(getTune(getChurchDay(date))).toBe(expected);
});

test.each([
  [2, 9, 'waters'],
  [2, 10, 'plants'],
  [5, 10, 'plants'],
  [5, 11, 'fruits'],
  [10, 11, 'fruits'],
  [10, 12, 'waters'],
])('the litany of month %i, day %i is %s', (month, day, expected) => {
  expect(getLitany(getChurchDay(fromCopticDate({ year: 1743, month, day })))).toBe(expected);
});
