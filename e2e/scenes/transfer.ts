import {
  buildIcsEvent,
  buildIcsFile,
  generateIcsFile,
  SCHOOL_ICS_FILE,
} from '../../dev/sample-data/calendar-files';
import { FAMILY_SEED, LONGEST_TITLE } from '../../dev/sample-data/family';
import { buildPractice } from '../../dev/sample-data/practices';
import { formatBackup } from '../../frontend/domain/backup/backup-file';
import { DEFAULT_SETTINGS } from '../../frontend/domain/settings/settings';
import { tapControl } from '../support/app';
import { chooseFile, openBackup, openImport, openRestore } from '../support/transfer';

const options = { seed: FAMILY_SEED };

const SNAPSHOT = {
  ...FAMILY_SEED,
  settings: DEFAULT_SETTINGS,
  createdAt: '2027-01-12T18:00:00.000Z',
};
const BACKUP_FILE = formatBackup({
  ...SNAPSHOT,
  practiceData: { practices: [buildPractice()], logs: [] },
});

const LONG_FILE_NAME =
  'St Mark Sunday school servants_c9f0e1d2a3b4c5d6e7f8091a2b3c4d5e@group.calendar.example.com.ics';
const TRUNCATED_ICS_FILE = buildIcsFile([
  buildIcsEvent('SUMMARY:Hymns class', 'DTSTART:20270203T180000', 'RRULE:FREQ=WEEKLY'),
  buildIcsEvent(`UID:${FAMILY_SEED.events[0].id}`, 'DTSTART:20270103T080000'),
  buildIcsEvent(`SUMMARY:${LONGEST_TITLE}`, 'DTSTART:20270204T180000'),
]).slice(0, -30);

async function openPreview(page, name = 'school.ics', text = SCHOOL_ICS_FILE) {
  await openImport(page);
  await chooseFile(page, name, text);
}

async function openBackupPreview(page, text = BACKUP_FILE) {
  await openRestore(page);
  await chooseFile(page, 'Nofri backup 2027-01-12.json', text);
}

async function limitWrites(page, writeCount) {
  await page.evaluate((count) => {
    window.previewServices.storage.remainingWriteCount = count;
  }, writeCount);
}

/** Lets `writeCount` writes finish, and leaves the next one pending. */
async function suspendWrites(page, writeCount) {
  await page.evaluate((count) => {
    let remainingCount = count;
    window.previewServices.storage.setItem = () =>
      remainingCount-- > 0 ? Promise.resolve() : new Promise(() => undefined);
  }, writeCount);
}

async function reinstallWithSnapshot(page) {
  await page.addInitScript((text) => {
    localStorage.clear();
    window.previewDocuments = { 'snapshot/calendar.json': text };
  }, formatBackup(SNAPSHOT));
  await page.reload();
  await page.getByRole('alert').waitFor();
}

export const scenes = [
  { name: 'import', open: openImport },
  { name: 'import-zip', open: (page) => openPreview(page, 'export.zip', 'PK') },
  { name: 'import-empty', open: (page) => openPreview(page, 'work.ics', buildIcsFile([])) },
  { name: 'import-preview', options, open: (page) => openPreview(page) },
  {
    name: 'import-preview-long',
    options,
    async open(page) {
      await openPreview(page, LONG_FILE_NAME, TRUNCATED_ICS_FILE);
      await tapControl(page, 'A new calendar', 'radio');
      await page.getByLabel('Calendar name').fill('');
    },
  },
  {
    name: 'import-skipped',
    async open(page) {
      await openPreview(page);
      await tapControl(page, '2 more can’t be imported');
    },
  },
  {
    name: 'import-progress',
    async open(page) {
      await openPreview(page, 'parish.ics', generateIcsFile(3000));
      await suspendWrites(page, 120);
      await tapControl(page, 'Import 3,000 events');
      await page.locator('[role="progressbar"]:not([aria-valuenow="0"])').waitFor();
    },
  },
  {
    name: 'import-summary',
    async open(page) {
      await openPreview(page);
      await tapControl(page, 'Import 3 events');
    },
  },
  {
    name: 'import-failed',
    async open(page) {
      await openPreview(page, LONG_FILE_NAME, TRUNCATED_ICS_FILE);
      await limitWrites(page, 1);
      await tapControl(page, 'Import 2 events');
    },
  },
  { name: 'backup', options, open: openBackup },
  {
    name: 'backup-failed',
    options,
    async open(page) {
      await page.evaluate(() => {
        const { files, system } = window.previewServices;
        files.documents.shouldFail = true;
        files.cache.shouldFail = true;
        system.setForeground(false);
        system.setForeground(true);
      });
      await openBackup(page);
      await tapControl(page, 'Save a backup');
    },
  },
  { name: 'restore-offer', open: reinstallWithSnapshot },
  {
    name: 'restore-offer-discard',
    async open(page) {
      await reinstallWithSnapshot(page);
      await tapControl(page, 'Dismiss');
    },
  },
  { name: 'restore', open: openRestore },
  { name: 'restore-damaged', open: (page) => openBackupPreview(page, BACKUP_FILE.slice(0, 500)) },
  { name: 'restore-preview', open: (page) => openBackupPreview(page) },
  {
    name: 'restore-failed',
    async open(page) {
      await openBackupPreview(page);
      await limitWrites(page, 0);
      await tapControl(page, 'Restore');
    },
  },
  {
    name: 'restore-summary',
    async open(page) {
      await openBackupPreview(page);
      await tapControl(page, 'Restore');
    },
  },
];
