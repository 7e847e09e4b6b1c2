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

type ServiceId =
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

export interface ServiceReading extends Reading {
  service: ServiceId;
}

export interface Reflection {
  /** One verse of the Gospel of the day. */
  verse: Reference;
  text: string;
}

/** True for a service that is prayed on the evening before its date. */
export function isEveService({ service }: Service): boolean {
  return service === 'vespers' || service.startsWith('eve-');
}

export function listReadings(services: readonly Service[]): ServiceReading[] {
  return services.flatMap(({ service, readings }) =>
    readings.map((reading) => ({ ...reading, service })),
  );
}

function findLastGospel(
  readings: readonly ServiceReading[],
  serviceId: ServiceId,
): ServiceReading | undefined {
  return readings.findLast(({ service, type }) => service === serviceId && type === 'gospel');
}

/** The Liturgy's last Gospel or, on a day without a Liturgy, the Gospel that ends the last hour. */
export function selectGospelOfDay(readings: readonly ServiceReading[]): ServiceReading {
  return findLastGospel(readings, 'liturgy') ?? readings[readings.length - 1];
}

/** The Gospels of Vespers and Matins, where the day has them, and the Gospel of the day. */
export function selectPrincipalGospels(readings: readonly ServiceReading[]): ServiceReading[] {
  return [
    findLastGospel(readings, 'vespers'),
    findLastGospel(readings, 'matins'),
    selectGospelOfDay(readings),
  ].filter((reading) => reading !== undefined);
}
