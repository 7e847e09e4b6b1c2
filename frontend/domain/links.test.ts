import { buildLink, parseLink } from './links';

test.each([
  { screen: 'practices' },
  { screen: 'digest', date: '2027-01-30' },
  { screen: 'event', eventId: 'a1', occurrenceDate: '2027-01-30' },
  { screen: 'join', code: 'K7QM4XTD' },
])('a link to $screen survives a round trip', (target) => {
  expect(parseLink(buildLink(target))).toEqual(target);
});

test('upper case, a trailing slash and a query are accepted', () => {
  expect(parseLink('NOFRI://JOIN/K7QM4XTD/?source=qr')).toEqual({
    screen: 'join',
    code: 'K7QM4XTD',
  });
});

test.each([
  'nofri://day/2027-02-30',
  'nofri://day',
  'nofri://event/a1',
  'nofri://join',
  'nofri://%zz',
])('%s is malformed', (url) => {
  expect(parseLink(url)).toBeNull();
});
