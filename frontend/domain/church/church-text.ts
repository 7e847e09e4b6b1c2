import { t } from '../../locales/i18n';
import { countDaysBetween, type IsoDate } from '../dates/iso-date';
import { memoize } from '../memoize';
import {
  type ChurchDay,
  findPrincipalFeast,
  getSeasonDayNumber,
  isFishAllowed,
} from './church-day';
import { getSaintOfDay } from './commemorations';
import { toCopticDate } from './coptic-date';
import { getCopticMonth } from './coptic-months';
import { findNextMajorObservance, type Observance } from './observances';

/** Returns "22 Tobe". */
export function formatCopticDay(date: IsoDate): string {
  const { month, day } = toCopticDate(date);
  return `${day} ${getCopticMonth(month).name}`;
}

/** Returns "22 Tobe 1743". */
export function formatCopticDate(date: IsoDate): string {
  return `${formatCopticDay(date)} ${toCopticDate(date).year}`;
}

/** The principal feast, or the saint of the day. */
export function getDayHeadline(churchDay: ChurchDay): string {
  const feast = findPrincipalFeast(churchDay);
  const saint = getSaintOfDay(churchDay);
  const isFeastOfSaint =
    feast?.group === 'saint' && feast.rule === 'fixed_coptic' && feast.commemorationId === saint.id;
  return feast && !isFeastOfSaint ? feast.name : saint.name;
}

const getFastLabel = memoize((fast: ChurchDay['fast']) => t(`church.fast.${fast}`));

/** Returns "No fast", "Fast" or "Strict fast". */
export function describeFast({ fast }: ChurchDay): string {
  return getFastLabel(fast);
}

export function describeDiet(churchDay: ChurchDay): string {
  if (churchDay.fast === 'none') return t('church.diet.unrestricted');
  return t(isFishAllowed(churchDay) ? 'church.diet.withFish' : 'church.diet.withoutFish');
}

/** Returns "Great Lent, day 12", or null outside every season. */
export function describeSeason(churchDay: ChurchDay): string | null {
  const day = getSeasonDayNumber(churchDay);
  if (!churchDay.seasonId || !day) return null;
  return t('church.seasonDay', {
    season: t(`church.season.${churchDay.seasonId}`),
    day,
  });
}

export function getObservanceName(observance: Observance): string {
  return observance.kind === 'feast'
    ? observance.feast.name
    : t(`church.season.${observance.season.id}`);
}

/** Returns "Jonah’s Fast in 23 days", or null after the last supported observance. */
export function describeNextObservance(date: IsoDate): string | null {
  const observance = findNextMajorObservance(date);
  if (!observance) return null;
  return t('church.observanceCountdown', {
    name: observance.kind === 'feast' ? observance.feast.shortName : getObservanceName(observance),
    count: countDaysBetween(date, observance.startDate),
  });
}
