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
  typeText,
} from '@nofri/dev/testing/render-app';
import { fireEvent, screen } from '@testing-library/react-native';

import { expandOccurrences } from '@/domain/events/occurrences';

const MARCH = { startDate: '2027-03-01', endDate: '2027-03-31', timeZone: 'America/New_York' };
const UNEDITED_SERIES = '03 Dentist, 10 Dentist, 17 Dentist, 24 Dentist, 31 Dentist';

function openThirdOccurrence() {
  return openEditor({ rrule: 'FREQ=WEEKLY;BYDAY=WE' }, { date: '2027-03-17' });
}

/** Returns the day and title of each stored occurrence in March. */
async function describeMarch(services) {
  return expandOccurrences(await listStoredEvents(services), MARCH)
    .map(({ start, event }) => `${start.slice(8, 10)} ${event.title}`)
    .join(', ');
}

test('acceptance check 3: deleting this and following on the third Wednesday keeps the first two', async () => {
  const services = await openThirdOccurrence();
  await pressControl('Delete event');
  await pressControl('This and following events');
  await openLink(services, 'nofri://day/2027-03-01');
  await pressControl('Month', 'radio');
  const cells = screen.getAllByLabelText(/^Wednesday \d+ March 2027.*1 event$/);
  expect(cells).toHaveLength(2);
  expect(cells[0]).toHaveAccessibleName(/^Wednesday 3 March/);
  expect(cells[1]).toHaveAccessibleName(/^Wednesday 10 March/);
});

test.each([
  ['This event', '03 Dentist, 10 Dentist, 17 Doctor, 24 Dentist, 31 Dentist'],
  ['This and following events', '03 Dentist, 10 Dentist, 17 Doctor, 24 Doctor, 31 Doctor'],
  ['All events', '03 Doctor, 10 Doctor, 17 Doctor, 24 Doctor, 31 Doctor'],
])('Save applies to "%s"', async (scope, expected) => {
  const services = await openThirdOccurrence();
  await typeText('Title', 'Doctor');
  await pressControl('Save');
  await pressControl(scope);
  expect(await describeMarch(services)).toBe(expected);
});

test.each([
  ['This event', '03 Dentist, 10 Dentist, 24 Dentist, 31 Dentist'],
  ['This and following events', '03 Dentist, 10 Dentist'],
  ['All events', ''],
])('Undo reverts the deletion of "%s"', async (scope, expected) => {
  const services = await openThirdOccurrence();
  await pressControl('Delete event');
  await pressControl(scope);
  expect(await describeMarch(services)).toBe(expected);
  await pressControl('Undo');
  expect(await describeMarch(services)).toBe(UNEDITED_SERIES);
});

test('closing the scope dialog returns to the draft', async () => {
  const services = await openThirdOccurrence();
  await typeText('Title', 'Doctor');
  await pressControl('Save');
  await pressControl('Close');
  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
  expect(await describeMarch(services)).toBe(UNEDITED_SERIES);
});

test('Save without changes closes without a dialog or a write', async () => {
  const services = await openThirdOccurrence();
  services.storage.remainingWriteCount = 0;
  await pressControl('Save');
  expect(screen.queryByLabelText('Title')).toBeNull();
});

test('Duplicate saves an editable copy and leaves the original', async () => {
  const services = await openEditor({ location: 'Park Street' });
  await pressControl('Duplicate event');
  await pickValue('Start date', '2027-03-05');
  await pressControl('Save');
  expect(await listStoredEvents(services)).toMatchObject([
    { id: 'dentist', start: '2027-03-03T10:00' },
    { title: 'Dentist', start: '2027-03-05T10:00', location: 'Park Street' },
  ]);
});

test.each([
  ['2027-03-10', '03 Dentist, 10 Dentist, 10 Doctor, 24 Dentist, 24 Doctor'],
  ['2027-03-09', '03 Dentist, 09 Doctor, 10 Dentist, 23 Doctor, 24 Dentist'],
])('a copy of a series that starts on %s has the remaining dates', async (startDate, expected) => {
  const series = { rrule: 'FREQ=WEEKLY;COUNT=4', exdates: ['2027-03-17'] };
  const services = await openEditor(series, { date: '2027-03-10' });
  await pressControl('Duplicate event');
  await typeText('Title', 'Doctor');
  await pickValue('Start date', startDate);
  expect(screen.getByLabelText(/^Repeat,/)).toHaveAccessibleName(/3 times/);
  await pressControl('Save');
  expect(await describeMarch(services)).toBe(expected);
});

test('saving into a hidden calendar says so and offers to show it', async () => {
  await openNewEditor({ seed: { calendars: [buildCalendar({ hidden: true })] } });
  await typeText('Title', 'Swim');
  await pressControl('Save');
  expect(screen.getByText('Saved to “Personal”, which is hidden.')).toBeOnTheScreen();
  await pressControl('Show');
  expect(screen.getByLabelText(/^Today, Saturday 30 January.*1 event$/)).toBeOnTheScreen();
});

