import { findPrincipalFeast, getChurchDay } from '../church/church-day';
import { describeFast } from '../church/church-text';
import { getCopticMonth } from '../church/coptic-months';
import type { FastLevel } from '../church/seasons';
import { formatDate } from '../dates/format';
import {
  clampToSupportedDate,
  type DateRange,
  getDateParts,
  getWeekday,
  type IsoDate,
  listDates,
  type Weekday,
} from '../dates/iso-date';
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

export function buildMonthCell(date: IsoDate, system: CalendarSystem): MonthCell {
  const churchDay = getChurchDay(date);
  const { copticYear, copticDay, fast } = churchDay;
  const copticMonth = getCopticMonth(churchDay.copticMonth);
  const feast = findPrincipalFeast(churchDay);
  const gregorianDay = getDateParts(date).day;
  const isGregorian = system === 'gregorian';
  const phrases = [
    formatDate(date, 'full'),
    `${copticDay} ${copticMonth.name} ${copticYear}`,
    feast?.name,
    fast !== 'none' && describeFast(churchDay),
  ];
  return {
    dayNumber: isGregorian ? gregorianDay : copticDay,
    otherDayNumber: isGregorian ? copticDay : gregorianDay,
    otherMonthName: isGregorian ? copticMonth.shortName : formatDate(date, 'shortMonth'),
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
