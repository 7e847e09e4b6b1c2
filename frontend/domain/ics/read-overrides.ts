import type { EventRecord } from '@nofri/contracts/event';

import { getOccurrenceUid } from '../events/occurrence-uid';
import type { Schedule } from '../events/schedule';
import { compareRevisions, type SeriesComponents } from './group-series';
import { IcsEventError } from './problems';
import { findProperty, type IcsComponent } from './properties';
import type { ReadContext } from './read-context';
import { parseOccurrenceStart } from './read-date-lists';
import { isCancelled, readEvent, readOrSkip } from './read-event';
import { readSchedule } from './read-schedule';

export interface Override {
  /** The start of the replaced occurrence, in the zone of the series. */
  originalStart: string;
  /** True for RANGE=THISANDFUTURE. */
  includesFollowing: boolean;
  /** Null when the occurrence is cancelled. */
  event: EventRecord | null;
}

/** `schedule` is in the zone of the file, which `event` may have left for the device zone. */
export interface Master {
  event: EventRecord;
  schedule: Schedule;
}

/** Outlook omits the text that an override shares with its series. */
function inheritText(event: EventRecord, { title, location, notes }: EventRecord): EventRecord {
  return { ...event, title, location: event.location ?? location, notes: event.notes ?? notes };
}

function readOverride(
  component: IcsComponent,
  uid: string,
  master: Master | undefined,
  context: ReadContext,
): Override {
  const recurrenceId = findProperty(component, 'RECURRENCE-ID');
  if (!recurrenceId) throw new IcsEventError('invalidDate');
  const schedule = readSchedule(component, context);
  const originalStart = parseOccurrenceStart(
    recurrenceId,
    component,
    master?.schedule ?? schedule,
    context,
  );
  const includesFollowing = recurrenceId.parameters.range?.toUpperCase() === 'THISANDFUTURE';
  if (isCancelled(component)) {
    if (!master) throw new IcsEventError('cancelled');
    return { originalStart, includesFollowing, event: null };
  }
  const event = readEvent(
    component,
    getOccurrenceUid(uid, originalStart),
    { schedule, rrule: null },
    context,
  );
  const isPartial = master && !component.lines.has('SUMMARY');
  return {
    originalStart,
    includesFollowing,
    event: isPartial ? inheritText(event, master.event) : event,
  };
}

/** Reads the latest revision of each override, ordered by `originalStart`. */
export function readOverrides(
  { uid, overrides }: SeriesComponents,
  master: Master | undefined,
  context: ReadContext,
): Override[] {
  const overridesByStart = new Map<string, Override>();
  for (const component of [...overrides].sort(compareRevisions)) {
    const override = readOrSkip(component, context, () =>
      readOverride(component, uid, master, context),
    );
    if (!override) continue;
    if (overridesByStart.has(override.originalStart)) context.reportSkip(component, 'duplicate');
    else overridesByStart.set(override.originalStart, override);
  }
  return [...overridesByStart.values()].sort((left, right) =>
    left.originalStart < right.originalStart ? -1 : 1,
  );
}
