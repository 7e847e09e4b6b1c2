import type { EventRecord } from '@nofri/contracts/event';

import { getDateParts, type IsoDate, LAST_SUPPORTED_DATE } from '../dates/iso-date';
import { getDatePart } from '../dates/wall-time';
import { getOccurrenceContent } from '../events/occurrence-content';
import { parseEnding, replaceEnding } from '../events/repeat-ending';
import { formatRuleParts, parseRuleParts } from '../events/rule-parts';
import { listScheduledDates } from '../events/series-dates';

/** The recurrence of one VEVENT, in plain RFC 5545. */
export interface SeriesPart {
  startDate: IsoDate;
  rrule: string | null;
  rdates: IsoDate[];
}

interface PortableSeries {
  parts: SeriesPart[];
  /** The RSCALE rule that `parts` replace, if any. */
  originalRrule: string | null;
}

/** From March 1900 to 2099, a Coptic date returns to its Gregorian date every year or every four. */
const CYCLE_LENGTHS = [1, 4];

/** Returns null unless `dates` are one day of the year at a constant interval. */
function toYearlyPart(dates: IsoDate[]): SeriesPart | null {
  const [startDate, secondDate] = dates;
  const firstYear = getDateParts(startDate).year;
  const interval = secondDate ? getDateParts(secondDate).year - firstYear : 1;
  const isYearly = dates.every(
    (date, index) => date === `${firstYear + index * interval}${startDate.slice(4)}`,
  );
  const rrule = `FREQ=YEARLY;INTERVAL=${interval};COUNT=${dates.length}`;
  return isYearly ? { startDate, rrule, rdates: [] } : null;
}

/** Prefers yearly rules, which every calendar app reads, to a list of dates. */
function listGregorianParts(dates: IsoDate[]): SeriesPart[] {
  for (const cycleLength of CYCLE_LENGTHS) {
    const parts = dates
      .slice(0, cycleLength)
      .map((_, offset) => toYearlyPart(dates.filter((_, index) => index % cycleLength === offset)));
    if (parts.every((part) => part !== null)) return parts;
  }
  return [{ startDate: dates[0], rrule: null, rdates: dates }];
}

/** The rule of `event` with `cutoffDate` applied, and one ending in the form that RFC 5545 requires. */
function getExportedRrule(event: EventRecord): string | null {
  const startDate = getDatePart(event.start);
  const { rrule } = getOccurrenceContent(event, startDate);
  if (!rrule) return null;
  const ending = parseEnding(rrule, event);
  const endsBeforeStart = ending.type === 'date' && ending.date < startDate;
  return replaceEnding(rrule, endsBeforeStart ? { type: 'date', date: startDate } : ending, event);
}

/** Expresses the dates of `event`, before its exdates, for apps that ignore RSCALE. */
export function toPortableSeries(event: EventRecord): PortableSeries {
  const startDate = getDatePart(event.start);
  const rrule = getExportedRrule(event);
  if (!rrule) return { parts: [{ startDate, rrule, rdates: [] }], originalRrule: null };
  if (event.cutoffDate && event.cutoffDate <= startDate) return { parts: [], originalRrule: null };

  const { RSCALE = 'GREGORIAN', SKIP = 'OMIT', FREQ, ...otherParts } = parseRuleParts(rrule);
  if (RSCALE === 'GREGORIAN' && SKIP === 'OMIT') {
    const part = { startDate, rrule: formatRuleParts({ FREQ, ...otherParts }), rdates: [] };
    return { parts: [part], originalRrule: null };
  }
  const dates = listScheduledDates(event, { startDate, endDate: LAST_SUPPORTED_DATE });
  return { parts: listGregorianParts(dates), originalRrule: rrule };
}
