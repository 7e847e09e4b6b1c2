import type { Reference } from '../scripture/references';

export interface Reading {
  type: 'prophecy' | 'pauline' | 'catholic' | 'acts' | 'psalm' | 'gospel';
  /** Empty when the reading has no chapter and verse numbers; `label` then names it. */
  refs: Reference[];
  label?: string;
  /** True when some editions of the Katameros omit the reading. */
  optional?: boolean;
  /** How the references were established. */
  note?: string;
}

type PaschaHour = 1 | 3 | 6 | 9 | 11;

/** `vespers` and `eve-N` are prayed on the evening before their date. */
export type ServiceId =
  | 'vespers'
  | 'matins'
  | 'liturgy'
  | 'evening'
  | `eve-${PaschaHour}`
  | `day-${PaschaHour | 12}`
  | 'waters'
  | 'praises'
  | 'revelation';

export interface Service {
  service: ServiceId;
  readings: Reading[];
}

export interface ReadingSet {
  key: string;
  name: string;
  /** In the order prayed. */
  services: Service[];
}

/** The Liturgy's last Gospel or, on a day without a Liturgy, the day's last. */
export function selectGospelOfDay(services: readonly Service[]): Reading {
  const liturgy = services.find(({ service }) => service === 'liturgy');
  const readings = liturgy?.readings ?? services.flatMap((service) => service.readings);
  const gospels = readings.filter(({ type }) => type === 'gospel');
  return gospels[gospels.length - 1];
}
