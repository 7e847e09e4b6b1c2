import type { IsoDate } from '../domain/dates/iso-date';
import { selectReadingKey } from '../domain/readings/reading-key';
import {
  listReadings,
  type Reading,
  type ReadingSet,
  type Reflection,
  selectGospelOfDay,
  type Service,
} from '../domain/readings/reading-set';

/** Occasions with identical readings share a `setKey`. */
interface Occasion {
  key: string;
  name: string;
  setKey: string;
}

function getOccasion(date: IsoDate): Occasion {
  const occasions: Record<string, Omit<Occasion, 'key'>> = require('./lectionary/occasions.json');
  const key = selectReadingKey(date);
  return { key, ...occasions[key] };
}

export function getReadings(date: IsoDate): ReadingSet {
  const servicesBySetKey: Record<string, Service[]> = require('./lectionary/reading-sets.json');
  const { key, name, setKey } = getOccasion(date);
  return { key, name, services: servicesBySetKey[setKey] };
}

export function getGospelOfDay(date: IsoDate): Reading {
  return selectGospelOfDay(listReadings(getReadings(date).services));
}

export function getReflection(date: IsoDate): Reflection {
  const reflectionsBySetKey: Record<string, Reflection> = require('./reflections.json');
  return reflectionsBySetKey[getOccasion(date).setKey];
}
