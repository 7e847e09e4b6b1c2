import { buildSnippet, findHighlightRanges } from './highlight';

test.each([
  ['Dentist, then dental floss', 'dent', ['Dent', 'dent']],
  ['🎂 Cafe\u0301 visit', 'café', ['Cafe\u0301']],
  ['St  Mary’s Church', "mary's st", ['St  Mary’s']],
  ['قُدَّاسٌ الأنبا', 'قداس', ['قُدَّاسٌ']],
  ['قُدَّاس الأنبا أنطونيوس', 'الانبا انطونيوس', ['الأنبا أنطونيوس']],
  ['Große Straße', 'stras', ['Straß']],
  ['Dentist', 'dentist ent', ['Dentist']],
  ['St Mark’s café', 'marks', ['Mark’s']],
  ['St Mark’s café', 'St. Mark', ['St Mark']],
  ['(St. Mark), hall', 'st mark', ['St. Mark']],
  ['Next X-rays', 'x-ray', ['X-ray']],
  ['Dentist', 'school', []],
  ['Dentist', ' ', []],
])('in %j the query %j highlights %j', (text, query, expected) => {
  const ranges = findHighlightRanges(text, query);
  expect(ranges.map(({ start, end }) => text.slice(start, end))).toEqual(expected);
});

test('a snippet surrounds the first match and is cut between words', () => {
  const text = `${'before '.repeat(50)}passport${' afterwards'.repeat(50)}`;
  expect(buildSnippet(text, 'passport')).toBe(`…before before passport${' afterwards'.repeat(9)}…`);
});

test('a snippet does not split a surrogate pair', () => {
  expect(buildSnippet(`${'🎂'.repeat(30)}xcake`, 'cake')).toBe(`…${'🎂'.repeat(19)}xcake`);
});
