import type { Weekday } from '../dates/iso-date';
import type { Instant } from '../dates/time-zone';
import type { TimeOfDay } from '../dates/wall-time';

interface DateTrigger {
  type: 'date';
  instant: Instant;
}

/** Fires at a wall time of the device until it is cancelled. */
export type RepeatingTrigger =
  { type: 'daily'; time: TimeOfDay } | { type: 'weekly'; time: TimeOfDay; weekday: Weekday };

export interface PlannedNotification<Trigger = DateTrigger | RepeatingTrigger> {
  /** The same in every plan, so that scheduling it again replaces the pending request. */
  id: string;
  kind: 'event' | 'practice' | 'digest';
  title: string;
  body: string;
  /** The `nofri://` link that a tap opens. */
  link: string;
  /** The practices that the "Done" action ticks; empty unless `kind` is `practice`. */
  practiceIds: string[];
  trigger: Trigger;
}

export type DatedNotification = PlannedNotification<DateTrigger>;

export interface PlanningTime {
  now: Instant;
  /** The device's zone. */
  timeZone: string;
}
