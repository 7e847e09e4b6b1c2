import { buildIsoDate, getJulianDayWeekday, toJulianDay } from '../dates/iso-date';
import { memoize } from '../memoize';
import { getCopticJulianDay } from './coptic-date';

/** The Julian Day Numbers from which the seasons, feasts and tunes of a Coptic year are counted. */
export interface YearAnchors {
  /** The first day of the Nativity: 28 Koiahk after a leap year, otherwise 29 Koiahk. */
  nativity: number;
  theophany: number;
  pascha: number;
}

/** The Pascha of Coptic year y falls in Gregorian year y + 284. */
const PASCHA_YEAR_DIFFERENCE = 284;

/** The Julian computus. */
function computePascha(gregorianYear: number): number {
  const fullMoonOffset = (19 * (gregorianYear % 19) + 15) % 30;
  const sundayOffset =
    (2 * (gregorianYear % 4) + 4 * (gregorianYear % 7) - fullMoonOffset + 34) % 7;
  const dayCount = fullMoonOffset + sundayOffset + 114;
  const julianCalendarDate = buildIsoDate(
    gregorianYear,
    Math.floor(dayCount / 31),
    (dayCount % 31) + 1,
  );
  // 13 days in 1900–2099. The last supported Coptic year reaches into 2100, where it is 14.
  const calendarDifference = Math.floor(gregorianYear / 100) - Math.floor(gregorianYear / 400) - 2;
  return toJulianDay(julianCalendarDate) + calendarDifference;
}

export const getYearAnchors = memoize((copticYear: number): YearAnchors => ({
  nativity: getCopticJulianDay(copticYear, 4, copticYear % 4 === 0 ? 28 : 29),
  theophany: getCopticJulianDay(copticYear, 5, 11),
  pascha: computePascha(copticYear + PASCHA_YEAR_DIFFERENCE),
}));

/** The Paramoun is the day before the feast; before a Sunday or Monday feast it starts on Friday. */
export function getParamounStart(feastJulianDay: number): number {
  const weekday = getJulianDayWeekday(feastJulianDay);
  if (weekday === 0) return feastJulianDay - 2;
  if (weekday === 1) return feastJulianDay - 3;
  return feastJulianDay - 1;
}
