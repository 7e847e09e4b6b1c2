import type { EventContent, EventRecord } from '@nofri/contracts/event';
import { LIMITS } from '@nofri/contracts/limits';

import type { IsoDate } from '../dates/iso-date';
import type { EditScope } from './edit-scopes';
import type { EditContext, EventChanges } from './event-changes';
import { getOccurrenceUid } from './occurrence-uid';
import { hasOccurrenceAfter, hasOccurrenceBefore } from './series-dates';
import { copyFollowingOccurrences, editAllOccurrences, type SeriesContent } from './series-edits';

/** The creator is left null: the store knows the account and sets it. */
function buildRecord(series: SeriesContent, { now, newId }: EditContext): EventRecord {
  return {
    ...series,
    id: newId,
    sourceUid: null,
    createdByUid: null,
    createdByName: null,
    updatedAt: now,
    deleted: false,
  };
}

/**
 * A synced id cannot change its calendar or lose an exdate, because exdates merge by union. Such an
 * edit replaces the record; the replacement keeps `sourceUid`, so that an import still matches it.
 */
function replaceContent(
  event: EventRecord,
  series: SeriesContent,
  context: EditContext,
): EventChanges {
  const exdates = new Set(series.exdates);
  if (series.calendarId === event.calendarId && event.exdates.every((date) => exdates.has(date))) {
    return { upserts: [{ ...event, ...series, updatedAt: context.now }], removedIds: [] };
  }
  const replacement = { ...buildRecord(series, context), sourceUid: event.sourceUid };
  return { upserts: [replacement], removedIds: [event.id] };
}

export function createEvent(content: EventContent, context: EditContext): EventChanges {
  const record = buildRecord({ ...content, exdates: [], cutoffDate: null }, context);
  return { upserts: [record], removedIds: [] };
}

/** Adds the occurrences of `event` from `occurrenceDate` onwards as a new record, with the edit. */
export function duplicateEvent(
  event: EventRecord,
  occurrenceDate: IsoDate,
  edited: EventContent,
  context: EditContext,
): EventChanges {
  const series = copyFollowingOccurrences(event, occurrenceDate, edited);
  return { upserts: [buildRecord(series, context)], removedIds: [] };
}

/** Removes the record when no occurrence remains. */
export function deleteEvent(
  event: EventRecord,
  occurrenceDate: IsoDate,
  scope: EditScope,
  { now }: Pick<EditContext, 'now'>,
): EventChanges {
  const removal = { upserts: [], removedIds: [event.id] };
  if (!event.rrule || scope === 'all') return removal;
  const hasRemaining =
    hasOccurrenceBefore(event, occurrenceDate) ||
    (scope === 'this' && hasOccurrenceAfter(event, occurrenceDate));
  if (!hasRemaining) return removal;

  const exclusion =
    scope === 'this'
      ? { exdates: [...new Set([...event.exdates, occurrenceDate])].sort() }
      : { cutoffDate: [event.cutoffDate ?? occurrenceDate, occurrenceDate].sort()[0] };
  return { upserts: [{ ...event, ...exclusion, updatedAt: now }], removedIds: [] };
}

/** Lets a later import match an edited occurrence with the same occurrence in the file. */
function getDetachedSourceUid({ sourceUid }: EventRecord, occurrenceDate: IsoDate): string | null {
  const occurrenceUid = sourceUid && getOccurrenceUid(sourceUid, occurrenceDate);
  return occurrenceUid && occurrenceUid.length <= LIMITS.sourceUidLength ? occurrenceUid : null;
}

/** Deletes the occurrences in `scope` from `event` and adds their edited form as a new record. */
function splitSeries(
  event: EventRecord,
  occurrenceDate: IsoDate,
  edited: EventContent,
  scope: EditScope,
  context: EditContext,
): EventChanges {
  const rrule = scope === 'this' ? null : edited.rrule;
  const copy = duplicateEvent(event, occurrenceDate, { ...edited, rrule }, context);
  const { upserts, removedIds } = deleteEvent(event, occurrenceDate, scope, context);
  const sourceUid = scope === 'this' ? getDetachedSourceUid(event, occurrenceDate) : null;
  return { upserts: [{ ...copy.upserts[0], sourceUid }, ...upserts], removedIds };
}

/**
 * `edited` is the result of `getOccurrenceContent(event, occurrenceDate)` after the user's changes,
 * with `adjustRrule` applied to each change of schedule. A single event ignores `scope`.
 */
export function saveEvent(
  event: EventRecord,
  occurrenceDate: IsoDate,
  edited: EventContent,
  scope: EditScope,
  context: EditContext,
): EventChanges {
  if (!event.rrule) {
    // Exdates left from a former series would hide occurrences of a new one.
    const exdates = edited.rrule ? [] : event.exdates;
    return replaceContent(event, { ...edited, exdates, cutoffDate: null }, context);
  }
  if (scope === 'this' || (scope === 'following' && hasOccurrenceBefore(event, occurrenceDate))) {
    return splitSeries(event, occurrenceDate, edited, scope, context);
  }
  return replaceContent(event, editAllOccurrences(event, occurrenceDate, edited), context);
}
