import type { EventRecord } from '@nofri/contracts/event';

/** The result of one edit. A new record precedes the changed old one, so write them in order. */
export interface EventChanges {
  upserts: EventRecord[];
  removedIds: string[];
}
