import { buildEvent } from '@nofri/dev/sample-data/builders';

import { buildSearchIndex, getMatchedField, getSearchExcerpt, searchEvents } from './search-events';

function findHits(events, query, today = '2027-03-20') {
  return searchEvents(buildSearchIndex(events, { today, timeZone: 'America/New_York' }), query);
}

test.each(['قداس', 'الانبا انطونيوس'])('arabic_search_normalization: %s matches', (query) => {
  expect(findHits([buildEvent({ title: 'قُدَّاس الأنبا أنطونيوس' })], query)).toHaveLength(1);
});

test.each([
  ['St Mark’s café', 'marks', 1],
  ['St Mark’s café', 'St. Mark', 1],
  ['St Mark’s café', 'St.Mark', 1],
  ['St Marks café', '“mark’s”, cafe?', 1],
  ['School drop off', 'drop-off', 1],
  ['X-ray', 'xray', 1],
  ['قداس العيد', 'قداس، العيد؟', 1],
  ['Orthodox prayer', 'x-ray', 0],
  ['Room 10, 30 chairs', '10:30', 0],
])('punctuation: the title %j and the query %j give %i hits', (title, query, expectedCount) => {
  expect(findHits([buildEvent({ title })], query)).toHaveLength(expectedCount);
});

describe('fields', () => {
  const event = buildEvent({
    title: 'Mina’s dentist',
    location: 'Café Street',
    notes: 'Bring the\nX-rays',
  });

  test.each([
    ['DENT', 'title', null],
    ["  dentist   mina's ", 'title', null],
    ['cafe', 'location', 'Café Street'],
    ['dentist x-ray', 'notes', 'Bring the X-rays'],
  ])('"%s" matches in the %s', (query, expectedField, expectedExcerpt) => {
    const [hit] = findHits([event], query);
    expect(getMatchedField(hit, query)).toBe(expectedField);
    expect(getSearchExcerpt(hit, query)).toBe(expectedExcerpt);
  });

  test.each(['', '  ', 'dentist school', 'dentistcafe', '.*'])('"%s" matches nothing', (query) => {
    expect(findHits([event], query)).toEqual([]);
  });
});

test.each([
  [{ rrule: 'FREQ=WEEKLY' }, '2027-03-24T10:00', false],
  [{ rrule: 'FREQ=DAILY' }, '2027-03-20T10:00', false],
  [{ rrule: 'FREQ=WEEKLY', exdates: ['2027-03-24'] }, '2027-03-31T10:00', false],
  [{ rrule: 'FREQ=WEEKLY', end: '2027-03-06T10:00' }, '2027-03-17T10:00', false],
  [{ rrule: 'FREQ=DAILY', tz: 'Australia/Sydney' }, '2027-03-20T19:00', false],
  [{ rrule: 'FREQ=YEARLY;INTERVAL=25' }, '2052-03-03T10:00', false],
  [{ rrule: 'FREQ=WEEKLY;COUNT=2' }, '2027-03-10T10:00', true],
  [{ rrule: 'FREQ=DAILY', cutoffDate: '2027-03-06' }, '2027-03-05T10:00', true],
  [{ rrule: 'FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30' }, '2027-03-03T10:00', true],
])('the series %j appears once, at %s', (overrides, start, isPast) => {
  expect(findHits([buildEvent(overrides)], 'dent')).toMatchObject([
    { occurrence: { start }, isPast },
  ]);
});

test('upcoming hits ascend, then past hits descend', () => {
  const events = ['2027-01-01', '2027-05-01', '2027-03-19', '2027-03-20'].map((date) =>
    buildEvent({ allDay: true, start: date, end: date, tz: null }),
  );
  expect(findHits(events, 'dent').map(({ occurrence }) => occurrence.start)).toEqual([
    '2027-03-20',
    '2027-05-01',
    '2027-03-19',
    '2027-01-01',
  ]);
});

test('a rebuilt index follows a change of date', () => {
  const events = [buildEvent({ rrule: 'FREQ=WEEKLY' })];
  expect(findHits(events, 'dent', '2027-03-10')[0].occurrence.start).toBe('2027-03-10T10:00');
  expect(findHits(events, 'dent', '2027-03-11')[0].occurrence.start).toBe('2027-03-17T10:00');
});

test('a deleted event and a series without occurrences are not found', () => {
  const events = [
    buildEvent({ deleted: true }),
    buildEvent({ rrule: 'FREQ=DAILY', cutoffDate: '2027-03-03' }),
  ];
  expect(findHits(events, 'dent')).toEqual([]);
});
