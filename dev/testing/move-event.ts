import type { EventRecord } from '@nofri/contracts/event';

import { getDatePart } from '@/domain/dates/wall-time';
import type { EditContext, EventChanges } from '@/domain/events/event-changes';
import { saveEvent } from '@/domain/events/event-edits';
import { getOccurrenceContent } from '@/domain/events/occurrence-content';

/** The changes that the editor saves when the user picks another calendar for all occurrences. */
export function moveEvent(
  event: EventRecord,
  calendarId: string,
  context: EditContext,
): EventChanges {
  const date = getDatePart(event.start);
  const content = { ...getOccurrenceContent(event, date), calendarId, assigneeUids: [] };
  return saveEvent(event, date, content, 'all', context);
}
