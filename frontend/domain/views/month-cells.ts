import { findPrincipalFeast, getChurchDay } from '../church/church-day';
import { describeFast } from '../church/church-text';
import { getCopticMonth } from '../church/coptic-months';
import type { FastLevel } from '../church/seasons';
import { formatDate, formatWeekday } from '../dates/format';
import {
  clampToSupportedDate,
  type DateRange,
  getDateParts,
  getWeekday,
  type IsoDate,
  listDates,
  type Weekday,
} from '../dates/iso-date';
import { memoize } from '../memoize';
import type { CalendarSystem } from './pages';

interface MonthCell {
  dayNumber: number;
  /** The day and month in the other calendar system. */
  otherDayNumber: number;
  otherMonthName: string;
  hasFeast: boolean;
  fast: FastLevel;
  /** One sentence for screen readers. */
  description: string;
}

// Formatting a whole date for each cell would take a large part of a page's render time.
const getWeekdayName = memoize((weekday: Weekday) => formatWeekday(weekday, 'weekday'));
const getMonthNames = memoize((yearMonth: string) => ({
  withYear: formatDate(`${yearMonth}-01`, 'monthYear'),
  short: formatDate(`${yearMonth}-01`, 'shortMonth'),
}));

export function buildMonthCell(date: IsoDate, system: CalendarSystem): MonthCell {
  const churchDay = getChurchDay(date);
  const { copticYear, copticDay, fast } = churchDay;
  const copticMonth = getCopticMonth(churchDay.copticMonth);
  const feast = findPrincipalFeast(churchDay);
  const gregorianDay = getDateParts(date).day;
  const monthNames = getMonthNames(date.slice(0, 7));
  const isGregorian = system === 'gregorian';
  const phrases = [
    `${getWeekdayName(getWeekday(date))} ${gregorianDay} ${monthNames.withYear}`,
    `${copticDay} ${copticMonth.name} ${copticYear}`,
    feast?.name,
    fast !== 'none' && describeFast(churchDay),
  ];
  return {
    dayNumber: isGregorian ? gregorianDay : copticDay,
    otherDayNumber: isGregorian ? copticDay : gregorianDay,
    otherMonthName: isGregorian ? copticMonth.shortName : monthNames.short,
    hasFeast: feast !== undefined,
    fast,
    description: phrases.filter(Boolean).join(', '),
  };
}

/** Rows of seven dates; null fills the positions outside the month. */
export function buildMonthRows(month: DateRange, firstWeekday: Weekday): (IsoDate | null)[][] {
  const dates = listDates({
    startDate: clampToSupportedDate(month.startDate),
    endDate: clampToSupportedDate(month.endDate),
  });
  const leadingCount = (getWeekday(dates[0]) - firstWeekday + 7) % 7;
  return Array.from({ length: Math.ceil((leadingCount + dates.length) / 7) }, (_, rowIndex) =>
    Array.from(
      { length: 7 },
      (_, columnIndex) => dates[rowIndex * 7 + columnIndex - leadingCount] ?? null,
    ),
  );
}
