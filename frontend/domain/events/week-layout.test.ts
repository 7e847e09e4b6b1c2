import { buildEvent } from '@nofri/dev/sample-data/builders';

import { expandOccurrences } from './occurrences';
import { buildWeekLayout } from './week-layout';

const WEEK = { startDate: '2027-03-01', endDate: '2027-03-07', timeZone: 'UTC' };

/** Each interval is "MM-DD/MM-DD" or "MM-DDTHH:mm/MM-DDTHH:mm" in 2027. */
function buildLayout(...intervals) {
  const events = intervals.map((interval) => {
    const [start, end] = interval.split('/').map((value) => `2027-${value}`);
    const allDay = !start.includes('T');
    return buildEvent({ allDay, start, end, tz: allDay ? null : 'UTC' });
  });
  return buildWeekLayout(expandOccurrences(events, WEEK), WEEK);
}

function listMondayColumns(...times) {
  const { days } = buildLayout(...times.map((time) => `03-01T${time.replace('/', '/03-01T')}`));
  return days[0].blocks.map(({ columnIndex, columnCount }) => `${columnIndex}/${columnCount}`);
}

test('an empty week has seven days and no lane', () => {
  expect(buildLayout()).toMatchObject({
    days: Array(7).fill({ blocks: [] }),
    bars: [],
    laneCount: 0,
  });
});

test('overlapping blocks share columns and reuse a free one', () => {
  expect(listMondayColumns('09:00/12:00', '09:30/10:30', '10:30/11:30', '12:00/13:00')).toEqual([
    '0/2',
    '1/2',
    '1/2',
    '0/1',
  ]);
});

test('short blocks overlap by their minimum duration', () => {
  expect(listMondayColumns('09:00/09:00', '09:10/09:15')).toEqual(['0/2', '1/2']);
});

test('a short block before midnight stays inside its day', () => {
  const { days } = buildLayout('03-01T23:50/03-02T00:00');
  expect(days.flatMap(({ blocks }) => blocks)).toMatchObject([
    { startMinute: 1410, endMinute: 1440, continuesAfter: false },
  ]);
});

test('an overnight event is cut at midnight', () => {
  const { days } = buildLayout('03-02T22:00/03-03T04:00');
  expect(days[1].blocks).toMatchObject([
    { startMinute: 1320, endMinute: 1440, continuesBefore: false, continuesAfter: true },
  ]);
  expect(days[2].blocks).toMatchObject([
    { startMinute: 0, endMinute: 240, continuesBefore: true, continuesAfter: false },
  ]);
});

test('bars are clipped to the week and packed into the first free lane', () => {
  expect(buildLayout('02-26/03-02', '03-02/03-02', '03-03/03-03', '03-03/03-10')).toMatchObject({
    bars: [
      { startDayIndex: 0, dayCount: 2, laneIndex: 0, continuesBefore: true, continuesAfter: false },
      { startDayIndex: 1, dayCount: 1, laneIndex: 1 },
      { startDayIndex: 2, dayCount: 5, laneIndex: 0, continuesBefore: false, continuesAfter: true },
      { startDayIndex: 2, dayCount: 1, laneIndex: 1 },
    ],
    laneCount: 2,
  });
});

test('a timed event of 24 hours or more is a bar', () => {
  const { days, bars } = buildLayout('03-05T17:00/03-07T12:00');
  expect(bars).toMatchObject([{ startDayIndex: 4, dayCount: 3 }]);
  expect(days.flatMap(({ blocks }) => blocks)).toEqual([]);
});
