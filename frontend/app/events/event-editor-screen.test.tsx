import { buildMembership } from '@nofri/dev/sample-data/account';
import { buildCalendar } from '@nofri/dev/sample-data/builders';
import {
  listStoredEvents,
  openEditor,
  openNewEditor,
  saveAndReadEvent,
} from '@nofri/dev/testing/editor';
import {
  advanceTime,
  openLink,
  pickValue,
  pressControl,
  renderApp,
  restartApp,
  setSwitch,
  typeText,
} from '@nofri/dev/testing/render-app';
import { fireEvent, screen } from '@testing-library/react-native';

async function selectUnit(label, value, index) {
  const picker = screen.getByLabelText(label);
  const nativeEvent = { newValue: value, newIndex: index, position: index };
  fireEvent(picker, picker.props.onSelect ? 'select' : 'change', { nativeEvent });
  await advanceTime();
}

test('acceptance check 2: a double tap on 3 March adds Dentist, which survives a restart', async () => {
  const services = await renderApp({ now: '2027-03-01T12:00:00Z' });
  const cell = screen.getByRole('button', { name: /^Wednesday 3 March 2027/ });
  fireEvent.press(cell);
  fireEvent.press(cell);
  await advanceTime();
  await typeText('Title', 'Dentist');
  await pressControl('Save');
  await restartApp(services);
  await pressControl(/^Wednesday 3 March 2027/);
  await screen.findByText('Dentist');
  const [firstText] = screen.getAllByText(/^(Dentist|24 Meshir 1743)$/);
  expect(firstText).toHaveTextContent('Dentist');
});

test('a new event focuses the title and starts at the next full hour', async () => {
  await openNewEditor();
  expect(screen.getByLabelText('Title')).toHaveProp('autoFocus', true);
  expect(screen.getByLabelText('Start time, 10:00 am')).toBeOnTheScreen();
});

test('a new event defaults to the calendar of the previous one', async () => {
  await openNewEditor();
  await typeText('Title', 'Swim');
  await pressControl('Calendar, Personal');
  await pressControl('Family', 'radio');
  await pressControl('Save');
  await pressControl('Add event');
  expect(screen.getByLabelText('Calendar, Family')).toBeOnTheScreen();
});

test('a blank title is not saved', async () => {
  const services = await openNewEditor();
  await typeText('Title', '  ');
  await pressControl('Save');
  expect(screen.getByText('Enter a title.')).toBeOnTheScreen();
  expect(await listStoredEvents(services)).toEqual([]);
});

test.each([
  ['Title', 120],
  ['Location', 200],
  ['Notes', 5000],
])('%s over %i UTF-16 units shows its error and is not cut', async (label, max) => {
  const text = '🎉'.repeat(max / 2 + 1);
  await openEditor();
  await typeText(label, text);
  await pressControl('Save');
  expect(screen.getByText(`This is 2 over the limit of ${max} characters.`)).toBeOnTheScreen();
  expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
});

test('pasted line breaks are kept in the notes only', async () => {
  const services = await openEditor();
  await typeText('Title', 'Hymns\r\nclass\n');
  await typeText('Notes', 'Bread\nOil');
  expect(await saveAndReadEvent(services)).toMatchObject({
    title: 'Hymns class',
    notes: 'Bread\nOil',
  });
});

test('moving the start moves the end, the Coptic dates and the weekly repeat', async () => {
  await openEditor({ rrule: 'FREQ=WEEKLY;BYDAY=WE' });
  await pickValue('Start date', '2027-03-09');
  await pickValue('Start time', '23:30');
  expect(screen.getByLabelText('End time, 12:30 am')).toBeOnTheScreen();
  expect(screen.getByText('30 Meshir')).toBeOnTheScreen();
  expect(screen.getByText('1 Paremhotep')).toBeOnTheScreen();
  expect(screen.getByText('Every week on Tuesday')).toBeOnTheScreen();
});

test('correcting a mistaken start date restores the end date of the repeat', async () => {
  await openEditor({ rrule: 'FREQ=WEEKLY;BYDAY=WE;UNTIL=20270317' });
  await pickValue('Start date', '2027-05-19');
  await pickValue('Start date', '2027-03-03');
  expect(screen.getByLabelText(/^Repeat,/)).toHaveAccessibleName(/17 Mar/);
});

