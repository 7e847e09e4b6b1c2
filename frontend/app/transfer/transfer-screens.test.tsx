import { buildPickedFile } from '@nofri/dev/fakes/files';
import { buildCalendar, buildEvent } from '@nofri/dev/sample-data/builders';
import {
  buildIcsFile,
  generateIcsFile,
  SCHOOL_ICS_FILE,
} from '@nofri/dev/sample-data/calendar-files';
import { buildPractice } from '@nofri/dev/sample-data/practices';
import {
  advanceTime,
  createTestServices,
  pressControl,
  renderApp,
  restartApp,
  resumeApp,
  setSwitch,
  typeText,
} from '@nofri/dev/testing/render-app';
import { screen } from '@testing-library/react-native';

const seed = { calendars: [buildCalendar()], events: [buildEvent()], practices: [buildPractice()] };

async function chooseFile(services, name, text) {
  services.files.pickedFile = buildPickedFile(name, text);
  await pressControl('Choose a file');
}

async function openImport() {
  await pressControl('Calendars', 'tab');
  await pressControl('Import a calendar file');
}

async function openBackup() {
  await pressControl('Settings', 'tab');
  await pressControl('Backup and restore');
}

describe('import', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp({ seed });
    await openImport();
  });

  test('previews a file, and writes only after confirmation', async () => {
    services.storage.writtenKeys = [];
    await chooseFile(services, 'school.ics', SCHOOL_ICS_FILE);
    expect(screen.getByText('30 January 2027 to 19 February 2027')).toBeOnTheScreen();
    expect(services.storage.writtenKeys).toEqual([]);

    await pressControl('Import 3 events');
    expect(screen.getByText('Your events are in “School”.')).toBeOnTheScreen();
    expect(screen.getByText(/It repeats more than once a day/)).toBeOnTheScreen();
  });

  test('offers the same calendar, and nothing new, for a file imported before', async () => {
    await chooseFile(services, 'school.ics', SCHOOL_ICS_FILE);
    await pressControl('Personal', 'radio');
    await pressControl('Import 3 events');
    await pressControl('Done');
    await openImport();
    await pressControl('Choose a file');
    expect(screen.getByRole('radio', { name: 'Personal' })).toBeChecked();
    expect(screen.getByRole('button', { name: 'Nothing new to import' })).toBeDisabled();
  });

  test('requires a name for a new calendar', async () => {
    await chooseFile(services, 'school.ics', SCHOOL_ICS_FILE);
    await typeText('Calendar name', ' ');
    await pressControl('Import 3 events');
    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  });

  test('completes an import that a failed write stopped, in the same calendar', async () => {
    await chooseFile(services, 'parish.ics', generateIcsFile(40));
    services.storage.remainingWriteCount = 4;
    await pressControl('Import 40 events');
    expect(screen.getByText(/^Saved \d+ of 40\./)).toBeOnTheScreen();

    services.storage.remainingWriteCount = Infinity;
    await pressControl('Import the rest');
    await pressControl('Done');
    expect(screen.getAllByRole('switch', { name: 'Show Parish' })).toHaveLength(1);
  });

  test.each([
    ['export.zip', 'PK', /^Unpack it first/],
    ['notes.txt', 'Buy oil', 'That isn’t a calendar file'],
    ['empty.ics', buildIcsFile([]), 'No events to import'],
  ])('explains why %s gives nothing', async (name, text, expectedMessage) => {
    await chooseFile(services, name, text);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('stays ready when the picker is cancelled', async () => {
    await pressControl('Choose a file');
    expect(screen.getByRole('button', { name: 'Choose a file' })).toBeEnabled();
  });
});

describe('export', () => {
  async function exportPersonalCalendar(cacheFaults) {
    const { files } = await renderApp({ seed });
    Object.assign(files.cache, cacheFaults);
    await pressControl('Calendars', 'tab');
    await pressControl(/^Personal,/);
    await pressControl('Export as a file');
    return files;
  }

  test('shows that it is busy until a slow file is shared', async () => {
    const files = await exportPersonalCalendar({ delayMilliseconds: 1000 });
    expect(screen.getByLabelText('Preparing the file')).toBeOnTheScreen();
    await advanceTime(2000);
    expect(files.sharedFiles).toEqual([
      {
        path: 'exports/Personal.ics',
        mimeType: 'text/calendar',
        text: expect.stringContaining('SUMMARY:Dentist'),
      },
    ]);
  });

  test('reports a file that could not be written', async () => {
    await exportPersonalCalendar({ shouldFail: true });
    expect(screen.getByText(/^The file couldn’t be created/)).toBeOnTheScreen();
  });
});

describe('backup', () => {
  test('has practices only in the one file that the user asks for, and never in the snapshot', async () => {
    const services = await renderApp({ seed });
    await openBackup();
    await pressControl('Save a backup');
    await setSwitch('Include practices', true);
    await resumeApp(services);
    await pressControl('Save a backup');
    await pressControl('Save a backup');

    const { sharedFiles, documents } = services.files;
    expect(sharedFiles.map(({ text }) => text.includes('Jesus Prayer'))).toEqual([
      false,
      true,
      false,
    ]);
    const snapshotText = new TextDecoder().decode(await documents.get('snapshot/calendar.json'));
    expect(snapshotText).toContain('Dentist');
    expect(snapshotText).not.toContain('Jesus Prayer');
    expect(documents.putCount).toBe(1);
  });

  test('shows a failed snapshot until a retry succeeds', async () => {
    const services = await renderApp({ seed });
    services.files.documents.shouldFail = true;
    await resumeApp(services);
    await openBackup();
    expect(screen.getByText('The automatic copy is out of date')).toBeOnTheScreen();

    services.files.documents.shouldFail = false;
    await pressControl('Try again');
    expect(screen.queryByText('The automatic copy is out of date')).not.toBeOnTheScreen();
  });

  test('says why a file from a newer version changes nothing', async () => {
    const services = await renderApp({ seed });
    await openBackup();
    await pressControl(/^Restore from a file/);
    services.storage.writtenKeys = [];
    await chooseFile(services, 'backup.json', '{"format":"nofri-backup","version":2}');
    expect(screen.getByText('This backup needs a newer version of Nofri')).toBeOnTheScreen();
    expect(services.storage.writtenKeys).toEqual([]);
  });
});

describe('a fresh install that finds a snapshot', () => {
  beforeEach(async () => {
    const previousServices = await renderApp({ seed });
    await resumeApp(previousServices);
    await restartApp({ ...createTestServices(), files: previousServices.files });
  });

  test('restores it after showing what it holds', async () => {
    await pressControl('See what’s in it');
    expect(screen.getByText('1 event')).toBeOnTheScreen();
    await pressControl('Restore');
    expect(screen.getByText('1 event was added or updated.')).toBeOnTheScreen();
    await pressControl('Done');
    expect(screen.queryByText('Bring back your calendars?')).not.toBeOnTheScreen();
  });

  test('discards it only after confirmation', async () => {
    await pressControl('Dismiss');
    await pressControl('Cancel');
    await pressControl('Dismiss');
    await pressControl('Discard the copy');
    expect(screen.queryByText('Bring back your calendars?')).not.toBeOnTheScreen();
  });
});
