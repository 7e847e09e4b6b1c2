import { getJulianDayWeekday, type IsoDate, toJulianDay } from '../dates/iso-date';
import { toCopticDate } from './coptic-date';
import { type Feast, getFeast, hasMarker, listFeastIds } from './feasts';
import { type FastLevel, findSeason, type SeasonId } from './seasons';

export interface ChurchDay {
  gregorian: IsoDate;
  copticYear: number;
  copticMonth: number;
  copticDay: number;
  /** In order of precedence. */
  feastIds: string[];
  fast: FastLevel;
  seasonId: SeasonId | null;
}

function isWednesdayOrFriday(julianDay: number): boolean {
  const weekday = getJulianDayWeekday(julianDay);
  return weekday === 3 || weekday === 5;
}

export function getChurchDay(date: IsoDate): ChurchDay {
  const julianDay = toJulianDay(date);
  const { year, month, day } = toCopticDate(date);
  const season = findSeason(year, julianDay);
  return {
    gregorian: date,
    copticYear: year,
    copticMonth: month,
    copticDay: day,
    feastIds: listFeastIds(year, julianDay),
    fast: season?.fast ?? (isWednesdayOrFriday(julianDay) ? 'fast' : 'none'),
    seasonId: season?.id ?? null,
  };
}

/** The feast that names the day and gives it a marker. */
export function findPrincipalFeast({ feastIds }: ChurchDay): Feast | undefined {
  return feastIds.map(getFeast).find(hasMarker);
}

/** Counted from 1; null outside every season. */
export function getSeasonDayNumber({ gregorian, copticYear }: ChurchDay): number | null {
  const julianDay = toJulianDay(gregorian);
  const season = findSeason(copticYear, julianDay);
  return season ? julianDay - season.start + 1 : null;
}

export function isFishAllowed({ fast, gregorian }: ChurchDay): boolean {
  return fast === 'none' || (fast === 'fast' && !isWednesdayOrFriday(toJulianDay(gregorian)));
}
