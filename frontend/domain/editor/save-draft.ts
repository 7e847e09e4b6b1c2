import type { EventContent, EventRecord } from '@nofri/contracts/event';

import type { EditScope } from '../events/edit-scopes';
import type { EditContext, EventChanges } from '../events/event-changes';
import { saveEvent } from '../events/event-edits';
import { forwardEdits } from '../sync/event-fields';
import type { EditTarget } from './event-draft';

/**
 * `saveEvent` for an event that may have changed while the editor was open. The store merges an edit
 * or a move with `currentEvent`; the new record of a split receives its changes here.
 */
export function saveDraft(
  { baseEvent, occurrenceDate }: EditTarget,
  currentEvent: EventRecord,
  content: EventContent,
  scope: EditScope,
  context: EditContext,
): EventChanges {
  const changes = saveEvent(baseEvent, occurrenceDate, content, scope, context);
  const [newRecord, remainingSeries] = changes.upserts;
  if (!remainingSeries) return changes;

  const mergedRecord = forwardEdits(newRecord, baseEvent, {
    ...currentEvent,
    exdates: newRecord.rrule ? currentEvent.exdates : [],
    // A concurrent cutoff could leave `newRecord` without occurrences.
    cutoffDate: baseEvent.cutoffDate,
  });
  return { ...changes, upserts: [mergedRecord, remainingSeries] };
}
