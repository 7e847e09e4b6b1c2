import { buildPractice, buildPracticeLog } from '@nofri/dev/sample-data/practices';
import fc from 'fast-check';

import { addDays, getWeekday, listDates } from '../dates/iso-date';
import { ALL_WEEKDAYS, applyPracticeContent } from './practice';
import { buildChecklist } from './practice-log';
import { countStreakDays } from './streak';

function buildLogs(datesById) {
  return new Map(Object.entries(datesById).map(([id, dates]) => [id, buildPracticeLog(id, dates)]));
}

function editPractice(practice, changes, effectiveDate) {
  return applyPracticeContent(practice, { ...practice, ...changes }, effectiveDate);
}

const mondayWednesdayFriday = buildPractice({ days: [1, 3, 5], startDate: '2027-01-04' });
const firstWeek = ['2027-01-04', '2027-01-06', '2027-01-08'];

test.each([
  ['today is still open', firstWeek, '2027-01-11', 3],
  ['today is ticked', [...firstWeek, '2027-01-11'], '2027-01-11', 4],
  ['yesterday was missed', firstWeek, '2027-01-12', 0],
])('streak_unscheduled_days: %s', (_, doneDates, today, expected) => {
  const logs = buildLogs({ prayer: doneDates });
  expect(countStreakDays([mondayWednesdayFriday], logs, today)).toBe(expected);
});

test('streak_schedule_edit: a change to daily does not turn earlier days into misses', () => {
  const practices = [editPractice(mondayWednesdayFriday, { days: ALL_WEEKDAYS }, '2027-01-09')];
  const logs = buildLogs({ prayer: firstWeek });
  expect(countStreakDays(practices, logs, '2027-01-09')).toBe(3);
  expect(buildChecklist(practices, logs, '2027-01-05')).toEqual([]);
  expect(buildChecklist(practices, logs, '2027-01-07')).toEqual([]);
  expect(buildChecklist(practices, logs, '2027-01-09')).toHaveLength(1);
});

test('paused days do not break a streak', () => {
  const paused = editPractice(buildPractice(), { active: false }, '2027-01-03');
  const resumed = editPractice(paused, { active: true }, '2027-04-01');
  const logs = buildLogs({ prayer: ['2027-01-01', '2027-01-02', '2027-04-01'] });
  expect(countStreakDays([resumed], logs, '2027-04-02')).toBe(3);
});

test('for all practices, a day counts only when everything scheduled on it is done', () => {
  const practices = [buildPractice(), buildPractice({ id: 'gospel' })];
  const logs = buildLogs({
    prayer: ['2027-01-01', '2027-01-02', '2027-01-03'],
    gospel: ['2027-01-01', '2027-01-03'],
  });
  expect(countStreakDays(practices, logs, '2027-01-03')).toBe(1);
});

test('adding a practice keeps the streak of all practices', () => {
  const practices = [buildPractice(), buildPractice({ id: 'gospel', startDate: '2027-01-03' })];
  const logs = buildLogs({ prayer: ['2027-01-01', '2027-01-02'] });
  expect(countStreakDays(practices, logs, '2027-01-03')).toBe(2);
});

test('ticks count in whatever order they were made', () => {
  const datesNewestFirst = listDates({ startDate: '2027-01-01', endDate: '2027-03-31' }).reverse();
  expect(
    countStreakDays([buildPractice()], buildLogs({ prayer: datesNewestFirst }), '2027-03-31'),
  ).toBe(90);
});

test('ten unbroken years count 3,652 days', () => {
  const range = { startDate: '2017-01-01', endDate: '2026-12-31' };
  const practices = [buildPractice({ startDate: range.startDate })];
  expect(countStreakDays(practices, buildLogs({ prayer: listDates(range) }), '2027-01-01')).toBe(
    3652,
  );
});

test('the streak equals a day-by-day count for any edits and misses', () => {
  const dates = listDates({ startDate: '2027-01-01', endDate: addDays('2027-01-01', 99) });
  const weekdays = fc.subarray(ALL_WEEKDAYS);
  const history = fc.record({
    initialDays: weekdays,
    daysByEditDate: fc.dictionary(fc.constantFrom(...dates), weekdays, { maxKeys: 4 }),
    missedDates: fc.subarray(dates, { maxLength: 3 }),
  });

  function listEdits({ initialDays, daysByEditDate }) {
    return [[dates[0], initialDays], ...Object.entries(daysByEditDate).sort()];
  }

  function countByDay(histories, today) {
    let dayCount = 0;
    for (const date of dates.filter((candidate) => candidate <= today)) {
      const scheduled = histories.filter((entry) =>
        listEdits(entry)
          .findLast(([editDate]) => editDate <= date)[1]
          .includes(getWeekday(date)),
      );
      const isMissed = scheduled.some(({ missedDates }) => missedDates.includes(date));
      if (scheduled.length > 0 && !isMissed) dayCount += 1;
      if (isMissed && date < today) dayCount = 0;
    }
    return dayCount;
  }

  fc.assert(
    fc.property(
      fc.array(history, { maxLength: 3 }),
      fc.constantFrom(...dates),
      (histories, today) => {
        const practices = histories.map((entry, index) =>
          listEdits(entry).reduce(
            (practice, [date, days]) => editPractice(practice, { days }, date),
            buildPractice({ id: String(index) }),
          ),
        );
        const logs = buildLogs(
          histories.map(({ missedDates }) => dates.filter((date) => !missedDates.includes(date))),
        );
        expect(countStreakDays(practices, logs, today)).toBe(countByDay(histories, today));
      },
    ),
  );
});
