import { parseCount } from './parse-count';

test.each(['45', ' 45 ', '045', '٤٥', '۴۵', '４５', '\u200f٤٥'])('parses %j as 45', (text) => {
  expect(parseCount(text)).toBe(45);
});

test.each(['', ' ', '1.5', '1,5', '١٫٥', '-1', '1e3', '0x10', '4 5', 'ten'])(
  'rejects %j',
  (text) => {
    expect(parseCount(text)).toBeNaN();
  },
);
