import { buildEvent } from '@nofri/dev/sample-data/builders';

import { buildOccurrence } from '../events/build-occurrence';
import { describeSchedule } from './schedule-text';

const ALL_DAY = { allDay: true, tz: null, start: '2027-03-03' };

test.each([
  [{ ...ALL_DAY, end: '2027-03-03' }, 'Wednesday 3 March', 'All day'],
  [{ ...ALL_DAY, end: '2027-03-05' }, 'Wednesday 3 March – Friday 5 March', 'All day'],
  [{ end: '2027-03-04T01:00' }, 'Wednesday 3 March', '10:00 – 4 Mar, 01:00'],
  [{ tz: 'Asia/Tokyo' }, 'Tuesday 2 March', '20:00 – 21:00'],
])('describeSchedule in New York: %j', (overrides, dateText, timeText) => {
  const occurrence = buildOccurrence(buildEvent(overrides), '2027-03-03', 'America/New_York');
  expect(describeSchedule(occurrence, '2027-01-30', true)).toEqual({ dateText, timeText });
});
