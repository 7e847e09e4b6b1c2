import type { EventRecord } from '@nofri/contracts/event';
import { LIMITS } from '@nofri/contracts/limits';

import { isSupportedDate } from '../dates/iso-date';
import { getDatePart, getTimePart } from '../dates/wall-time';
import { getOccurrenceContent } from '../events/occurrence-content';
import { getOccurrenceUid } from '../events/occurrence-uid';
import { adjustRrule } from '../events/repeat-rule';
import { listScheduledDates } from '../events/series-dates';
import { editFollowingOccurrences } from '../events/series-edits';
import type { SeriesComponents } from './group-series';
import { IcsEventError } from './problems';
import type { IcsComponent } from './properties';
import type { ReadContext } from './read-context';
import { readAddedSchedules, readExcludedStarts } from './read-date-lists';
import { isCancelled, readEvent, readOrSkip } from './read-event';
import { type Master, type Override, readOverrides } from './read-overrides';
import { readRecurrence } from './read-rule';
import { readSchedule } from './read-schedule';

/** True when DTSTART or the rule of `master` gives an occurrence at `start`. */
function isScheduledStart({ event, schedule }: Master, start: string): boolean {
  if (start === schedule.start) return true;
  if (!event.rrule || getTimePart(start) !== getTimePart(schedule.start)) return false;
  const date = getDatePart(start);
  return listScheduledDates(event, { startDate: date, endDate: date }).length > 0;
}

function addExdates(series: EventRecord, excludedStarts: string[]): EventRecord {
  const exdates = [...new Set(excludedStarts.map(getDatePart))].filter(isSupportedDate).sort();
  if (exdates.length > LIMITS.exdateCount) throw new IcsEventError('unsupportedRule');
  return { ...series, exdates };
}

/** Ends `series` at each RANGE=THISANDFUTURE override, and continues it as a series of its own. */
function splitSeries(series: EventRecord, splits: Override[]): EventRecord[] {
  const splitDates = splits.map(({ originalStart }) => getDatePart(originalStart));
  const continuations = splits.flatMap(({ event }, index) => {
    if (!event) return [];
    const segment = { ...series, cutoffDate: splitDates.at(index + 1) ?? null };
    const initial = getOccurrenceContent(segment, splitDates[index]);
    const edited = { ...event, rrule: adjustRrule(initial.rrule, initial, event) };
    return { ...event, ...editFollowingOccurrences(segment, splitDates[index], edited) };
  });
  return [{ ...series, cutoffDate: splitDates.at(0) ?? null }, ...continuations];
}

function listOverrideEvents(overrides: Override[]): EventRecord[] {
  return overrides.flatMap(({ event }) => event ?? []);
}

/** Applies EXDATE, RDATE and the overrides. Each added or moved occurrence becomes a single event. */
function applyExceptions(
  master: Master,
  component: IcsComponent,
  series: SeriesComponents,
  context: ReadContext,
): EventRecord[] {
  const excludedStarts = new Set(readExcludedStarts(component, master.schedule, context));
  const addedSchedules = readAddedSchedules(component, master.schedule, context).filter(
    ({ start }) => !isScheduledStart(master, start),
  );
  const overrides = readOverrides(series, master, context);
  for (const { originalStart, includesFollowing } of overrides) {
    if (!includesFollowing || !master.event.rrule) excludedStarts.add(originalStart);
  }

  const addedEvents = addedSchedules
    .filter(({ start }) => !excludedStarts.has(start))
    .map((schedule) =>
      readEvent(
        component,
        getOccurrenceUid(series.uid, schedule.start),
        { schedule, rrule: null },
        context,
      ),
    );
  if (!master.event.rrule) {
    const firstEvents = excludedStarts.has(master.schedule.start) ? [] : [master.event];
    return [...firstEvents, ...addedEvents, ...listOverrideEvents(overrides)];
  }

  // Excluding an RDATE must not remove the rule's occurrence at another time of the same date.
  for (const { start } of addedSchedules) excludedStarts.delete(start);
  return [
    ...splitSeries(
      addExdates(master.event, [...excludedStarts]),
      overrides.filter(({ includesFollowing }) => includesFollowing),
    ),
    ...addedEvents,
    ...listOverrideEvents(overrides.filter(({ includesFollowing }) => !includesFollowing)),
  ];
}

function readMasterEvents(
  component: IcsComponent,
  series: SeriesComponents,
  context: ReadContext,
): EventRecord[] {
  const recurrence = readRecurrence(component, readSchedule(component, context), context);
  const event = readEvent(component, series.uid, recurrence, context);
  const hasExceptions =
    series.overrides.length > 0 || component.lines.has('EXDATE') || component.lines.has('RDATE');
  if (!hasExceptions) return [event];
  return applyExceptions({ event, schedule: recurrence.schedule }, component, series, context);
}

/** The overrides of a missing or unreadable master become single events. */
export function readSeries(series: SeriesComponents, context: ReadContext): EventRecord[] {
  const { master, overrides } = series;
  if (master && isCancelled(master)) {
    for (const component of [master, ...overrides]) context.reportSkip(component, 'cancelled');
    return [];
  }
  const events =
    master && readOrSkip(master, context, () => readMasterEvents(master, series, context));
  return events ?? listOverrideEvents(readOverrides(series, undefined, context));
}
