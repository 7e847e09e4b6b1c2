import { getSeptuagintNumber } from './psalm-numbers';

test.each([
  [8, 1, 8],
  [9, 1, 9],
  [10, 1, 9],
  [11, 1, 10],
  [51, 1, 50],
  [113, 1, 112],
  [114, 1, 113],
  [115, 1, 113],
  [116, 9, 114],
  [116, 10, 115],
  [117, 1, 116],
  [146, 1, 145],
  [147, 11, 146],
  [147, 12, 147],
  [148, 1, 148],
])('Hebrew psalm %i, verse %i, is in Septuagint psalm %i', (psalm, verse, expected) => {
  expect(getSeptuagintNumber(psalm, verse)).toBe(expected);
});
