import type { EventRecord } from '@nofri/contracts/event';

/**
 * - `eventDeleted`: the edit met a tombstone.
 * - `notMember`: the calendar was deleted, or the user was removed from it.
 * - `notCreator`: the event is another member's.
 * - `refused`: the security rules refused the content.
 * - `superseded`: another device uploaded a different copy of the event first.
 */
export type UnsavedReason = 'eventDeleted' | 'notMember' | 'notCreator' | 'refused' | 'superseded';

/** An entry of the "Not saved" list: the content of an edit that the server did not accept. */
export interface UnsavedChange {
  id: string;
  accountUid: string;
  event: EventRecord;
  calendarName: string;
  reason: UnsavedReason;
  /** Epoch milliseconds. */
  rejectedAt: number;
}
