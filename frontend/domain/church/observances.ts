import {
  type DateRange,
  fromJulianDay,
  type IsoDate,
  LAST_SUPPORTED_DATE,
} from '../dates/iso-date';
import { memoize } from '../memoize';
import { toCopticDate } from './coptic-date';
import { type Feast, FEASTS, hasMarker, listFeastDays } from './feasts';
import { listSeasons, type Season } from './seasons';

/** A feast or a fasting season with its dates. */
export type Observance = DateRange &
  ({ kind: 'feast'; feast: Feast } | { kind: 'fast'; season: Season });

function toDateRange(start: number, end: number): DateRange {
  return { startDate: fromJulianDay(start), endDate: fromJulianDay(end) };
}

const listCopticYearObservances = memoize((copticYear: number): Observance[] => {
  const fasts = listSeasons(copticYear)
    .filter((season) => season.fast !== 'none')
    .map((season): Observance => ({
      kind: 'fast',
      season,
      ...toDateRange(season.start, season.end),
    }));
  const feasts = FEASTS.filter(hasMarker).flatMap((feast): Observance[] => {
    const days = listFeastDays(feast, copticYear);
    return days.length > 0
      ? [{ kind: 'feast', feast, ...toDateRange(days[0], days[days.length - 1]) }]
      : [];
  });
  return [...feasts, ...fasts].sort((a, b) => Date.parse(a.startDate) - Date.parse(b.startDate));
});

/** The observances of the Coptic year that contains `date` and of the next, by start date. */
function listObservancesAround(date: IsoDate): Observance[] {
  const { year } = toCopticDate(date);
  return [...listCopticYearObservances(year), ...listCopticYearObservances(year + 1)];
}

/** Every observance with at least one day in `gregorianYear`, by start date. */
export function listYearObservances(gregorianYear: number): Observance[] {
  const yearStart = `${gregorianYear}-01-01`;
  const yearEnd = `${gregorianYear}-12-31`;
  return listObservancesAround(yearStart).filter(
    ({ startDate, endDate }) => endDate >= yearStart && startDate <= yearEnd,
  );
}

function isMajor(observance: Observance): boolean {
  return observance.kind === 'feast'
    ? observance.feast.group === 'seven_major'
    : !observance.season.id.endsWith('_paramoun');
}

/** The first major feast of the Lord or fasting season that starts after `date`. */
export function findNextMajorObservance(date: IsoDate): Observance | undefined {
  return listObservancesAround(date).find(
    (observance) =>
      observance.startDate > date &&
      observance.startDate <= LAST_SUPPORTED_DATE &&
      isMajor(observance),
  );
}
