import { createTombstone } from '@nofri/contracts/documents';
import { buildMembership } from '@nofri/dev/sample-data/account';
import { buildCalendar, buildEvent } from '@nofri/dev/sample-data/builders';
import { launchStores, runWorker } from '@nofri/dev/testing/launch-stores';
import { moveEvent } from '@nofri/dev/testing/move-event';

import { saveEvent } from '@/domain/events/event-edits';
import { getOccurrenceContent } from '@/domain/events/occurrence-content';
import { buildEventDocument } from '@/domain/sync/merge';

const NOW = '2027-01-30T14:41:00.000Z';
const DATE = '2027-03-17';

let app, hymns;

function buildDocument(event) {
  return buildEventDocument(event, null, { uid: 'mariam', displayName: 'Mariam', memberUids: [] });
}

function applyMove(baseEvent, calendarId, newId = 'new') {
  const changes = moveEvent(baseEvent, calendarId, { now: NOW, newId });
  return app.getState('events').applyChanges(changes, { baseEvent });
}

function applySplit(scope, overrides = {}) {
  const content = { ...getOccurrenceContent(hymns, DATE), title: 'Edited', ...overrides };
  const changes = saveEvent(hymns, DATE, content, scope, { now: NOW, newId: 'new' });
  return app.getState('events').applyChanges(changes, { baseEvent: hymns });
}

function getOutcome() {
  return {
    titles: app.listTitles(),
    pushedIds: app
      .listRequests('pushEvents')
      .flat()
      .map(({ id }) => id),
    unsaved: app.getState('unsaved').changes.map(({ event, reason }) => [event.title, reason]),
  };
}

async function launchOffline() {
  app = await launchStores({ isOnline: false });
  hymns = app.getState('events').findEvent('hymns');
}

describe('when the original is a tombstone', () => {
  const buildRejection = (title) => ({
    titles: [],
    pushedIds: [],
    unsaved: [[title, 'eventDeleted']],
  });

  beforeEach(async () => {
    await launchOffline();
    app.script.results = { pullEvents: [createTombstone(hymns, NOW)] };
  });

  test('a move goes to Not saved', async () => {
    await applyMove(hymns, 'school');
    await app.setOnline(true);
    expect(getOutcome()).toEqual(buildRejection('Hymns'));
  });

  test.each(['this', 'following'])(
    'only the edited half of a split with scope %s goes to Not saved',
    async (scope) => {
      await applySplit(scope);
      await app.setOnline(true);
      expect(getOutcome()).toEqual(buildRejection('Edited'));
    },
  );

  test('a split that was then moved goes to Not saved', async () => {
    await applySplit('following');
    await applyMove(app.getState('events').findEvent('new'), 'school', 'moved');
    await app.setOnline(true);
    expect(getOutcome()).toEqual(buildRejection('Edited'));
  });

  test('a split saved by an editor that was open during the pull goes to Not saved', async () => {
    await app.setOnline(true);
    await applySplit('following');
    await runWorker();
    expect(getOutcome()).toEqual(buildRejection('Edited'));
  });

  test('a move whose acknowledgement was lost is kept', async () => {
    await applyMove(hymns, 'school');
    app.script.results.readEvent = buildDocument(app.getState('events').findEvent('new'));
    await app.setOnline(true);
    expect(getOutcome()).toEqual({ titles: ['Hymns'], pushedIds: [], unsaved: [] });
  });

  test('a move that was repeated after an interrupted write is kept', async () => {
    app.services.storage.remainingWriteCount = 1;
    await expect(applyMove(hymns, 'school')).rejects.toThrow('full');
    app.services.storage.remainingWriteCount = Infinity;
    await applyMove(hymns, 'school');
    await app.setOnline(true);
    expect(getOutcome()).toEqual({ titles: ['Hymns'], pushedIds: ['new'], unsaved: [] });
  });
});

test.each(['this', 'following'])(
  'a split with scope %s into a lost calendar is reverted',
  async (scope) => {
    await launchOffline();
    await applySplit(scope, { calendarId: 'school' });
    app.script.results = { readEvent: hymns };
    await app.replaceRequests(() => ({ isMember: async (id) => id !== 'school' }));
    await app.setOnline(true);
    expect(app.getState('events').events).toEqual([hymns]);
    expect(getOutcome()).toMatchObject({ pushedIds: [], unsaved: [['Edited', 'notMember']] });
  },
);

describe('uploading a restored calendar whose id the server has', () => {
  beforeEach(async () => {
    const event = buildEvent({ calendarId: 'home', title: 'Edited' });
    const calendar = { id: 'home', name: 'Home', color: '#112233', createdAt: NOW };
    const results = {
      listCalendars: [{ ...calendar, ...buildMembership('Mariam'), kind: 'synced' }],
      pullEvents: [buildDocument({ ...event, title: 'Uploaded' })],
    };
    const seed = { account: {}, calendars: [buildCalendar(calendar)], events: [event] };
    app = await launchStores({ isOnline: false, results }, seed);
  });

  test('before the calendar list arrives keeps a differing event under Not saved', async () => {
    await app.getState('sharing').uploadCalendars(['home']);
    await app.setOnline(true);
    expect(getOutcome()).toMatchObject({
      titles: ['Uploaded'],
      unsaved: [['Edited', 'superseded']],
    });
  });

  test('after the calendar list arrives uploads it under its new id', async () => {
    await app.setOnline(true);
    await app.getState('sharing').uploadCalendars(['home']);
    await runWorker();
    expect(app.getState('calendars').calendars.map(({ kind }) => kind)).toEqual([
      'synced',
      'synced',
    ]);
    expect(app.listRequests('pushEvents')).toMatchObject([[{ title: 'Edited' }]]);
  });
});
