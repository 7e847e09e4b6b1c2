import { buildPractice, buildPracticeLog } from '@nofri/dev/sample-data/practices';

import { buildChartDays, describeChart, listMonthLabels } from './chart';

const THURSDAY = '2027-01-28';
const practices = ['prayer', 'gospel'].map((id) => buildPractice({ id, startDate: '2027-01-25' }));
const logs = new Map([
  ['prayer', buildPracticeLog('prayer', ['2027-01-25', '2027-01-26'])],
  ['gospel', buildPracticeLog('gospel', ['2027-01-25'])],
]);
const days = buildChartDays(practices, logs, THURSDAY, 0);

test('the chart tells unscheduled, done, partly done, missed and open days apart', () => {
  expect(days.slice(-5).map(({ status }) => status)).toEqual([
    'unscheduled',
    'complete',
    'partial',
    'missed',
    'open',
  ]);
});

test.each([
  [0, '2026-11-08', 4],
  [1, '2026-11-09', 3],
  [6, '2026-11-07', 5],
])('with first weekday %i, twelve columns run from %s to today', (firstWeekday, date, rowIndex) => {
  const chartDays = buildChartDays(practices, logs, THURSDAY, firstWeekday);
  expect(chartDays[0]).toMatchObject({ date, columnIndex: 0, rowIndex: 0 });
  expect(chartDays.at(-1)).toMatchObject({ date: THURSDAY, columnIndex: 11, rowIndex });
});

test('each month labels the first column that starts in it', () => {
  expect(listMonthLabels(days)).toEqual([
    { columnIndex: 0, text: 'Nov' },
    { columnIndex: 4, text: 'Dec' },
    { columnIndex: 8, text: 'Jan' },
  ]);
});

test('a month that has only the first column gets no label', () => {
  const labels = listMonthLabels(buildChartDays(practices, logs, '2027-03-19', 0));
  expect(labels.map(({ text }) => text)).toEqual(['Jan', 'Feb', 'Mar']);
});

test('the summary counts every day except an open today', () => {
  expect(describeChart(days)).toBe(
    'The last 12 weeks: 1 day done, 1 partly done, 1 missed and 78 with nothing planned.',
  );
});
