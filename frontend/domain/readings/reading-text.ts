import { t } from '../../locales/i18n';
import { formatCopticDay } from '../church/church-text';
import { formatDate, formatDateNear } from '../dates/format';
import { addDays, type IsoDate } from '../dates/iso-date';
import { formatReferences } from '../scripture/format-references';
import {
  isBundled,
  mapVersification,
  type Reference,
  type Translation,
} from '../scripture/references';
import {
  isEveService,
  type Reading,
  type ReadingSet,
  type Service,
  type ServiceReading,
} from './reading-set';

/** Returns "Saturday 30 January · 22 Tobe", with a no-break space inside the Coptic date. */
export function formatBothDates(date: IsoDate, today: IsoDate): string {
  return `${formatDateNear(date, 'long', today)} · ${formatCopticDay(date).replace(' ', '\u00a0')}`;
}

/** Returns "Second Sunday of Hathor" or "Readings of 22 Tobe". */
export function describeOccasion({ key, name }: ReadingSet): string {
  return key.startsWith('annual/')
    ? t('readings.dailyOccasion', { name })
    : name.replaceAll("'", '’');
}

/** Returns "Matins" or, for a service on the eve of `date`, "Vespers · Friday evening". */
export function describeService(service: Service, date: IsoDate): string {
  const name = t(`readings.services.${service.service}`);
  if (!isEveService(service)) return name;
  return t('readings.serviceOnEve', {
    service: name,
    weekday: formatDate(addDays(date, -1), 'weekday'),
  });
}

/** Null on a day that has Vespers, Matins and the Liturgy. */
export function describeMissingServices({ services }: ReadingSet): string | null {
  // A day that lacks one of the three also lacks those before it.
  const lastMissingId = (['vespers', 'matins', 'liturgy'] as const).findLast((serviceId) =>
    services.every(({ service }) => service !== serviceId),
  );
  return lastMissingId ? t(`readings.missingServices.${lastMissingId}`) : null;
}

/** Returns "Pauline" or "Gospel". */
export function getReadingLabel({ service, type }: ServiceReading): string {
  // The data gives Bright Saturday's canticles and Revelation the type of a prophecy.
  const isVigilReading = type === 'prophecy' && (service === 'praises' || service === 'revelation');
  return t(`readings.types.${isVigilReading ? 'other' : type}`);
}

/** Returns "Luke 12:32–44" in the numbering of `translation`, or a name such as "Memoirs of Job". */
export function getReadingTitle({ label, refs }: Reading, translation: Translation): string {
  return label ?? formatReferences(mapVersification(refs, translation));
}

export function hasBundledText({ refs }: Reading): boolean {
  return refs.length > 0 && refs.every(isBundled);
}

/** What to know before opening `reading`; usually nothing. */
export function listReadingRemarks(reading: Reading): string[] {
  const remarks: string[] = [];
  if (reading.optional) remarks.push(t('readings.optional'));
  if (!hasBundledText(reading))
    remarks.push(t(reading.label ? 'readings.nameOnly' : 'readings.summaryOnly'));
  return remarks;
}

/** Returns "Luke 12:34 (KJV)". */
export function formatCitation(reference: Reference, translation: Translation): string {
  const abbreviation = t(`readings.reader.translationAbbreviation.${translation}`);
  return `${formatReferences([reference])} (${abbreviation})`;
}
