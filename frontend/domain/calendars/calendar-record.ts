import { calendarSchema } from '@nofri/contracts/calendar';
import { z } from 'zod';

/** A calendar as this device stores it. */
export const calendarRecordSchema = calendarSchema.extend({
  hidden: z.boolean(),
  updatedAt: z.iso.datetime(),
});

export type CalendarRecord = z.infer<typeof calendarRecordSchema>;
