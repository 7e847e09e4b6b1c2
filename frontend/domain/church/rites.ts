import { toJulianDay } from '../dates/iso-date';
import { isBetween } from '../is-between';
import { getParamounStart, getYearAnchors } from './anchors';
import type { ChurchDay } from './church-day';
import { getCopticJulianDay } from './coptic-date';

type Tune = 'hosanna' | 'mournful' | 'festal' | 'lenten' | 'koiahk' | 'annual';
type Litany = 'waters' | 'plants' | 'fruits';

const HOSANNA_FEAST_IDS = [
  'palm_sunday',
  'cross_thoout',
  'cross_thoout_day_2',
  'cross_thoout_day_3',
  'cross_paremhotep',
];
const FESTAL_FEAST_IDS = ['presentation', 'annunciation', 'entry_into_egypt', 'transfiguration'];

/** The first matching rule applies. */
export function getTune({
  gregorian,
  copticYear,
  copticMonth,
  copticDay,
  feastIds,
}: ChurchDay): Tune {
  const { pascha, nativity, theophany } = getYearAnchors(copticYear);
  const julianDay = toJulianDay(gregorian);

  if (feastIds.some((id) => HOSANNA_FEAST_IDS.includes(id))) return 'hosanna';
  if (isBetween(julianDay, pascha - 6, pascha - 1)) return 'mournful';
  if (
    isBetween(julianDay, pascha, pascha + 49) ||
    (copticMonth === 1 && copticDay <= 16) ||
    isBetween(julianDay, nativity, getCopticJulianDay(copticYear, 5, 6)) ||
    isBetween(julianDay, theophany, theophany + 2) ||
    feastIds.some((id) => FESTAL_FEAST_IDS.includes(id)) ||
    (copticDay === 29 && (copticMonth <= 3 || copticMonth >= 8))
  ) {
    return 'festal';
  }
  if (
    isBetween(julianDay, pascha - 69, pascha - 67) ||
    isBetween(julianDay, pascha - 55, pascha - 9)
  )
    return 'lenten';
  if (copticMonth === 4 && julianDay < getParamounStart(nativity)) return 'koiahk';
  return 'annual';
}

export function getLitany({ gregorian, copticYear }: ChurchDay): Litany {
  const julianDay = toJulianDay(gregorian);
  if (julianDay >= getCopticJulianDay(copticYear, 10, 12)) return 'waters';
  if (julianDay >= getCopticJulianDay(copticYear, 5, 11)) return 'fruits';
  if (julianDay >= getCopticJulianDay(copticYear, 2, 10)) return 'plants';
  return 'waters';
}
