import { t } from '../../locales/i18n';
import { getChurchDay } from '../church/church-day';
import { describeFast, describeSeason, formatCopticDate } from '../church/church-text';
import { getSaintOfDay } from '../church/commemorations';
import { getFeast } from '../church/feasts';
import { formatDate } from '../dates/format';
import type { IsoDate } from '../dates/iso-date';
import type { Translation } from '../scripture/references';
import { listReadings, type ReadingSet, type Reflection, type ServiceReading } from './reading-set';
import {
  describeMissingServices,
  describeOccasion,
  describeService,
  formatCitation,
  getReadingLabel,
  getReadingTitle,
} from './reading-text';

interface Digest {
  date: IsoDate;
  reflection: Reflection;
  /** The reflection's verse in `translation`. */
  quotation: string;
  gospels: ServiceReading[];
  translation: Translation;
}

/** Each paragraph is a list of lines. Null lines are left out. */
function joinParagraphs(paragraphs: (string | null)[][]): string {
  return paragraphs.map((lines) => lines.filter(Boolean).join('\n')).join('\n\n');
}

function formatDateLine(date: IsoDate): string {
  return `${formatDate(date, 'full')} · ${formatCopticDate(date)}`;
}

function formatReadingLine(reading: ServiceReading, translation: Translation): string {
  const line = `${getReadingLabel(reading)}: ${getReadingTitle(reading, translation)}`;
  return reading.optional ? `${line} (${t('readings.optional')})` : line;
}

export function buildReadingsShareText(
  date: IsoDate,
  readingSet: ReadingSet,
  translation: Translation,
): string {
  return joinParagraphs([
    [describeOccasion(readingSet), formatDateLine(date), describeMissingServices(readingSet)],
    ...readingSet.services.map((service) => [
      describeService(service, date),
      ...listReadings([service]).map((reading) => formatReadingLine(reading, translation)),
    ]),
  ]);
}

export function buildDigestShareText({
  date,
  reflection,
  quotation,
  gospels,
  translation,
}: Digest): string {
  const churchDay = getChurchDay(date);
  return joinParagraphs([
    [
      formatDateLine(date),
      ...churchDay.feastIds.map((feastId) => getFeast(feastId).name),
      describeSeason(churchDay),
      describeFast(churchDay),
      t('readings.digest.saintOfDay', { name: getSaintOfDay(churchDay).name }),
    ],
    [quotation, formatCitation(reflection.verse, translation)],
    [reflection.text, `(${t('readings.digest.reflectionCredit')})`],
    gospels.map(
      (gospel) =>
        `${t(`readings.services.${gospel.service}`)}: ${getReadingTitle(gospel, translation)}`,
    ),
  ]);
}
