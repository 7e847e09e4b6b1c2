import type { TimeOfDay } from '../dates/wall-time';

export const AGPEYA_HOURS = [
  'first',
  'third',
  'sixth',
  'ninth',
  'eleventh',
  'twelfth',
  'veil',
  'midnight',
] as const;

export type AgpeyaHour = (typeof AGPEYA_HOURS)[number];

/** When each hour is customarily prayed; the form proposes it as the reminder time. */
export const AGPEYA_HOUR_TIMES: Record<AgpeyaHour, TimeOfDay> = {
  first: '06:00',
  third: '09:00',
  sixth: '12:00',
  ninth: '15:00',
  eleventh: '17:00',
  twelfth: '21:00',
  veil: '22:00',
  midnight: '00:00',
};
