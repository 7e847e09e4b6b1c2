import { buildWallTime, getDatePart, getTimePart } from '../dates/wall-time';
import { moveSchedule, moveTimedSchedule, type Schedule } from '../events/schedule';
import { parseDateValue, repairZoneParameter, toAllDayDate, toZoneWallTime } from './date-values';
import { checkEventCount } from './problems';
import {
  type IcsComponent,
  type IcsProperty,
  listProperties,
  ORIGINAL_RULE_PROPERTY,
} from './properties';
import type { ReadContext } from './read-context';
import { addDuration, normalizeSchedule } from './read-schedule';

/** Returns one property for each value of every comma-separated list called `name`. */
function listValues(component: IcsComponent, name: string): IcsProperty[] {
  return listProperties(component, name)
    .map(repairZoneParameter)
    .flatMap(({ parameters, value }) =>
      value.split(',').map((item) => ({ parameters, value: item.trim() })),
    )
    .filter(({ value }) => value);
}

/** Converts an EXDATE, RDATE or RECURRENCE-ID of any value type to the form of `series.start`. */
export function parseOccurrenceStart(
  property: IcsProperty,
  component: IcsComponent,
  series: Schedule,
  context: ReadContext,
): string {
  const value = parseDateValue(property, component, context);
  if (!series.tz) return toAllDayDate(value, context);
  const start = toZoneWallTime(value, series.tz);
  const seriesTime = getTimePart(series.start);
  // A date, also when it is written as midnight, means the occurrence on that date.
  const isDate = getTimePart(value.wallTime) === '00:00' && getTimePart(start) !== seriesTime;
  return isDate ? buildWallTime(getDatePart(value.wallTime), seriesTime) : start;
}

export function readExcludedStarts(
  component: IcsComponent,
  series: Schedule,
  context: ReadContext,
): string[] {
  return listValues(component, 'EXDATE').map((property) =>
    parseOccurrenceStart(property, component, series, context),
  );
}

function parseAddedSchedule(
  { parameters, value }: IcsProperty,
  component: IcsComponent,
  series: Schedule,
  context: ReadContext,
): Schedule {
  const [startText, endText] = value.toUpperCase().split('/');
  const startValue = parseDateValue({ parameters, value: startText }, component, context);
  const { tz } = series;
  if (!tz || startValue.isDate) return moveSchedule(series, toAllDayDate(startValue, context));

  const start = toZoneWallTime(startValue, tz);
  if (!endText) return moveTimedSchedule(series, start);
  const end = endText.includes('P')
    ? addDuration(start, tz, endText)
    : toZoneWallTime(parseDateValue({ parameters, value: endText }, component, context), tz);
  return { ...series, start, end };
}

/** Reads RDATE: one schedule for each distinct start. */
export function readAddedSchedules(
  component: IcsComponent,
  series: Schedule,
  context: ReadContext,
): Schedule[] {
  if (!component.lines.has('RDATE') || component.lines.has(ORIGINAL_RULE_PROPERTY)) return [];
  const properties = listValues(component, 'RDATE');
  checkEventCount(properties.length);
  const schedules = properties.map((property) =>
    normalizeSchedule(parseAddedSchedule(property, component, series, context), component, context),
  );
  return [...new Map(schedules.map((schedule) => [schedule.start, schedule])).values()];
}
