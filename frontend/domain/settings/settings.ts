import { z } from 'zod';

export const THEMES = ['auto', 'light', 'dark', 'feast'] as const;

export const settingsSchema = z.object({
  theme: z.enum(THEMES),
  /** Null follows the device. */
  firstWeekday: z.literal([6, 0, 1]).nullable(),
  calendarSystem: z.enum(['gregorian', 'coptic']),
  digestOn: z.boolean(),
  digestTime: z.iso.time({ precision: -1 }),
  translation: z.enum(['kjv', 'web']),
  readerFontSize: z.number().min(12).max(40),
  /** The calendar that the editor last saved to. */
  lastCalendarId: z.string().nullable(),
  isHintDismissed: z.boolean(),
  updatedAt: z.iso.datetime(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  theme: 'auto',
  firstWeekday: null,
  calendarSystem: 'gregorian',
  digestOn: false,
  digestTime: '07:00',
  translation: 'kjv',
  readerFontSize: 18,
  lastCalendarId: null,
  isHintDismissed: false,
  updatedAt: new Date(0).toISOString(),
};
