import { t } from '../../locales/i18n';
import { toCopticDate } from '../church/coptic-date';
import { getCopticMonth } from '../church/coptic-months';
import { type DateStyle, formatDate } from '../dates/format';
import {
  clampToSupportedDate,
  countDaysBetween,
  type DateRange,
  type IsoDate,
} from '../dates/iso-date';
import type { CalendarSystem } from './pages';

export interface ViewTitle {
  title: string;
  subtitle: string;
}

/** Joins the words of both ends, writing their common ending once: "16 – 22 Tobe 1743". */
function formatRange(
  { startDate, endDate }: DateRange,
  listWords: (date: IsoDate) => string[],
): string {
  const startWords = listWords(startDate);
  const endWords = listWords(endDate);
  const distinctCount = startWords.findLastIndex((word, index) => word !== endWords[index]) + 1;
  return [startWords.slice(0, distinctCount).join(' '), endWords.join(' ')]
    .filter(Boolean)
    .join(' – ');
}

function listCopticWords(date: IsoDate): string[] {
  const { year, month, day } = toCopticDate(date);
  return [String(day), getCopticMonth(month).name, String(year)];
}

export function formatDateRange(range: DateRange, style: DateStyle): string {
  return formatRange(range, (date) => formatDate(date, style).split(' '));
}

/** The first and last pages extend beyond the supported dates. */
function clampRange({ startDate, endDate }: DateRange): DateRange {
  return { startDate: clampToSupportedDate(startDate), endDate: clampToSupportedDate(endDate) };
}

export function getMonthTitle(month: DateRange, system: CalendarSystem): ViewTitle {
  const copticMonths = formatRange(month, (date) => listCopticWords(date).slice(1));
  return system === 'gregorian'
    ? { title: formatDate(month.startDate, 'monthYear'), subtitle: copticMonths }
    : { title: copticMonths, subtitle: formatDateRange(clampRange(month), 'dayMonthYear') };
}

export function getWeekTitle(pageRange: DateRange, today: IsoDate): ViewTitle {
  const week = clampRange(pageRange);
  const isInOneMonth = week.endDate.startsWith(week.startDate.slice(0, 7));
  const year = week.endDate.slice(0, 4);
  const copticRange = formatRange(week, listCopticWords);
  return {
    title: formatDateRange(week, isInOneMonth ? 'dayMonth' : 'dayShortMonth'),
    subtitle: today.startsWith(year) ? copticRange : `${year} · ${copticRange}`,
  };
}

export function getDayTitle(date: IsoDate, today: IsoDate): ViewTitle {
  const nearbyDay = (['yesterday', 'today', 'tomorrow'] as const)[
    countDaysBetween(today, date) + 1
  ];
  return {
    title: formatDate(date, 'medium'),
    subtitle: nearbyDay ? t(`common.${nearbyDay}`) : date.slice(0, 4),
  };
}
