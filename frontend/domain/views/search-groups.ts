import { t } from '../../locales/i18n';
import { formatCopticDay } from '../church/church-text';
import { formatDateNear } from '../dates/format';
import type { IsoDate } from '../dates/iso-date';
import { getDatePart } from '../dates/wall-time';
import type { SearchHit } from '../events/search-events';

/** The date that a hit is listed under, and the hit's position among the hits of that date. */
export interface HitGroup {
  date: IsoDate;
  isFirst: boolean;
  isLast: boolean;
}

/** An occurrence that is in progress is listed under `today`. */
function getGroupDate({ occurrence, isPast }: SearchHit, today: IsoDate): IsoDate {
  const startDate = getDatePart(occurrence.start);
  return !isPast && startDate < today ? today : startDate;
}

/** Compares only the adjacent hits, so a keystroke does not have to group the whole result. */
export function getHitGroup(hits: readonly SearchHit[], index: number, today: IsoDate): HitGroup {
  const date = getGroupDate(hits[index], today);
  const isOutsideGroup = (hit?: SearchHit): boolean => !hit || getGroupDate(hit, today) !== date;
  return {
    date,
    isFirst: isOutsideGroup(hits[index - 1]),
    isLast: isOutsideGroup(hits[index + 1]),
  };
}

/** Returns "Today · 22 Tobe" or "Fri 12 February · 5 Meshir". */
export function describeGroupDate(date: IsoDate, today: IsoDate): string {
  const day = date === today ? t('common.today') : formatDateNear(date, 'medium', today);
  return `${day} · ${formatCopticDay(date)}`;
}
