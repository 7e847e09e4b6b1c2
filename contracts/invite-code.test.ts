import { codeSchema, createJoinLink, formatCode } from './invite-code';

test.each([
  ['the bare code', 'K7QM4XPD'],
  ['lower case', 'k7qm4xpd'],
  ['spaces and a line break', ' k7qm 4xpd\n'],
  ['a space between all characters', 'K 7 Q M 4 X P D'],
  ['the displayed form', formatCode('K7QM4XPD')],
  ['an en dash from smart punctuation', 'k7qm–4xpd'],
  ['a full stop from a double space', 'k7qm4xpd. '],
  ['directional marks from a right-to-left chat', '\u200EK7QM-4XPD\u200F'],
  ['the join link', createJoinLink('K7QM4XPD')],
  ['a link with other case and a trailing slash', 'Nofri://Join/k7qm-4xpd/'],
  ['a message with a link', 'Join “THE CALENDAR” with K7QM-4XPD or nofri://join/K7QM4XPD.'],
  ['a message without a link', 'Join my calendar on Nofri. Your code is K7QM\u00A04XPD.'],
  ['a message that repeats the code', 'K7QM-4XPD is your Nofri code\n\nK7QM4XPD'],
])('reads the code from %s', (_name, input) => {
  expect(codeSchema.parse(input)).toBe('K7QM4XPD');
});

test.each([
  ['blank text', '  ', 'required'],
  ['seven characters', 'K7QM4XP', 'invalidCode'],
  ['nine characters', 'K7QM4XPDA', 'invalidCode'],
  ['an excluded character', 'K7QM4XP0', 'invalidCode'],
  ['a link with nine characters', 'nofri://join/K7QM4XPDA', 'invalidCode'],
  ['a message with two codes', 'Try K7QM-4XPD or ABCD-2345', 'invalidCode'],
])('rejects %s', (_name, input, expectedMessage) => {
  const { error } = codeSchema.safeParse(input);
  expect(error.issues.map((issue) => issue.message)).toEqual([expectedMessage]);
});