test('an event whose calendar is missing is saved once another is chosen', async () => {
  const services = await openEditor({ calendarId: 'deleted' });
  await typeText('Title', 'Doctor');
  await pressControl('Save');
  expect(screen.getByText(/^That calendar is no longer on this phone/)).toBeOnTheScreen();
  await pressControl('Calendar, Choose');
  await pressControl('Family', 'radio');
  expect(await saveAndReadEvent(services)).toMatchObject({ title: 'Doctor', calendarId: 'family' });
});

test('a double press on Save writes the event once', async () => {
  const { storage } = await openNewEditor();
  await typeText('Title', 'Swim');
  const saveButton = screen.getByRole('button', { name: 'Save' });
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await advanceTime();
  expect(storage.writtenKeys.filter((key) => key.startsWith('nofri/events/'))).toHaveLength(1);
});

test('a failed write shows an error and keeps the draft for a retry', async () => {
  const services = await openNewEditor();
  await typeText('Title', 'Swim');
  services.storage.remainingWriteCount = 0;
  await pressControl('Save');
  expect(screen.getByText('The event couldn’t be saved')).toBeOnTheScreen();
  services.storage.remainingWriteCount = Infinity;
  expect(await saveAndReadEvent(services)).toMatchObject({ title: 'Swim' });
});

test.each([
  [['Save', 'This event'], '03 Dentist, 10 Dentist, 17 Doctor, 24 Dentist, 31 Dentist'],
  [['Save', 'All events'], '03 Doctor, 10 Doctor, 17 Doctor, 24 Doctor, 31 Doctor'],
  [['Cancel', 'Discard'], UNEDITED_SERIES],
])('%j after a partly written split leaves no duplicate', async (controlNames, expected) => {
  const services = await openThirdOccurrence();
  await pressControl('Cancel');
  // An id in another shard than the series makes the split two writes.
  services.createId = () => '00000000-0000-4000-8000-000000000000';
  await openLink(services, 'nofri://event/dentist/2027-03-17');
  await typeText('Title', 'Doctor');
  await pressControl('Save');
  services.storage.remainingWriteCount = 1;
  await pressControl('This event');
  expect(await describeMarch(services)).toContain('17 Dentist, 17 Doctor');

  services.storage.remainingWriteCount = Infinity;
  for (const name of controlNames) await pressControl(name);
  await advanceTime();
  expect(await describeMarch(services)).toBe(expected);
});

test('closing the editor between the two writes of a move keeps the event', async () => {
  const services = await openEditor({}, { seed: { settings: { lastCalendarId: 'family' } } });
  const { setItem } = services.storage;
  let resumeWrite;
  const resumption = new Promise((resolve) => (resumeWrite = resolve));
  jest
    .spyOn(services.storage, 'setItem')
    .mockImplementationOnce(setItem)
    .mockImplementationOnce((key, value) => resumption.then(() => setItem(key, value)));

  await pressControl('Calendar, Personal');
  await pressControl('Family', 'radio');
  for (const name of ['Save', 'Cancel', 'Discard']) await pressControl(name);
  expect(await listStoredEvents(services)).toHaveLength(2);
  resumeWrite();
  await advanceTime();
  expect(await listStoredEvents(services)).toMatchObject([{ calendarId: 'family' }]);
});

test('a failed deletion shows an error and keeps the editor open', async () => {
  const services = await openEditor();
  services.storage.remainingWriteCount = 0;
  await pressControl('Delete event');
  expect(screen.getByText('The event couldn’t be deleted')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Undo')).toBeNull();
});

test('a failed Undo can be retried', async () => {
  const services = await openEditor();
  await pressControl('Delete event');
  services.storage.remainingWriteCount = 0;
  await pressControl('Undo');
  services.storage.remainingWriteCount = Infinity;
  await pressControl('Try again');
  expect(await describeMarch(services)).toBe('03 Dentist');
});

describe('when a second editor changes the open series', () => {
  async function deleteBehindDraft(scope) {
    const services = await openThirdOccurrence();
    await typeText('Title', 'Doctor');
    await openLink(services, 'nofri://event/dentist/2027-03-10');
    await pressControl('Delete event');
    await pressControl(scope);
    return services;
  }

  test('the draft of a removed series is saved as a new event', async () => {
    const services = await deleteBehindDraft('All events');
    expect(screen.getByText('This event has just been removed')).toBeOnTheScreen();
    await pressControl('Save');
    expect(await describeMarch(services)).toBe('17 Doctor, 24 Doctor, 31 Doctor');
  });

  test('saving the draft does not restore a deleted occurrence', async () => {
    const services = await deleteBehindDraft('This event');
    await pressControl('Save');
    await pressControl('All events');
    expect(await describeMarch(services)).toBe('03 Doctor, 17 Doctor, 24 Doctor, 31 Doctor');
  });
});
