import type { StoredEvent } from './stored-event';

/**
 * The new records of splits and moves that descend from `originals`, which met tombstones.
 * `absentEvents` are records that the server lacks: one that it has was sent in time.
 */
export function listOrphanedEvents(
  absentEvents: readonly StoredEvent[],
  originals: readonly StoredEvent[],
): StoredEvent[] {
  // After an interrupted write the original has no group, and its tombstone is sent on its own.
  const originalIds = new Set<string | undefined>(
    originals.filter(({ pendingChange }) => pendingChange?.groupId).map(({ id }) => id),
  );
  const isChild = ({ pendingChange }: StoredEvent): boolean =>
    originalIds.has(pendingChange?.originalId);
  const children = absentEvents.filter(isChild);
  if (children.length === 0) return [];
  const remainingEvents = absentEvents.filter((event) => !isChild(event));
  return [...listOrphanedEvents(remainingEvents, children), ...children];
}

/** `event` and the records of its calendar that it descends from. */
function listEventAndAncestors(
  event: StoredEvent,
  eventsById: Map<string | undefined, StoredEvent>,
): StoredEvent[] {
  const original = eventsById.get(event.pendingChange?.originalId);
  return original?.calendarId === event.calendarId
    ? [event, ...listEventAndAncestors(original, eventsById)]
    : [event];
}

/**
 * The records in other calendars of the unsent moves and splits into `calendarId`: the original of
 * each move, and the whole group of each split.
 */
export function findIncomingChanges(
  events: readonly StoredEvent[],
  calendarId: string,
): { movedEvents: StoredEvent[]; splitEvents: StoredEvent[] } {
  const groupedEvents = events.filter(({ pendingChange }) => pendingChange?.groupId);
  const eventsById = new Map(groupedEvents.map((event) => [event.id, event]));
  const targets = groupedEvents
    .filter((event) => event.calendarId === calendarId && !event.deleted)
    .flatMap((event) => listEventAndAncestors(event, eventsById))
    .filter(({ fieldUpdatedAt }) => !fieldUpdatedAt);
  const targetIds = new Set<string | undefined>(targets.map(({ id }) => id));
  const originalIds = new Set(targets.map(({ pendingChange }) => pendingChange?.originalId));

  const otherEvents = groupedEvents.filter((event) => event.calendarId !== calendarId);
  const splitGroupIds = new Set(
    otherEvents
      .filter(({ id, deleted }) => originalIds.has(id) && !deleted)
      .map(({ pendingChange }) => pendingChange?.groupId),
  );
  return {
    movedEvents: otherEvents.filter((event) => targetIds.has(event.pendingChange?.replacementId)),
    splitEvents: otherEvents.filter((event) => splitGroupIds.has(event.pendingChange?.groupId)),
  };
}
