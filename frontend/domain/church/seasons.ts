import { isBetween } from '../is-between';
import { memoize } from '../memoize';
import { getParamounStart, getYearAnchors } from './anchors';
import { getCopticJulianDay } from './coptic-date';

export type FastLevel = 'none' | 'fast' | 'strict';

export type SeasonId =
  | 'holy_fifty'
  | 'holy_week'
  | 'great_lent'
  | 'jonah_fast'
  | 'nativity_paramoun'
  | 'theophany_paramoun'
  | 'nativity_to_theophany'
  | 'nativity_fast'
  | 'apostles_fast'
  | 'st_mary_fast';

export interface Season {
  id: SeasonId;
  fast: FastLevel;
  /** Julian Day Numbers, inclusive. */
  start: number;
  end: number;
}

/** In order of precedence: where two seasons overlap, the earlier entry applies. */
export const listSeasons = memoize((copticYear: number): Season[] => {
  const { pascha, nativity, theophany } = getYearAnchors(copticYear);
  const getDay = (month: number, day: number): number => getCopticJulianDay(copticYear, month, day);
  return [
    { id: 'holy_fifty', fast: 'none', start: pascha, end: pascha + 49 },
    { id: 'holy_week', fast: 'strict', start: pascha - 7, end: pascha - 1 },
    { id: 'great_lent', fast: 'strict', start: pascha - 55, end: pascha - 8 },
    { id: 'jonah_fast', fast: 'strict', start: pascha - 69, end: pascha - 67 },
    {
      id: 'nativity_paramoun',
      fast: 'strict',
      start: getParamounStart(nativity),
      end: nativity - 1,
    },
    {
      id: 'theophany_paramoun',
      fast: 'strict',
      start: getParamounStart(theophany),
      end: theophany - 1,
    },
    { id: 'nativity_to_theophany', fast: 'none', start: nativity, end: theophany },
    { id: 'nativity_fast', fast: 'fast', start: getDay(3, 16), end: nativity - 1 },
    { id: 'apostles_fast', fast: 'fast', start: pascha + 50, end: getDay(11, 4) },
    { id: 'st_mary_fast', fast: 'fast', start: getDay(12, 1), end: getDay(12, 15) },
  ];
});

export function findSeason(copticYear: number, julianDay: number): Season | undefined {
  return listSeasons(copticYear).find(({ start, end }) => isBetween(julianDay, start, end));
}
