import { findPrincipalFeast, getChurchDay } from '../church/church-day';
import type { IsoDate } from '../dates/iso-date';
import type { Settings } from './settings';

export type PaletteName = 'light' | 'dark' | 'violet' | 'white';

/** Returns null where the system's light or dark appearance decides. */
export function selectPaletteName(theme: Settings['theme'], today: IsoDate): PaletteName | null {
  if (theme === 'auto') return null;
  if (theme !== 'feast') return theme;

  const churchDay = getChurchDay(today);
  if (findPrincipalFeast(churchDay)?.class === 'major_lord') return 'white';
  if (churchDay.seasonId === 'great_lent' || churchDay.seasonId === 'holy_week') return 'violet';
  return null;
}