test('correcting a mistaken start date restores the chosen last weekday', async () => {
  await openEditor();
  await pickValue('Start date', '2027-02-26');
  await pressControl(/^Repeat,/);
  await pressControl(/last Friday/, 'radio');
  await pickValue('Start date', '2027-02-19');
  await pickValue('Start date', '2027-02-26');
  expect(screen.getByLabelText(/^Repeat,/)).toHaveAccessibleName(/last Friday/);
});

test('an end before the start blocks Save until it is corrected', async () => {
  await openEditor();
  await pickValue('End time', '09:00');
  await pressControl('Save');
  expect(screen.getByText('The event can’t end before it starts.')).toBeOnTheScreen();
  await pickValue('Start time', '08:00');
  expect(screen.queryByText('The event can’t end before it starts.')).toBeNull();
});

test('an all-day event stores dates without a zone, and its reminder names 9:00', async () => {
  const services = await openEditor({ reminders: [1440] });
  await setSwitch('All-day', true);
  expect(screen.getByText('1 day before at 9:00 am')).toBeOnTheScreen();
  expect(await saveAndReadEvent(services)).toMatchObject({
    allDay: true,
    start: '2027-03-03',
    end: '2027-03-03',
    tz: null,
  });
});

test('changing the time zone keeps the wall time and shows the local one', async () => {
  const services = await openEditor();
  await pressControl('Time zone, New York');
  await typeText('City or country', 'egypt');
  await pressControl('Cairo, Egypt · GMT+2', 'radio');
  expect(screen.getByText('Starts Wed 3 Mar at 3:00 am where you are.')).toBeOnTheScreen();
  expect(await saveAndReadEvent(services)).toMatchObject({
    start: '2027-03-03T10:00',
    tz: 'Africa/Cairo',
  });
});

test('reminders come from presets or a custom value, up to five', async () => {
  const services = await openEditor({ reminders: [0, 5, 10, 15] });
  await pressControl('Remove reminder, 5 min before');
  await pressControl('Add reminder');
  await pressControl('1 hour before', 'radio');
  await pressControl('Add reminder');
  await pressControl('Custom…');
  await typeText('How long before', '٢');
  await selectUnit('Unit', 'weeks', 3);
  await pressControl('Done');
  expect(screen.queryByLabelText('Add reminder')).toBeNull();
  expect((await saveAndReadEvent(services)).reminders).toEqual([0, 10, 15, 60, 20_160]);
});

test('the first reminder asks for permission, and a refusal shows the banner', async () => {
  const { notifications } = await openEditor();
  notifications.promptResult = 'denied';
  await pressControl('Add reminder');
  await pressControl('1 hour before', 'radio');
  expect(notifications.promptCount).toBe(1);
  expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
});

test('a custom repeat stores its interval, monthly mode and count', async () => {
  const services = await openEditor();
  await pressControl(/^Repeat,/);
  await pressControl(/^Custom…/);
  await typeText('Interval', '2');
  await selectUnit('Frequency', 'monthly', 2);
  await pressControl('On the first Wednesday', 'radio');
  await pressControl('After…', 'radio');
  await typeText('Number of times', '6');
  await pressControl('Done');
  const { rrule } = await saveAndReadEvent(services);
  expect(rrule.split(';').sort()).toEqual(['BYDAY=1WE', 'COUNT=6', 'FREQ=MONTHLY', 'INTERVAL=2']);
});

test('a custom repeat shows each error beside its field', async () => {
  await openEditor();
  await pressControl(/^Repeat,/);
  await pressControl(/^Custom…/);
  await typeText('Interval', '0');
  await pressControl('Wednesday', 'checkbox');
  await pressControl('On a date', 'radio');
  await pickValue('Last day', '2027-03-02');
  expect(screen.getAllByRole('alert').map(({ props }) => props.children)).toEqual([
    'Enter a number from 1 to 99.',
    'Choose at least one day.',
    'The repeat can’t end before the event starts.',
  ]);
  expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
});

