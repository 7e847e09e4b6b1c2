import type { EventRecord } from '@nofri/contracts/event';

/** The result of one edit. A new record precedes the changed old one, so write them in order. */
export interface EventChanges {
  upserts: EventRecord[];
  removedIds: string[];
}

export interface EditContext {
  /** An ISO instant. */
  now: string;
  /** The id of the record that the edit creates, if it creates one. */
  newId: string;
}
