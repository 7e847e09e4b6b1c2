import { describeNextObservance, getObservanceName } from './church-text';
import { listYearObservances } from './observances';

function listRanges(year, name) {
  return listYearObservances(year)
    .filter((observance) => getObservanceName(observance) === name)
    .map(({ startDate, endDate }) => [startDate, endDate]);
}

test('the Nativity covers 7 and 8 January 2028', () => {
  expect(listRanges(2028, 'Feast of the Nativity')).toEqual([['2028-01-07', '2028-01-08']]);
});

test('a year lists the Nativity Fast that ends in it and the one that starts in it', () => {
  expect(listRanges(2027, 'Nativity Fast')).toEqual([
    ['2026-11-25', '2027-01-06'],
    ['2027-11-26', '2028-01-06'],
  ]);
});

test('2026 lists no Annunciation', () => {
  expect(listRanges(2026, 'Feast of the Annunciation')).toEqual([]);
});

test('the next observance after 30 January 2027 is Jonah’s Fast', () => {
  expect(describeNextObservance('2027-01-30')).toBe('Jonah’s Fast in 23 days');
});

test('no observance is announced beyond the supported dates', () => {
  expect(describeNextObservance('2099-12-31')).toBeNull();
});