test.each([
  ['2028-02-29', 'Every year on 29 February', /it falls on 28 February/],
  ['2027-09-11', 'Every Coptic year on 6 Nasie', /it falls on 5 Nasie/],
])('yearly_leap_day: the editor explains a yearly repeat from %s', async (date, choice, note) => {
  await openEditor();
  await pickValue('Start date', date);
  await pressControl(/^Repeat,/);
  await pressControl(choice, 'radio');
  expect(screen.getByText(note)).toBeOnTheScreen();
});

test('a rule that the editor cannot express survives an edit of other fields', async () => {
  const rrule = 'FREQ=MONTHLY;BYMONTHDAY=3,17';
  const services = await openEditor({ rrule });
  expect(screen.getByLabelText('Repeat, Custom repeat')).toBeOnTheScreen();
  await pickValue('Start time', '12:00');
  await pressControl('Save');
  await pressControl('All events');
  expect(await listStoredEvents(services)).toMatchObject([{ rrule, start: '2027-03-03T12:00' }]);
});

describe('on a shared calendar', () => {
  function openSharedEvent(memberCount, assigneeUids) {
    const names = Array.from({ length: memberCount - 1 }, (_, index) => `Member ${index + 1}`);
    const shared = buildCalendar({
      id: 'choir',
      name: 'Choir',
      ...buildMembership('Mariam', ...names),
    });
    return openEditor(
      { calendarId: 'choir', assigneeUids },
      { seed: { account: {}, calendars: [buildCalendar(), shared] } },
    );
  }

  test('chips assign and unassign members', async () => {
    const services = await openSharedEvent(3, ['mariam']);
    await pressControl('Assign to Mariam', 'checkbox');
    await pressControl('Assign to Member 2', 'checkbox');
    expect((await saveAndReadEvent(services)).assigneeUids).toEqual(['member 2']);
  });

  test('one of 50 members is assigned through a search', async () => {
    const services = await openSharedEvent(50, []);
    await pressControl('Choose who is assigned');
    await typeText('Search members', '49');
    await pressControl('Member 49', 'checkbox');
    await pressControl('Done');
    expect((await saveAndReadEvent(services)).assigneeUids).toEqual(['member 49']);
  });

  test.each([
    ['an edit', [], false],
    ['an added event', ['Duplicate event'], true],
  ])('%s (after %j) is pushed with shouldNotify %s', async (_, controlNames, shouldNotify) => {
    const { account } = await openSharedEvent(3, []);
    for (const name of controlNames) await pressControl(name);
    await typeText('Title', 'Rehearsal');
    await pressControl('Save');
    await advanceTime(2000);
    const pushes = account.requests.filter(({ name }) => name === 'pushEvents');
    expect(pushes).toMatchObject([{ input: [{ title: 'Rehearsal', shouldNotify }] }]);
  });

  test('moving the event to another calendar clears its assignees', async () => {
    const services = await openSharedEvent(3, ['member 1']);
    await pressControl('Calendar, Choir');
    await pressControl('Personal', 'radio');
    expect(await saveAndReadEvent(services)).toMatchObject({
      calendarId: 'personal',
      assigneeUids: [],
    });
  });
});

test('Cancel asks before discarding changes', async () => {
  const services = await openEditor();
  await typeText('Title', 'Doctor');
  await pressControl('Cancel');
  await pressControl('Keep editing');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Doctor');
  await pressControl('Cancel');
  await pressControl('Discard');
  expect(screen.queryByLabelText('Title')).toBeNull();
  expect(await listStoredEvents(services)).toMatchObject([{ title: 'Dentist' }]);
});

test('Cancel does not ask after every change has been reverted', async () => {
  await openEditor();
  await typeText('Location', 'Park Street');
  await typeText('Location', '');
  await setSwitch('All-day', true);
  await setSwitch('All-day', false);
  await pressControl('Cancel');
  expect(screen.queryByLabelText('Title')).toBeNull();
});

test('a link to another event opens above the draft without changing it', async () => {
  const services = await openEditor();
  await pressControl('Cancel');
  await pressControl('Add event');
  await typeText('Title', 'Swim');
  await openLink(services, 'nofri://event/dentist/2027-03-03');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Dentist');
  await pressControl('Cancel');
  await pressControl('Save');
  expect(await listStoredEvents(services)).toMatchObject([{ title: 'Swim' }, { title: 'Dentist' }]);
});
