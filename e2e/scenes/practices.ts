import { buildPractice, buildRoutineSeed } from '../../dev/sample-data/practices';
import { tapControls } from '../support/account';
import { getControl, tapControl } from '../support/app';

const routine = buildRoutineSeed('2027-01-30');
const options = { seed: routine };
const LONGEST_NAME = 'Prostrations and the Jesus Prayer with all the grandchildren';
const longOptions = {
  seed: {
    ...routine,
    practices: [
      ...routine.practices,
      buildPractice({ name: LONGEST_NAME, reminderTime: '20:00' }),
      buildPractice({ id: 'psalmody', name: 'Psalmody', days: [0, 3] }),
      buildPractice({ id: 'proverbs', name: 'Proverbs', type: 'bible', active: false }),
    ],
  },
};

/** Opens the Practices tab, then taps the buttons named `buttonNames`. */
async function openPractices(page, ...buttonNames) {
  await tapControls(page, 'Practices', ...buttonNames);
}

async function enableDigest(page, notificationState) {
  await page.evaluate(
    (state) => void Object.assign(window.previewServices.notifications, state),
    notificationState,
  );
  await tapControl(page, 'Settings', 'tab');
  await tapControl(page, 'Feast, fast and saint', 'switch');
  await getControl(page, /^Digest time/).scrollIntoViewIfNeeded();
}

async function denyNotifications(page) {
  await page.evaluate(() => {
    const { notifications, system } = window.previewServices;
    notifications.permission = 'denied';
    system.setForeground(false);
    system.setForeground(true);
  });
}

export const scenes = [
  { name: 'empty', open: (page) => openPractices(page) },
  { name: 'first-day', open: (page) => openPractices(page, /^Add Gospel/) },
  { name: 'today', options, open: (page) => openPractices(page) },
  {
    name: 'nothing-today',
    options: { seed: { practices: [buildPractice({ days: [1, 3] })] } },
    open: (page) => openPractices(page),
  },
  {
    name: 'long-denied',
    options: longOptions,
    async open(page) {
      await denyNotifications(page);
      await openPractices(page);
    },
  },
  {
    name: 'filter',
    options: longOptions,
    open: (page) => openPractices(page, /^Show consistency/),
  },
  {
    name: 'not-today',
    options: longOptions,
    async open(page) {
      await openPractices(page, /^Show consistency/);
      await tapControl(page, LONGEST_NAME, 'radio');
      await getControl(page, /^Proverbs/).scrollIntoViewIfNeeded();
    },
  },
  { name: 'day', options, open: (page) => openPractices(page, 'Review or correct a day') },
  {
    name: 'day-empty',
    open: (page) => openPractices(page, /^Add Gospel/, 'Review or correct a day'),
  },
  { name: 'form-error', open: (page) => openPractices(page, 'New practice', 'Save') },
  {
    name: 'form-denied',
    options,
    async open(page) {
      await denyNotifications(page);
      await openPractices(page, /^Twelfth Hour,/);
    },
  },
  { name: 'form-hours', options, open: (page) => openPractices(page, /^Twelfth Hour,/, /^Hour,/) },
  {
    name: 'form-delete',
    options,
    open: (page) => openPractices(page, /^Twelfth Hour,/, 'Delete practice'),
  },
  { name: 'agpeya', options, open: (page) => openPractices(page, 'Pray, Twelfth Hour') },
  {
    name: 'gospel',
    options,
    async open(page) {
      await openPractices(page, 'Read, Gospel of the day');
      await getControl(page, 'Mark as done').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'digest-denied',
    async open(page) {
      await enableDigest(page, { promptResult: 'denied' });
      await getControl(page, 'Open system settings').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'digest-failed',
    async open(page) {
      await enableDigest(page, { shouldFailScheduling: true });
      await getControl(page, 'Try again').first().scrollIntoViewIfNeeded();
    },
  },
];
