import { fromCopticDate, toCopticDate } from '../church/coptic-date';
import {
  addDays,
  buildIsoDate,
  countDaysBetween,
  type DateRange,
  FIRST_SUPPORTED_DATE,
  FIRST_SUPPORTED_YEAR,
  getDateParts,
  getWeekStart,
  type IsoDate,
  LAST_SUPPORTED_DATE,
  type Weekday,
} from '../dates/iso-date';
import type { Settings } from '../settings/settings';

export type CalendarSystem = Settings['calendarSystem'];

/** Divides the supported dates into consecutive pages, numbered from 0. */
export interface Paging {
  getPageIndex(date: IsoDate): number;
  getStartDate(pageIndex: number): IsoDate;
}

const FIRST_COPTIC_DATE = toCopticDate(FIRST_SUPPORTED_DATE);

export const MONTH_PAGINGS: Record<CalendarSystem, Paging> = {
  gregorian: {
    getPageIndex(date) {
      const { year, month } = getDateParts(date);
      return (year - FIRST_SUPPORTED_YEAR) * 12 + month - 1;
    },
    getStartDate: (pageIndex) => buildIsoDate(FIRST_SUPPORTED_YEAR, pageIndex + 1, 1),
  },
  coptic: {
    getPageIndex(date) {
      const { year, month } = toCopticDate(date);
      return (year - FIRST_COPTIC_DATE.year) * 13 + month - FIRST_COPTIC_DATE.month;
    },
    getStartDate(pageIndex) {
      const monthCount = pageIndex + FIRST_COPTIC_DATE.month - 1;
      const year = FIRST_COPTIC_DATE.year + Math.floor(monthCount / 13);
      return fromCopticDate({ year, month: (monthCount % 13) + 1, day: 1 });
    },
  },
};

function createFixedLengthPaging(firstDate: IsoDate, dayCount: number): Paging {
  return {
    getPageIndex: (date) => Math.floor(countDaysBetween(firstDate, date) / dayCount),
    getStartDate: (pageIndex) => addDays(firstDate, pageIndex * dayCount),
  };
}

export const DAY_PAGING = createFixedLengthPaging(FIRST_SUPPORTED_DATE, 1);

export function createWeekPaging(firstWeekday: Weekday): Paging {
  return createFixedLengthPaging(getWeekStart(FIRST_SUPPORTED_DATE, firstWeekday), 7);
}

export function getPageCount(paging: Paging): number {
  return paging.getPageIndex(LAST_SUPPORTED_DATE) + 1;
}

export function getPageRange(paging: Paging, pageIndex: number): DateRange {
  return {
    startDate: paging.getStartDate(pageIndex),
    endDate: addDays(paging.getStartDate(pageIndex + 1), -1),
  };
}

export function getPageRangeOfDate(paging: Paging, date: IsoDate): DateRange {
  return getPageRange(paging, paging.getPageIndex(date));
}

/** The date that a swipe to `pageIndex` selects: today if it is on that page, otherwise its first. */
export function selectPageDate(paging: Paging, pageIndex: number, today: IsoDate): IsoDate {
  return paging.getPageIndex(today) === pageIndex ? today : paging.getStartDate(pageIndex);
}
