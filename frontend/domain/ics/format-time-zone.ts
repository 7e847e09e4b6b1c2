import { addDays, getDateParts, getWeekday } from '../dates/iso-date';
import { getOffsetMinutes } from '../dates/time-zone';
import { fromMinuteOfDay, getDatePart, getTimePart } from '../dates/wall-time';
import { getWeekdayOrdinal } from '../events/repeat-options';
import { formatRuleParts } from '../events/rule-parts';
import { WEEKDAY_CODES } from '../events/rule-pattern';
import type { Steps } from '../steps';
import {
  buildRuleProperty,
  buildTextProperty,
  formatComponent,
  type JcalComponent,
  type JcalProperty,
} from './jcal';
import { listTransitions, type ZoneTransition } from './zone-offsets';

/** Transitions of consecutive years that one yearly rule describes. */
interface Observance {
  firstTransition: ZoneTransition;
  /** The BYDAY values that match every transition. */
  weekdayRules: string[];
  lastYear: number;
}

function formatOffset(minutes: number): string {
  return (minutes < 0 ? '-' : '+') + fromMinuteOfDay(Math.abs(minutes));
}

function getOnsetMonth({ onset }: ZoneTransition): number {
  return getDateParts(onset).month;
}

function listWeekdayRules(transition: ZoneTransition): string[] {
  const date = getDatePart(transition.onset);
  const isLast = getDateParts(addDays(date, 7)).month !== getOnsetMonth(transition);
  const ordinals = isLast ? [-1, getWeekdayOrdinal(date)] : [getWeekdayOrdinal(date)];
  return ordinals.map((ordinal) => `${ordinal}${WEEKDAY_CODES[getWeekday(date)]}`);
}

function getTransitionKey(transition: ZoneTransition): string {
  const { onset, previousOffset, offset } = transition;
  return [getOnsetMonth(transition), getTimePart(onset), previousOffset, offset].join();
}

function addTransition(observances: Observance[], transition: ZoneTransition, year: number): void {
  const weekdayRules = listWeekdayRules(transition);
  const observance = observances.find(
    ({ firstTransition, lastYear }) =>
      lastYear === year - 1 && getTransitionKey(firstTransition) === getTransitionKey(transition),
  );
  const sharedRules = weekdayRules.filter((rule) => observance?.weekdayRules.includes(rule));
  if (observance && sharedRules.length > 0) {
    observance.weekdayRules = sharedRules;
    observance.lastYear = year;
  } else {
    observances.push({ firstTransition: transition, weekdayRules, lastYear: year });
  }
}

function buildObservance(
  { onset, previousOffset, offset }: ZoneTransition,
  rrule: string | null,
): JcalComponent {
  const properties: JcalProperty[] = [
    ['dtstart', {}, 'date-time', `${onset}:00`],
    ['tzoffsetfrom', {}, 'utc-offset', formatOffset(previousOffset)],
    ['tzoffsetto', {}, 'utc-offset', formatOffset(offset)],
  ];
  if (rrule) properties.push(buildRuleProperty(rrule));
  return [offset > previousOffset ? 'daylight' : 'standard', properties, []];
}

/** An observance that reaches `lastYear` continues without end. */
function formatObservanceRule(observance: Observance, lastYear: number): string {
  const { firstTransition, weekdayRules } = observance;
  return formatRuleParts({
    FREQ: 'YEARLY',
    BYMONTH: String(getOnsetMonth(firstTransition)),
    BYDAY: weekdayRules[0],
    UNTIL: observance.lastYear < lastYear ? `${observance.lastYear}1231T235959Z` : undefined,
  });
}

/** Returns a VTIMEZONE that is exact from `firstYear` to `lastYear` and repeats its last rules after. */
export function* formatTimeZone(zone: string, firstYear: number, lastYear: number): Steps<string> {
  const observances: Observance[] = [];
  for (let year = firstYear; year <= lastYear; year++) {
    for (const transition of listTransitions(zone, year))
      addTransition(observances, transition, year);
    yield (year - firstYear + 1) / (lastYear - firstYear + 1);
  }
  const offset = getOffsetMinutes(zone, Date.UTC(firstYear, 0));
  const children = [
    buildObservance({ onset: `${firstYear}-01-01T00:00`, previousOffset: offset, offset }, null),
    ...observances.map((observance) =>
      buildObservance(observance.firstTransition, formatObservanceRule(observance, lastYear)),
    ),
  ];
  return formatComponent(['vtimezone', [buildTextProperty('tzid', zone)], children]);
}
