import { type DateParts, fromJulianDay, type IsoDate, toJulianDay } from '../dates/iso-date';

export type CopticDate = DateParts;

/** The Julian Day Number of 1 Thoout, year 1 of the Martyrs. */
const COPTIC_EPOCH = 1_825_030;

export function getCopticJulianDay(year: number, month: number, day: number): number {
  return COPTIC_EPOCH - 1 + 365 * (year - 1) + Math.floor(year / 4) + 30 * (month - 1) + day;
}

export function toCopticDate(date: IsoDate): CopticDate {
  const julianDay = toJulianDay(date);
  const year = Math.floor((4 * (julianDay - COPTIC_EPOCH) + 1463) / 1461);
  const dayIndex = julianDay - getCopticJulianDay(year, 1, 1);
  return { year, month: Math.floor(dayIndex / 30) + 1, day: (dayIndex % 30) + 1 };
}

export function fromCopticDate({ year, month, day }: CopticDate): IsoDate {
  return fromJulianDay(getCopticJulianDay(year, month, day));
}

export function getCopticMonthLength(year: number, month: number): number {
  if (month < 13) return 30;
  return year % 4 === 3 ? 6 : 5;
}
