export const MAX_ICS_MEGABYTES = 20;
export const MAX_ICS_BYTES = MAX_ICS_MEGABYTES * 1024 * 1024;
export const MAX_ICS_EVENT_COUNT = 20_000;

export type IcsRefusalReason = 'zipArchive' | 'notCalendar' | 'tooLarge' | 'tooManyEvents';

export type SkipReason =
  | 'cancelled'
  | 'duplicate'
  | 'invalidDate'
  | 'malformed'
  | 'notEvent'
  | 'outOfRange'
  | 'subDailyRule'
  | 'unsupportedRule';

/** A difference between an imported event and its source. */
export type AdjustmentReason =
  'endBeforeStart' | 'notesShortened' | 'remindersDropped' | 'unknownZone' | 'unreadableText';

/** The whole file is refused. */
export class IcsFileError extends Error {
  readonly reason: IcsRefusalReason;

  constructor(reason: IcsRefusalReason) {
    super(`The iCalendar file is refused: ${reason}.`);
    this.reason = reason;
  }
}

/** One component is skipped, and the import continues. */
export class IcsEventError extends Error {
  readonly reason: SkipReason;

  constructor(reason: SkipReason) {
    super(`The iCalendar component is skipped: ${reason}.`);
    this.reason = reason;
  }
}

export function checkEventCount(eventCount: number): void {
  if (eventCount > MAX_ICS_EVENT_COUNT) throw new IcsFileError('tooManyEvents');
}
