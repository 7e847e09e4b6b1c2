import { preventNumberBreaks, preventRangeBreaks, splitWords } from './line-breaks';

test.each([
  [1, ['Sunday school trip']],
  [2, ['Sunday', 'school trip']],
  [5, ['Sunday', 'school', 'trip']],
])('splitWords with maxSegmentCount %i keeps every word whole', (maxSegmentCount, expected) => {
  expect(splitWords('Sunday school  trip', maxSegmentCount)).toEqual(expected);
});

test('a date range can wrap at its dash, but not between a day and its month', () => {
  expect(preventNumberBreaks('22 – 24 February')).toBe('22 – 24\u00A0February');
});

test('every verse range of a reference gets a word joiner', () => {
  expect(preventRangeBreaks('Sirach 1:22–26, 28–30')).toBe('Sirach 1:22–\u206026, 28–\u206030');
});
