import type { ChurchDay } from './church-day';
import commemorationIndex from './commemoration-index.json';

export interface Commemoration {
  id: string;
  kind:
    | 'apparition'
    | 'commemoration'
    | 'consecration'
    | 'council'
    | 'departure'
    | 'fast'
    | 'feast'
    | 'martyrdom'
    | 'miracle'
    | 'monthly'
    | 'relics';
  name: string;
}

/** The saint of the day comes first. */
export function listCommemorations(copticMonth: number, copticDay: number): Commemoration[] {
  return (commemorationIndex as Record<string, Commemoration[]>)[`${copticMonth}-${copticDay}`];
}

export function getSaintOfDay({ copticMonth, copticDay }: ChurchDay): Commemoration {
  return listCommemorations(copticMonth, copticDay)[0];
}
