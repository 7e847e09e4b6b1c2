import type { AgpeyaHour } from '../domain/practices/agpeya-hours';
import type { Reference } from '../domain/scripture/references';

type Watch = 'first' | 'second' | 'third';

/** An hour has one section; Midnight has one for each watch. */
interface HourSection {
  watch?: Watch;
  psalms: Reference[];
  gospels: Reference[][];
}

interface AgpeyaTable {
  openingPsalm: Reference;
  hours: Record<AgpeyaHour, HourSection[]>;
}

export type ReaderItem =
  { kind: 'watch'; watch: Watch } | { kind: 'psalm' | 'gospel'; references: Reference[] };

function listSectionItems({ watch, psalms, gospels }: HourSection): ReaderItem[] {
  return [
    ...(watch ? [{ kind: 'watch', watch } as const] : []),
    ...psalms.map((psalm): ReaderItem => ({ kind: 'psalm', references: [psalm] })),
    ...gospels.map((references): ReaderItem => ({ kind: 'gospel', references })),
  ];
}

/** The psalms and Gospel of `hour` in the order prayed, beginning with Psalm 50 (51). */
export function listAgpeyaItems(hour: AgpeyaHour): ReaderItem[] {
  const { openingPsalm, hours }: AgpeyaTable = require('./agpeya-hours.json');
  return [{ kind: 'psalm', references: [openingPsalm] }, ...hours[hour].flatMap(listSectionItems)];
}
