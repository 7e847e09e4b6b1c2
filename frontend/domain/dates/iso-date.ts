/** A Gregorian date without a zone, such as `2027-01-30`. Values sort as strings. */
export type IsoDate = string;

/** 0 is Sunday and 6 is Saturday. */
export type Weekday = number;

/** Both ends are inclusive. */
export interface DateRange {
  startDate: IsoDate;
  endDate: IsoDate;
}

export interface DateParts {
  year: number;
  /** Counted from 1. */
  month: number;
  day: number;
}

export const FIRST_SUPPORTED_YEAR = 1900;
export const LAST_SUPPORTED_YEAR = 2099;
export const FIRST_SUPPORTED_DATE: IsoDate = `${FIRST_SUPPORTED_YEAR}-01-01`;
export const LAST_SUPPORTED_DATE: IsoDate = `${LAST_SUPPORTED_YEAR}-12-31`;
export const MILLISECONDS_PER_DAY = 86_400_000;

const UNIX_EPOCH_JULIAN_DAY = 2_440_588;

export function toJulianDay(date: IsoDate): number {
  return Date.parse(date) / MILLISECONDS_PER_DAY + UNIX_EPOCH_JULIAN_DAY;
}

export function fromJulianDay(julianDay: number): IsoDate {
  return new Date((julianDay - UNIX_EPOCH_JULIAN_DAY) * MILLISECONDS_PER_DAY)
    .toISOString()
    .slice(0, 10);
}

export function getDateParts(date: IsoDate): DateParts {
  return {
    year: Number(date.slice(0, 4)),
    month: Number(date.slice(5, 7)),
    day: Number(date.slice(8, 10)),
  };
}

/** `month` and `day` overflow as in `Date.UTC`: day 0 is the last day of the previous month. */
export function buildIsoDate(year: number, month: number, day: number): IsoDate {
  return new Date(Date.UTC(year, month - 1, day)).toISOString().slice(0, 10);
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return fromJulianDay(toJulianDay(date) + dayCount);
}

/** Negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return toJulianDay(endDate) - toJulianDay(startDate);
}

export function getJulianDayWeekday(julianDay: number): Weekday {
  return (julianDay + 1) % 7;
}

export function getWeekday(date: IsoDate): Weekday {
  return getJulianDayWeekday(toJulianDay(date));
}

export function getWeekStart(date: IsoDate, firstWeekday: Weekday): IsoDate {
  return addDays(date, -((getWeekday(date) - firstWeekday + 7) % 7));
}

export function listWeekdays(firstWeekday: Weekday): Weekday[] {
  return Array.from({ length: 7 }, (_, index) => (firstWeekday + index) % 7);
}

export function listDates({ startDate, endDate }: DateRange): IsoDate[] {
  const firstJulianDay = toJulianDay(startDate);
  const length = toJulianDay(endDate) - firstJulianDay + 1;
  return Array.from({ length }, (_, index) => fromJulianDay(firstJulianDay + index));
}

/** True when `text` is an existing date between 1900 and 2099. */
export function isSupportedDate(text: string): boolean {
  if (!/^(19|20)\d\d-\d\d-\d\d$/.test(text)) return false;
  const { year, month, day } = getDateParts(text);
  return buildIsoDate(year, month, day) === text;
}

export function clampToSupportedDate(date: IsoDate): IsoDate {
  if (date < FIRST_SUPPORTED_DATE) return FIRST_SUPPORTED_DATE;
  return date > LAST_SUPPORTED_DATE ? LAST_SUPPORTED_DATE : date;
}
