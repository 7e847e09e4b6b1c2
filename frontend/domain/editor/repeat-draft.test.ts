import { buildRrule } from '../events/repeat-rule';
import { createRepeatDraft, listRepeatChoices, toRepeatOptions } from './repeat-draft';

const SUNDAY = 0;
const schedule = { allDay: true, start: '2027-02-26', tz: null };

test('fourth_weekday: the choices offer both the fourth and the last Friday', () => {
  expect(listRepeatChoices(null, schedule, SUNDAY).map(({ label }) => label)).toEqual([
    'Does not repeat',
    'Every day',
    'Every week on Friday',
    'Every month on day 26',
    'Every month on the fourth Friday',
    'Every month on the last Friday',
    'Every year on 26 February',
    'Every Coptic year on 19 Meshir',
  ]);
});

test.each([
  ['FREQ=WEEKLY', 'Every week on Friday'],
  ['FREQ=DAILY;COUNT=4', 'Every day, 4 times'],
  ['FREQ=MONTHLY;BYMONTHDAY=1,26', 'Custom repeat'],
])('the current rule %s is listed once and unchanged', (rrule, label) => {
  const choices = listRepeatChoices(rrule, schedule, SUNDAY);
  expect(choices.filter((choice) => choice.label === label)).toEqual([{ label, rrule }]);
});

test.each([
  'FREQ=WEEKLY;INTERVAL=2;BYDAY=SU,FR;WKST=MO',
  'FREQ=MONTHLY;BYDAY=-1FR;COUNT=999',
  'FREQ=DAILY;UNTIL=20270303',
])('an unedited draft rebuilds %s', (rrule) => {
  const options = toRepeatOptions(createRepeatDraft(rrule, schedule, SUNDAY));
  expect(buildRrule(options, schedule).split(';').sort()).toEqual(rrule.split(';').sort());
});

test('an interval added to a weekly rule counts weeks from firstWeekday', () => {
  const draft = createRepeatDraft('FREQ=WEEKLY;BYDAY=SU,FR', schedule, SUNDAY);
  expect(buildRrule(toRepeatOptions({ ...draft, intervalText: '٢' }), schedule)).toContain(
    'WKST=SU',
  );
});
