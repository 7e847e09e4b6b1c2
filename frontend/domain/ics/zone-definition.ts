import { addDays, buildIsoDate, getWeekStart, type IsoDate } from '../dates/iso-date';
import { getOffsetMinutes, isKnownTimeZone } from '../dates/time-zone';
import { createRuleExpander } from '../events/rule-expander';
import { parseRuleParts } from '../events/rule-parts';
import { toIsoDate } from './date-values';
import { type IcsComponent, listProperties, readValue } from './properties';

/** Gives the offset on a date, in minutes east of UTC. */
type OffsetLookup = (date: IsoDate) => number | undefined;

/** Clocks change between Thursday and Sunday, so a Wednesday has one offset. */
const SAMPLE_WEEKDAY = 3;
const ALL_WEEK_INDEXES = Array.from({ length: 52 }, (_, index) => index);
const JANUARY_AND_JULY_WEEK_INDEXES = [2, 28];

/** Reads "+0200", "-05:00" or "+2". Returns undefined for any other text. */
export function parseOffset(text: string): number | undefined {
  const match = /^([+-])(\d\d?)(?::?(\d\d)(?:\d\d)?)?$/.exec(text);
  if (!match) return undefined;
  const [, sign, hours, minutes = '0'] = match;
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

/** Expands the rule for two years only: Outlook's observances start in 1601. */
function listOnsetDates(observance: IcsComponent, year: number): IsoDate[] {
  const firstDate = toIsoDate(readValue(observance, 'DTSTART'));
  const listedDates = listProperties(observance, 'RDATE').flatMap(({ value }) =>
    value.split(',').map(toIsoDate),
  );
  const { UNTIL, ...parts } = parseRuleParts(readValue(observance, 'RRULE'));
  const range = { startDate: `${year - 1}${firstDate.slice(4)}`, endDate: `${year}-12-31` };
  const lastDate = UNTIL ? toIsoDate(UNTIL) : range.endDate;
  const ruleDates = createRuleExpander(parts, range.startDate)(range);
  return [
    firstDate,
    ...listedDates,
    ...ruleDates.filter((date) => date >= firstDate && date <= lastDate),
    ...(lastDate < range.startDate ? [lastDate] : []),
  ];
}

/** The offsets that a VTIMEZONE defines for `year`. */
export function readDefinedOffsets(definition: IcsComponent, year: number): OffsetLookup {
  const onsets = definition.children
    .flatMap((observance) => {
      const offset = parseOffset(readValue(observance, 'TZOFFSETTO'));
      return listOnsetDates(observance, year).map((date) => ({ date, offset }));
    })
    .sort((left, right) => (left.date > right.date ? -1 : 1));
  return (date) => onsets.find((onset) => onset.date <= date)?.offset;
}

/**
 * Finds the first of `zones` that has the offsets of `getOffset` in every week of `year`. Outlook
 * applies today's transition dates to every year, so a match in January and July comes second.
 */
export function findMatchingZone(
  zones: string[],
  getOffset: OffsetLookup,
  year: number,
): string | undefined {
  const firstDate = getWeekStart(buildIsoDate(year, 1, 7), SAMPLE_WEEKDAY);

  function findZone(weekIndexes: number[]): string | undefined {
    const dates = weekIndexes.map((weekIndex) => addDays(firstDate, weekIndex * 7));
    return zones.find(
      (zone) =>
        isKnownTimeZone(zone) &&
        dates.every((date) => getOffsetMinutes(zone, Date.parse(date)) === getOffset(date)),
    );
  }

  return findZone(ALL_WEEK_INDEXES) ?? findZone(JANUARY_AND_JULY_WEEK_INDEXES);
}
