import type { EventRecord } from '@nofri/contracts/event';

/** An event has no creator while it is local or waits for its calendar's upload. */
export function canEditEvent({ createdByUid }: EventRecord, uid: string | undefined): boolean {
  return createdByUid === null || createdByUid === uid;
}
