import { createRequiredTextSchema } from '@nofri/contracts/text';
import { z } from 'zod';

import type { IsoDate } from '../dates/iso-date';
import { AGPEYA_HOURS } from './agpeya-hours';

export const PRACTICE_TYPES = ['prayer', 'agpeya_hour', 'bible'] as const;
export const MAX_PRACTICE_NAME_LENGTH = 60;
export const ALL_WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

const weekdaysSchema = z.array(z.int().min(0).max(6));

/** The fields that a user edits. Issue messages are codes that the form translates. */
export const practiceContentSchema = z.object({
  name: createRequiredTextSchema(MAX_PRACTICE_NAME_LENGTH),
  type: z.enum(PRACTICE_TYPES),
  /** Null unless `type` is `agpeya_hour`. */
  agpeyaHour: z.enum(AGPEYA_HOURS).nullable(),
  days: weekdaysSchema.min(1, 'required'),
  reminderTime: z.iso.time({ precision: -1 }).nullable(),
  /** False while paused. */
  active: z.boolean(),
});

export const practiceSchema = practiceContentSchema.extend({
  id: z.string().min(1),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
  /** Oldest first. A period lasts until the next one starts; a paused period has no `days`. */
  periods: z.array(z.object({ startDate: z.iso.date(), days: weekdaysSchema })).min(1),
});

export type PracticeContent = z.infer<typeof practiceContentSchema>;
export type Practice = z.infer<typeof practiceSchema>;

/** Applies `content` from `effectiveDate` on. Earlier dates keep the schedule that they had. */
export function applyPracticeContent(
  { id, createdAt, updatedAt, periods }: Omit<Practice, keyof PracticeContent>,
  content: PracticeContent,
  effectiveDate: IsoDate,
): Practice {
  const days = content.active ? content.days : [];
  const earlierPeriods = periods.filter(({ startDate }) => startDate < effectiveDate);
  const isUnchanged = earlierPeriods.at(-1)?.days.join() === days.join();
  return {
    ...content,
    id,
    createdAt,
    updatedAt,
    periods: isUnchanged ? earlierPeriods : [...earlierPeriods, { startDate: effectiveDate, days }],
  };
}

/** The date on which the oldest of `practices` began, or `today` if that is earlier. */
export function getFirstPracticeDate(practices: readonly Practice[], today: IsoDate): IsoDate {
  return [today, ...practices.map(({ periods }) => periods[0].startDate)].sort()[0];
}
