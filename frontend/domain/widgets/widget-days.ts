import { t } from '../../locales/i18n';
import { type ChurchDay, getChurchDay, isFishAllowed } from '../church/church-day';
import {
  describeFast,
  describeNextObservance,
  describeSeason,
  getDayHeadline,
} from '../church/church-text';
import { getSaintOfDay } from '../church/commemorations';
import { getCopticMonth } from '../church/coptic-months';
import type { FastLevel } from '../church/seasons';
import { formatDate } from '../dates/format';
import {
  addDays,
  clampToSupportedDate,
  countDaysBetween,
  type IsoDate,
  listDates,
} from '../dates/iso-date';
import { buildLink } from '../links';
import { memoize } from '../memoize';

export interface WidgetDay {
  date: IsoDate;
  /** "Saturday 30 Jan". */
  label: string;
  copticDay: string;
  copticMonth: string;
  copticYear: string;
  /** Absent when the day is named after `saint`. */
  feast?: string;
  saint: string;
  fast: string;
  fastLevel: FastLevel;
  fastNotes: string[];
  dayLink: string;
  saintLink: string;
}

const DAY_COUNT = 366;

function describeNextFastDay(date: IsoDate): string {
  let fastDate = addDays(date, 1);
  while (getChurchDay(fastDate).fast === 'none') fastDate = addDays(fastDate, 1);
  const dateStyle = countDaysBetween(date, fastDate) < 7 ? 'weekday' : 'dayMonth';
  return t('widgets.nextFast', { day: formatDate(fastDate, dateStyle) });
}

function listFastNotes(churchDay: ChurchDay, weekday: string): string[] {
  const date = churchDay.gregorian;
  if (churchDay.fast === 'none') {
    // No-break spaces keep "in 23 days" on one line when the countdown wraps.
    const countdown = describeNextObservance(date)?.replace(/ (\d+) /, '\u00A0$1\u00A0');
    return [describeNextFastDay(date), countdown].filter((note) => note !== undefined);
  }
  return [
    describeSeason(churchDay) ?? t('church.weekdayFast', { weekday }),
    t(isFishAllowed(churchDay) ? 'widgets.withFish' : 'widgets.withoutFish'),
  ];
}

const getWidgetDay = memoize((date: IsoDate): WidgetDay => {
  const churchDay = getChurchDay(date);
  const weekday = formatDate(date, 'weekday');
  const saint = getSaintOfDay(churchDay).name;
  const headline = getDayHeadline(churchDay);
  return {
    date,
    label: `${weekday} ${formatDate(date, 'dayShortMonth')}`,
    copticDay: String(churchDay.copticDay),
    copticMonth: getCopticMonth(churchDay.copticMonth).name,
    copticYear: String(churchDay.copticYear),
    feast: headline === saint ? undefined : headline,
    saint,
    fast: describeFast(churchDay),
    fastLevel: churchDay.fast,
    fastNotes: listFastNotes(churchDay, weekday),
    dayLink: buildLink({ screen: 'day', date }),
    saintLink: buildLink({ screen: 'synaxarium', date }),
  };
});

export function listWidgetDays(startDate: IsoDate): WidgetDay[] {
  const endDate = clampToSupportedDate(addDays(startDate, DAY_COUNT - 1));
  return listDates({ startDate, endDate }).map(getWidgetDay);
}
