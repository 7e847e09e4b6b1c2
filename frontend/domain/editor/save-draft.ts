import type { EventContent, EventRecord } from '@nofri/contracts/event';

import type { EditScope } from '../events/edit-scopes';
import type { EditContext, EventChanges } from '../events/event-changes';
import { createEvent, duplicateEvent, saveEvent } from '../events/event-edits';
import { forwardEdits } from '../sync/event-fields';
import type { EditTarget, EventDraft } from './event-draft';

/** Adds a record for a new event, a copy, or an event that was removed while the editor was open. */
export function saveDraftAsNew(
  draft: EventDraft,
  content: EventContent,
  context: EditContext,
): EventChanges {
  if (draft.mode === 'new') return createEvent(content, context);
  const { baseEvent, occurrenceDate } = draft.mode === 'copy' ? draft.source : draft.target;
  return duplicateEvent(baseEvent, occurrenceDate, content, context);
}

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
