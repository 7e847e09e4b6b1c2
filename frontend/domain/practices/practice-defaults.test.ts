import { buildDefaultContent, changePracticeKind } from './practice-defaults';

const firstHour = buildDefaultContent({ type: 'agpeya_hour', agpeyaHour: 'first' });
const ninthHourKind = { type: 'agpeya_hour', agpeyaHour: 'ninth' };

test('a default name and reminder time follow the hour', () => {
  expect(changePracticeKind({ ...firstHour, reminderTime: '06:00' }, ninthHourKind)).toMatchObject({
    name: 'Ninth Hour',
    reminderTime: '15:00',
  });
});

test('a name and reminder time that the user chose are kept', () => {
  const choices = { name: 'With the children', reminderTime: '06:45' };
  expect(changePracticeKind({ ...firstHour, ...choices }, ninthHourKind)).toMatchObject(choices);
});
