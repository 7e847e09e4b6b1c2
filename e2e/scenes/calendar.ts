import { BUSY_SEED, FAMILY_SEED } from '../../dev/sample-data/family';
import { openLink, tapControl } from '../support/app';

const options = { seed: FAMILY_SEED };

async function openView(page, date, mode) {
  await openLink(page, `nofri://day/${date}`);
  await tapControl(page, mode, 'radio');
}

async function openYear(page) {
  await tapControl(page, /^\w+ 2027, /);
}

export const scenes = [
  { name: 'first-launch', options: { seed: { settings: { isHintDismissed: false } } } },
  { name: 'month', options },
  { name: 'month-six-rows', options, open: (page) => openView(page, '2027-05-02', 'Month') },
  {
    name: 'month-busy',
    options: { seed: BUSY_SEED },
    open: (page) => openView(page, '2027-01-30', 'Month'),
  },
  {
    name: 'month-coptic',
    options,
    open: (page) => page.getByLabel('Coptic', { exact: true }).tap(),
  },
  {
    name: 'month-nasie',
    options: { seed: { settings: { calendarSystem: 'coptic' } } },
    open: (page) => openView(page, '2027-09-08', 'Month'),
  },
  {
    name: 'month-unreadable-data',
    async open(page) {
      await page.evaluate(() => localStorage.setItem('nofri/events/00', '{'));
      await page.reload();
      await page.getByRole('alert').waitFor();
    },
  },
  { name: 'week', options, open: (page) => openView(page, '2027-01-30', 'Week') },
  {
    name: 'week-busy',
    options: { seed: BUSY_SEED },
    open: (page) => openView(page, '2027-01-30', 'Week'),
  },
  { name: 'week-holy-week', open: (page) => openView(page, '2027-04-27', 'Week') },
  { name: 'week-last', open: (page) => openView(page, '2099-12-31', 'Week') },
  { name: 'day', options, open: (page) => openView(page, '2027-01-30', 'Day') },
  { name: 'day-empty', open: (page) => openView(page, '2027-03-19', 'Day') },
  {
    name: 'day-busy',
    options: { seed: BUSY_SEED },
    open: (page) => openView(page, '2027-01-30', 'Day'),
  },
  { name: 'year', open: openYear },
  {
    name: 'year-observances',
    async open(page) {
      await openYear(page);
      await tapControl(page, 'Feasts and fasts', 'radio');
    },
  },
  {
    name: 'year-picker',
    async open(page) {
      await openYear(page);
      await tapControl(page, 'Go to year');
    },
  },
  { name: 'settings', open: (page) => tapControl(page, 'Settings', 'tab') },
  {
    name: 'settings-week-start',
    async open(page) {
      await tapControl(page, 'Settings', 'tab');
      await tapControl(page, /^Week starts on/);
    },
  },
  {
    name: 'launch-error',
    async open(page) {
      await page.addInitScript(() => {
        window.previewOptions = { shouldFailReads: true };
      });
      await page.reload();
      await page.getByText('Something went wrong').waitFor();
    },
  },
];
