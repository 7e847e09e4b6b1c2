import { randomUUID } from 'node:crypto';

import { eventRecordSchema } from '@nofri/contracts/event';

import { expandOccurrences } from '@/domain/events/occurrences';
import { parseIcs } from '@/domain/ics/parse-ics';

import { buildIcsEvent, buildIcsFile } from '../sample-data/calendar-files';

export const NOW = '2027-01-30T14:41:00.000Z';
const TIME_ZONE = 'America/New_York';

/** Parses `text` on a phone in New York, and checks each event against the record schema. */
export function parseText(text) {
  const options = { calendarId: 'personal', timeZone: TIME_ZONE, now: NOW, createId: randomUUID };
  const result = parseIcs(text, options);
  for (const event of result.events) expect(eventRecordSchema.parse(event)).toEqual(event);
  return result;
}

/** Parses a file that has one VEVENT for each list of content lines. */
export function parseEvents(...lineLists) {
  return parseText(buildIcsFile(lineLists.map((lines) => buildIcsEvent(...lines))));
}

export function listOccurrences(events, endDate = '2027-12-31') {
  return expandOccurrences(events, { startDate: '2027-01-01', endDate, timeZone: TIME_ZONE });
}

export function listStarts(events, endDate = undefined) {
  return listOccurrences(events, endDate).map(({ start }) => start);
}
