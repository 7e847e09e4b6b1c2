import { setTimeout as sleep } from 'node:timers/promises';

import { expect, test } from '@jest/globals';
import type { EventRecord } from '@nofri/contracts/event';
import fc from 'fast-check';

import { addDays } from '@/domain/dates/iso-date';
import type { EventChanges } from '@/domain/events/event-changes';
import { deleteEvent, saveEvent } from '@/domain/events/event-edits';
import { getOccurrenceContent } from '@/domain/events/occurrence-content';

import { buildEvent } from '../sample-data/builders';
import { moveEvent } from '../testing/move-event';
import type { Client } from './client';
import {
  addSyncedCalendar,
  createEditContext,
  expectConvergence,
  setUpTwoDevices,
  syncClients,
} from './scenarios';

const STEP_COUNT = 70;
const TEXT_FIELDS = ['title', 'location', 'notes'] as const;
const EDITS = [
  ...TEXT_FIELDS,
  ...TEXT_FIELDS,
  'add',
  'deleteOccurrence',
  'split',
  'move',
  'delete',
] as const;
const INCIDENTS = [
  'sync',
  'sync',
  'toggleNetwork',
  'loseAcknowledgement',
  'restart',
  'undoDeletion',
] as const;

type Edit = (typeof EDITS)[number];

const stepArbitrary = fc.record({
  clientIndex: fc.nat(1),
  action: fc.constantFrom(...EDITS, ...INCIDENTS),
  eventIndex: fc.nat(2),
  // At least 2 ms, so that the order of the steps is that of their stamps.
  delayMs: fc.constantFrom(2, 5, 40),
});

/** Every text and date is unique to `stepIndex`, so the final state shows which edit won. */
function buildChanges(
  edit: Edit,
  event: EventRecord | undefined,
  stepIndex: number,
  calendarIds: string[],
): EventChanges {
  const text = `Step ${stepIndex}`;
  const date = addDays('2027-03-10', 7 * stepIndex);
  const context = createEditContext();
  if (
    !event ||
    edit === 'add' ||
    (!event.rrule && (edit === 'split' || edit === 'deleteOccurrence'))
  ) {
    const calendarId = calendarIds[stepIndex % 2];
    return {
      upserts: [buildEvent({ calendarId, title: text, rrule: 'FREQ=WEEKLY;BYDAY=WE' })],
      removedIds: [],
    };
  }
  switch (edit) {
    case 'delete':
      return deleteEvent(event, date, 'all', context);
    case 'deleteOccurrence':
      return deleteEvent(event, date, 'this', context);
    case 'split':
      return saveEvent(
        event,
        date,
        { ...getOccurrenceContent(event, date), title: text },
        'this',
        context,
      );
    case 'move':
      return moveEvent(
        event,
        calendarIds.find((id) => id !== event.calendarId)!,
        context,
      );
    default:
      return { upserts: [{ ...event, [edit]: text }], removedIds: [] };
  }
}

test.each([1742, 1743, 2027, 284])(
  'random interleavings with seed %i converge with nothing lost',
  async (seed) => {
    const { phone, tablet, calendarId, eventId } = await setUpTwoDevices();
    const calendarIds = [calendarId, await addSyncedCalendar(phone, 'Work')];
    await syncClients(phone, tablet);
    /** By event id, in order of creation: the latest text written to each field, and every exdate. */
    const expectedEvents = new Map([[eventId, { texts: {}, exdates: [] as string[] }]]);
    const removedIds = new Set<string>();
    /** By the id of the new record of a split or move. */
    const originalIds = new Map<string, string>();

    function hasRemovedOriginal(eventId: string): boolean {
      const originalId = originalIds.get(eventId);
      return !!originalId && (removedIds.has(originalId) || hasRemovedOriginal(originalId));
    }

    function selectEvent({ stores }: Client, index: number): EventRecord | undefined {
      const events = [...expectedEvents.keys()].flatMap(
        (id) => stores.events.getState().findEvent(id) ?? [],
      );
      return events[index % events.length];
    }

    function recordChanges(changes: EventChanges, edit: Edit): void {
      changes.removedIds.forEach((id) => removedIds.add(id));
      const [newId, originalId] = [...changes.upserts.map(({ id }) => id), ...changes.removedIds];
      if (originalId) originalIds.set(newId, originalId);
      const field = TEXT_FIELDS.find((name) => name === edit);
      for (const event of changes.upserts) {
        const { texts, exdates = [] } = expectedEvents.get(event.id) ?? {};
        expectedEvents.set(event.id, {
          texts: { ...texts, ...(field && { [field]: event[field] }) },
          exdates: [...exdates, ...event.exdates],
        });
      }
    }

    const steps = fc.sample(stepArbitrary, { seed, numRuns: STEP_COUNT, unbiased: true });
    for (const [stepIndex, { clientIndex, action, eventIndex, delayMs }] of steps.entries()) {
      const client = [phone, tablet][clientIndex];
      const { applyChanges, applyUndoableChanges } = client.stores.events.getState();
      const baseEvent = selectEvent(client, eventIndex);
      await sleep(delayMs);
      if (action === 'sync') {
        client.network.setOnline(true);
        await client.stores.sync.getState().syncNow();
      } else if (action === 'toggleNetwork') {
        client.network.setOnline(!client.network.isOnline);
      } else if (action === 'loseAcknowledgement') {
        client.network.shouldLoseAcknowledgement = true;
      } else if (action === 'restart') {
        await client.restart();
      } else if (action === 'undoDeletion') {
        const { undo } = await applyUndoableChanges(
          buildChanges('delete', baseEvent, stepIndex, calendarIds),
        );
        await client.stores.sync.getState().syncNow();
        await undo();
      } else {
        const changes = buildChanges(action, baseEvent, stepIndex, calendarIds);
        await applyChanges(changes, { baseEvent });
        recordChanges(changes, action);
      }
    }

    for (const { network } of [phone, tablet]) network.shouldLoseAcknowledgement = false;
    await syncClients(phone, tablet, phone);
    for (const id of calendarIds) await expectConvergence(id, phone, tablet);
    const orphanedEvents = [phone, tablet]
      .flatMap(({ stores }) => stores.unsaved.getState().changes.map(({ event }) => event))
      .filter(({ id }) => !removedIds.has(id));
    expect(orphanedEvents.filter(({ id }) => !hasRemovedOriginal(id))).toEqual([]);
    const keptEvents = [...phone.stores.events.getState().events, ...orphanedEvents];
    const liveEntries = [...expectedEvents].filter(([id]) => !removedIds.has(id));
    expect(keptEvents).toHaveLength(liveEntries.length);
    for (const [id, { texts, exdates }] of liveEntries) {
      expect(keptEvents.find((event) => event.id === id)).toMatchObject({
        ...texts,
        exdates: expect.arrayContaining(exdates),
      });
    }
  },
);
