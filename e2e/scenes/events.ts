import { buildMembership } from '../../dev/sample-data/account';
import { buildCalendar, buildEvent } from '../../dev/sample-data/builders';
import { BUSY_SEED, FAMILY_SEED, LONGEST_TITLE } from '../../dev/sample-data/family';
import { getControl, openLink, pickValue, tapControl } from '../support/app';

const options = { seed: FAMILY_SEED };
const MEMBER_NAMES = ['Bishoy', 'Mariam', 'Mina', 'Demiana', 'Kyrillos', 'Verena', 'Youssef'];
const FAMILY_NAMES = ['', 'Abdelmalak', 'Girgis', 'Hanna', 'Mansour', 'Sidhom', 'Tadros', 'Wahba'];

/** Hymns class in a shared calendar of `memberCount` members, `assigneeCount` of them assigned. */
function buildSharedOptions(memberCount, assigneeCount) {
  const names = Array.from({ length: memberCount }, (_, index) =>
    `${MEMBER_NAMES[index % 7]} ${FAMILY_NAMES[Math.floor(index / 7)]}`.trim(),
  );
  const calendar = { ...FAMILY_SEED.calendars[1], ...buildMembership(...names) };
  const event = {
    ...FAMILY_SEED.events.find(({ id }) => id === 'hymns'),
    assigneeUids: calendar.memberUids.slice(0, assigneeCount),
  };
  return { seed: { account: {}, calendars: [buildCalendar(), calendar], events: [event] } };
}

const longContentOptions = {
  seed: {
    calendars: [buildCalendar({ name: 'Sunday school servants of St Mark’s East', hidden: true })],
    events: [
      buildEvent({
        id: 'hymns',
        title: LONGEST_TITLE,
        start: '2027-01-30T22:00',
        end: '2027-01-31T01:30',
        tz: 'America/Argentina/Buenos_Aires',
        rrule: 'FREQ=WEEKLY;INTERVAL=2;BYDAY=MO,WE,SA;UNTIL=20271231T025959Z',
        reminders: [0, 45, 120, 1440, 40_320],
        location: 'St Mark’s Coptic Orthodox Church, upper hall, 427 West Side Avenue, Jersey City',
        notes: 'Bring the attendance books.\nAsk Abouna about the retreat.',
      }),
    ],
  },
};

const hiddenCalendarOptions = {
  seed: {
    ...FAMILY_SEED,
    calendars: FAMILY_SEED.calendars.map((calendar) => ({
      ...calendar,
      hidden: calendar.id === 'family',
    })),
  },
};

/** Opens Hymns class and taps the buttons of `controlNames` in turn. */
async function openEditor(page, ...controlNames) {
  await openLink(page, 'nofri://event/hymns/2027-01-30');
  await getControl(page, 'Save').waitFor();
  for (const name of controlNames) await tapControl(page, name);
}

async function openSearch(page, query) {
  await tapControl(page, 'Search');
  await page.getByRole('searchbox').fill(query);
}

export const scenes = [
  { name: 'new', options, open: (page) => tapControl(page, 'Add event') },
  { name: 'edit', options: buildSharedOptions(3, 1), open: openEditor },
  { name: 'copy', options, open: (page) => openEditor(page, 'Duplicate event') },
  { name: 'long-content', options: longContentOptions, open: openEditor },
  {
    name: 'long-content-end',
    options: longContentOptions,
    async open(page) {
      await openEditor(page);
      await getControl(page, 'Delete event').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'all-day',
    options,
    async open(page) {
      await openEditor(page);
      await tapControl(page, 'All-day', 'switch');
      await pickValue(page, 'Start date', '2028-02-29');
      await tapControl(page, /^Repeat,/);
      await tapControl(page, 'Every year on 29 February', 'radio');
    },
  },
  {
    name: 'errors',
    options,
    async open(page) {
      await openEditor(page);
      await getControl(page, 'Title', 'textbox').clear();
      await getControl(page, 'Location', 'textbox').fill('Church hall, '.repeat(16));
      await pickValue(page, 'End time', '15:00');
      await tapControl(page, 'Save');
    },
  },
  {
    name: 'save-failed',
    options,
    async open(page) {
      await tapControl(page, 'Add event');
      await getControl(page, 'Title', 'textbox').fill('Dentist');
      await page.evaluate(() => (window.previewServices.storage.remainingWriteCount = 0));
      await tapControl(page, 'Save');
    },
  },
  {
    name: 'calendar',
    options: hiddenCalendarOptions,
    open: (page) => openEditor(page, /^Calendar,/),
  },
  { name: 'time-zone', options, open: (page) => openEditor(page, /^Time zone,/) },
  { name: 'repeat', options, open: (page) => openEditor(page, /^Repeat,/) },
  {
    name: 'repeat-weekly',
    options,
    async open(page) {
      await openEditor(page, /^Repeat,/, /^Custom…/);
      await getControl(page, 'Interval', 'textbox').fill('2');
      await tapControl(page, 'On a date', 'radio');
    },
  },
  {
    name: 'repeat-monthly',
    options,
    async open(page) {
      await openEditor(page);
      await pickValue(page, 'Start date', '2027-02-26');
      await tapControl(page, /^Repeat,/);
      await tapControl(page, /^Custom…/);
      await getControl(page, 'Frequency', 'combobox').selectOption('monthly');
      await tapControl(page, 'After…', 'radio');
      await getControl(page, 'Number of times', 'textbox').fill('1000');
    },
  },
  { name: 'reminder', options, open: (page) => openEditor(page, 'Add reminder') },
  { name: 'reminder-custom', options, open: (page) => openEditor(page, 'Add reminder', 'Custom…') },
  {
    name: 'notifications-denied',
    options,
    async open(page) {
      await page.evaluate(() => (window.previewServices.notifications.promptResult = 'denied'));
      await openEditor(page, 'Add reminder');
      await tapControl(page, '1 hour before', 'radio');
      await getControl(page, 'Open system settings').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'removed',
    options,
    async open(page) {
      await openEditor(page);
      await openLink(page, 'nofri://event/hymns/2027-02-13');
      await getControl(page, 'Start date, Sat 13 Feb').waitFor();
      await tapControl(page, 'Delete event');
      await tapControl(page, 'All events');
    },
  },
  { name: 'many-assignees', options: buildSharedOptions(50, 12), open: openEditor },
  {
    name: 'assignee-list',
    options: buildSharedOptions(50, 12),
    open: (page) => openEditor(page, 'Choose who is assigned'),
  },
  {
    name: 'delete-scope',
    options,
    async open(page) {
      await openLink(page, 'nofri://event/hymns/2027-02-13');
      await tapControl(page, 'Delete event');
    },
  },
  { name: 'undo', options, open: (page) => openEditor(page, 'Delete event', 'This event') },
  { name: 'discard', options, open: (page) => openEditor(page, 'Duplicate event', 'Cancel') },
  { name: 'search-empty', options, open: (page) => openSearch(page, '') },
  { name: 'search', options, open: (page) => openSearch(page, 'dent') },
  { name: 'search-busy', options: { seed: BUSY_SEED }, open: (page) => openSearch(page, 'i') },
  { name: 'search-past', options: hiddenCalendarOptions, open: (page) => openSearch(page, 'u') },
  { name: 'search-no-results', options, open: (page) => openSearch(page, 'piano') },
  {
    name: 'search-hidden',
    options: hiddenCalendarOptions,
    open: (page) => openSearch(page, 'swim'),
  },
];
