import { isBetween } from '../is-between';
import { memoize } from '../memoize';
import { getYearAnchors } from './anchors';
import { getCopticJulianDay } from './coptic-date';
import feastTable from './feast-table.json';

/** In order of precedence: a day is named after its first feast. */
const FEAST_GROUPS = [
  'seven_major',
  'seven_minor',
  'observance',
  'church_feast',
  'st_mary',
  'saint',
  'continuation',
  'monthly',
] as const;

type FeastRule =
  | { rule: 'fixed_coptic'; month: number; day: number; commemorationId: string }
  | { rule: 'pascha_offset'; offset: number };

export type Feast = FeastRule & {
  id: string;
  name: string;
  shortName: string;
  arabicName: string;
  /** The nearest of four classes; `group` is the exact category. */
  class: 'major_lord' | 'minor_lord' | 'st_mary' | 'saint';
  group: (typeof FEAST_GROUPS)[number];
};

export const FEASTS: readonly Feast[] = FEAST_GROUPS.flatMap((group) =>
  (feastTable as Feast[]).filter((feast) => feast.group === group),
);

const FEASTS_BY_ID = Object.fromEntries(FEASTS.map((feast) => [feast.id, feast]));

export function getFeast(feastId: string): Feast {
  return FEASTS_BY_ID[feastId];
}

/** Monthly commemorations and the later days of a feast appear on Day without a calendar marker. */
export function hasMarker({ group }: Feast): boolean {
  return group !== 'monthly' && group !== 'continuation';
}

/** The Julian Day Numbers on which `feast` is kept in `copticYear`: none, one or two. */
export function listFeastDays(feast: Feast, copticYear: number): number[] {
  const { pascha, nativity } = getYearAnchors(copticYear);
  if (feast.rule === 'pascha_offset') return [pascha + feast.offset];

  const julianDay = getCopticJulianDay(copticYear, feast.month, feast.day);
  const paschaOffset = julianDay - pascha;
  if (feast.id === 'nativity' && nativity < julianDay) return [nativity, julianDay];
  if (feast.id === 'annunciation' && isBetween(paschaOffset, -9, 1)) return [];
  // The 29th is not kept in Holy Week, and on Pascha the annual feast replaces it.
  if (feast.group === 'monthly' && feast.day === 29 && isBetween(paschaOffset, -7, 0)) {
    return [];
  }
  return [julianDay];
}

const indexFeastIdsByDay = memoize((copticYear: number): Map<number, string[]> => {
  const feastIdsByDay = new Map<number, string[]>();
  for (const feast of FEASTS) {
    for (const julianDay of listFeastDays(feast, copticYear)) {
      feastIdsByDay.set(julianDay, [...(feastIdsByDay.get(julianDay) ?? []), feast.id]);
    }
  }
  return feastIdsByDay;
});

export function listFeastIds(copticYear: number, julianDay: number): string[] {
  return indexFeastIdsByDay(copticYear).get(julianDay) ?? [];
}
