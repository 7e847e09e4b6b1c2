import { createRepeatOptions } from './repeat-options';
import {
  describeMonthlyMode,
  describeRepeat,
  getRepeatNote,
  validateRepeatOptions,
} from './repeat-text';

const COPTIC_YEARLY = 'RSCALE=COPTIC;FREQ=YEARLY;SKIP=BACKWARD';
const LEAP_DAY_YEARLY = 'FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=-1';

test.each([
  [null, '2027-02-26', 'Does not repeat'],
  ['FREQ=DAILY;COUNT=1', '2027-02-26', 'Every day, once'],
  ['FREQ=WEEKLY;COUNT=6', '2027-02-26', 'Every week on Friday, 6 times'],
  ['FREQ=WEEKLY;INTERVAL=2;BYDAY=SU,WE,FR', '2027-02-26', 'Every 2 weeks on Wed, Fri and Sun'],
  ['FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR', '2027-02-26', 'Every week on weekdays'],
  ['FREQ=MONTHLY;UNTIL=20271226', '2027-02-26', 'Every month on day 26, until 26 December 2027'],
  ['FREQ=MONTHLY;BYDAY=4FR', '2027-02-26', 'Every month on the fourth Friday'],
  ['FREQ=YEARLY', '2027-02-26', 'Every year on 26 February'],
  [LEAP_DAY_YEARLY, '2029-02-28', 'Every year on 29 February'],
  [COPTIC_YEARLY, '2026-06-15', 'Every Coptic year on 8 Paone'],
  ['FREQ=MONTHLY;BYMONTHDAY=1,26;COUNT=4', '2027-02-26', 'Custom repeat, 4 times'],
])('%s from %s reads "%s"', (rrule, start, expected) => {
  expect(describeRepeat(rrule, { allDay: true, start, tz: null })).toBe(expected);
});

test('a monthly mode has a label of its own', () => {
  expect(describeMonthlyMode('lastWeekday', '2027-02-26')).toBe('On the last Friday');
});

test.each([
  [LEAP_DAY_YEARLY, '2028-02-29', 'In years without 29 February, it falls on 28 February.'],
  [COPTIC_YEARLY, '2027-09-11', 'In years without 6 Nasie, it falls on 5 Nasie.'],
  [COPTIC_YEARLY, '2028-09-10', null],
  ['FREQ=MONTHLY', '2027-01-31', 'Months with fewer than 31 days are skipped.'],
  ['FREQ=MONTHLY', '2027-01-28', null],
  [
    'FREQ=WEEKLY;BYDAY=MO',
    '2027-02-26',
    'It starts on Friday 26 February, then repeats on the days you chose.',
  ],
])('%s from %s has the note %j', (rrule, start, expected) => {
  expect(getRepeatNote(rrule, { allDay: true, start, tz: null })).toBe(expected);
});

test.each([
  [{ interval: 99, ending: { type: 'count', count: 999 } }, {}],
  [{ ending: { type: 'date', date: '2027-02-26' } }, {}],
  [{ interval: 0 }, { interval: 'Enter a number from 1 to 99.' }],
  [{ interval: NaN }, { interval: 'Enter a number from 1 to 99.' }],
  [{ weekdays: [] }, { weekdays: 'Choose at least one day.' }],
  [{ ending: { type: 'count', count: 1000 } }, { ending: 'Enter a number from 1 to 999.' }],
  [
    { ending: { type: 'date', date: '2027-02-25' } },
    { ending: 'The repeat can’t end before the event starts.' },
  ],
])('options with %j have the errors %j', (overrides, expected) => {
  const options = { ...createRepeatOptions('weekly', '2027-02-26', 1), ...overrides };
  expect(validateRepeatOptions(options, '2027-02-26')).toEqual(expected);
});
