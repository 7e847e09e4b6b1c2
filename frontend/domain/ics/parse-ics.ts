import type { EventRecord } from '@nofri/contracts/event';

import { type IsoDate, isSupportedDate } from '../dates/iso-date';
import { mapInSteps, runSteps, scaleSteps, type Steps } from '../steps';
import { toIsoDate } from './date-values';
import { groupSeries } from './group-series';
import {
  type AdjustmentReason,
  checkEventCount,
  IcsFileError,
  MAX_ICS_BYTES,
  type SkipReason,
} from './problems';
import { type IcsComponent, readOptionalValue } from './properties';
import type { ParseOptions, ReadContext } from './read-context';
import { hasExportTimeRevisions } from './read-event';
import { readSeries } from './read-series';
import { formatTitle } from './read-text';
import { splitComponents } from './split-components';
import { createZoneResolver } from './zone-resolver';

export interface EventReport<Reason> {
  title: string;
  /** The start date as the file writes it; null when it is missing, invalid or unsupported. */
  date: IsoDate | null;
  reason: Reason;
}

export interface ParsedIcs {
  events: EventRecord[];
  skippedEvents: EventReport<SkipReason>[];
  adjustedEvents: EventReport<AdjustmentReason>[];
  /** Empty when the file has no name for its calendar. */
  calendarName: string;
  /** True when END:VCALENDAR is missing, as after an interrupted download. */
  isTruncated: boolean;
}

const ZIP_SIGNATURE = 'PK\x03\x04';
const MAX_PREAMBLE_LENGTH = 4096;

/** Returns `text` from its BEGIN:VCALENDAR, without a byte order mark or other preamble. */
function extractCalendarText(text: string): string {
  if (text.startsWith(ZIP_SIGNATURE)) throw new IcsFileError('zipArchive');
  if (text.length > MAX_ICS_BYTES) throw new IcsFileError('tooLarge');
  const startIndex = text.slice(0, MAX_PREAMBLE_LENGTH).search(/BEGIN:VCALENDAR\s*[\r\n]\S/i);
  if (startIndex === -1) throw new IcsFileError('notCalendar');
  return text.slice(startIndex);
}

function createReport<Reason>(component: IcsComponent, reason: Reason): EventReport<Reason> {
  const date = toIsoDate(readOptionalValue(component, 'DTSTART'));
  return {
    title: formatTitle(readOptionalValue(component, 'SUMMARY')),
    date: isSupportedDate(date) ? date : null,
    reason,
  };
}

/** `parseIcs` as steps, between which the caller can let the interface run. */
export function* parseIcsInSteps(text: string, options: ParseOptions): Steps<ParsedIcs> {
  const calendar = yield* scaleSteps(splitComponents(extractCalendarText(text)), 0, 0.3);
  // vCalendar 1.0 has the same components, but other rules, zones and text encodings.
  if (readOptionalValue(calendar, 'VERSION') === '1.0') throw new IcsFileError('notCalendar');

  const skips = new Map<IcsComponent, EventReport<SkipReason>>();
  const adjustments = new Map<IcsComponent, EventReport<AdjustmentReason>[]>();
  const context: ReadContext = {
    ...options,
    zones: createZoneResolver(calendar, options.timeZone),
    hasHtmlDescriptions: readOptionalValue(calendar, 'PRODID').includes('Google'),
    hasExportTimeRevisions: hasExportTimeRevisions(calendar),
    reportSkip(component, reason) {
      skips.set(component, createReport(component, reason));
      adjustments.delete(component);
    },
    reportAdjustment(component, reason) {
      const otherReports =
        adjustments.get(component)?.filter((report) => report.reason !== reason) ?? [];
      adjustments.set(component, [...otherReports, createReport(component, reason)]);
    },
  };

  const allSeries = yield* scaleSteps(groupSeries(calendar, context), 0.3, 0.4);
  let eventCount = 0;
  const reading = mapInSteps(allSeries, (series) => {
    const events = readSeries(series, context);
    eventCount += events.length;
    checkEventCount(eventCount);
    return events;
  });
  const events = (yield* scaleSteps(reading, 0.4, 1)).flat();

  return {
    events,
    skippedEvents: [...skips.values()],
    adjustedEvents: [...adjustments.values()].flat(),
    calendarName:
      readOptionalValue(calendar, 'X-WR-CALNAME') || readOptionalValue(calendar, 'NAME'),
    isTruncated: !calendar.isComplete,
  };
}

/** Converts an iCalendar file to events. Throws `IcsFileError` when the whole file is refused. */
export function parseIcs(text: string, options: ParseOptions): ParsedIcs {
  return runSteps(parseIcsInSteps(text, options));
}
