import { SAMPLE_INVITE } from '../../dev/sample-data/account';
import { FAMILY_SEED } from '../../dev/sample-data/family';
import { FULL_CALENDAR_SEED, SHARED_SEED, UNSAVED_SEED } from '../../dev/sample-data/shared-family';
import { getControl, openLink, tapControl } from '../support/app';
import { createAccountOptions, tapControls } from '../support/account';

const local = { seed: FAMILY_SEED };
const shared = createAccountOptions(SHARED_SEED);
const full = createAccountOptions(FULL_CALENDAR_SEED);
const unsaved = createAccountOptions(UNSAVED_SEED);
const offline = createAccountOptions(
  { ...SHARED_SEED, pendingEventIds: ['lunch'] },
  { isOnline: false },
);

function createScene(name, options, ...controlNames) {
  return { name, options, open: (page) => tapControls(page, 'Calendars', ...controlNames) };
}

function createInviteScene(name, script) {
  return createScene(`invite-${name}`, createAccountOptions(SHARED_SEED, script), /^Family,/);
}

function createLinkScene(name, options, link) {
  return { name, options, open: (page) => openLink(page, `nofri://${link}`) };
}

export const scenes = [
  createScene('list-fresh', {}),
  createScene('list', shared),
  createScene('list-offline', offline),
  createScene(
    'list-failed',
    createAccountOptions(SHARED_SEED, { failures: { listCalendars: 'timeout' } }),
  ),
  createScene(
    'list-problems',
    createAccountOptions(UNSAVED_SEED, { failures: { listCalendars: 'unauthenticated' } }),
  ),
  createScene('list-longest', full),
  createScene('form', {}, 'New calendar'),
  createScene('form-error', {}, 'New calendar', 'Save'),
  createScene('form-longest', full, /^Servants/, 'Edit calendar'),
  createScene('local', local, /^Family,/),
  createScene('local-share', local, /^Family,/, /^Share this calendar/),
  createScene('owner', shared, /^Family,/),
  createScene('owner-delete', shared, /^Family,/, 'Delete calendar'),
  createScene('owner-leave', shared, /^Family,/, 'Leave calendar'),
  createScene('owner-remove-member', shared, /^Family,/, 'Remove Bishoy'),
  createScene('member', shared, /^Sunday school,/),
  createScene('full', full, /^Servants/),
  createScene('full-members', full, /^Servants/, 'Show all 50 members'),
  createScene('invite-offline', offline, /^Family,/),
  createInviteScene('loading', { stalledRequests: ['readInvite'] }),
  createInviteScene('error', { failures: { readInvite: 'timeout' } }),
  createInviteScene('none', { results: { readInvite: null } }),
  createInviteScene('expired', {
    results: { readInvite: { ...SAMPLE_INVITE, expiresAt: '2027-01-01T00:00:00.000Z' } },
  }),
  {
    name: 'notifications-denied',
    options: shared,
    async open(page) {
      await page.evaluate(() =>
        Object.assign(window.previewServices.notifications, { promptResult: 'denied' }),
      );
      await tapControls(page, 'Calendars', /^Work,/, /^Share this calendar/, 'Share calendar');
      await getControl(page, 'Open system settings').waitFor();
    },
  },
  createScene('join', shared, 'Join by code'),
  createLinkScene('join-link', shared, 'join/K7QM4XTD'),
  {
    name: 'join-expired',
    options: createAccountOptions(SHARED_SEED, { failures: { joinCalendar: 'codeExpired' } }),
    async open(page) {
      await openLink(page, 'nofri://join/K7QM4XTD');
      await tapControl(page, 'Join');
    },
  },
  createLinkScene('day', offline, 'day/2027-01-30'),
  createLinkScene('day-longest', full, 'day/2027-01-30'),
  createLinkScene('event', shared, 'event/hymns/2027-01-30'),
  createLinkScene('event-longest', full, 'event/longest/2027-01-30'),
  createScene('unsaved', unsaved, 'Review'),
  createScene('unsaved-empty', unsaved, 'Review', 'Copy all to my calendar'),
];
