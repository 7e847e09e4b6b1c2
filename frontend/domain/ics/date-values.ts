import { buildIsoDate, getDateParts, type IsoDate } from '../dates/iso-date';
import { convertWallTime } from '../dates/time-zone';
import {
  buildWallTime,
  getDatePart,
  getTimePart,
  type TimeOfDay,
  type WallTime,
} from '../dates/wall-time';
import { memoize } from '../memoize';
import { IcsEventError } from './problems';
import type { IcsComponent, IcsProperty } from './properties';
import type { ReadContext } from './read-context';

/** A DATE or DATE-TIME value, to the minute. */
export interface DateValue {
  wallTime: WallTime;
  /** Also true for VALUE=DATE with a time, which `toAllDayDate` reads. */
  isDate: boolean;
  /** Null for a plain date and for a floating time. */
  zone: string | null;
}

const DATE_TIME_PATTERN = /^\d{8}(?:T\d{4}(?:\d\d)?)?Z?$/;

/** Apple dates a birthday of unknown year in 1604. The calendar repeats after 400 years. */
const UNKNOWN_YEAR = '1604';
const UNKNOWN_YEAR_SUBSTITUTE = '2004';

/** Punctuates the date of a DATE or DATE-TIME value, without validating it. */
export function toIsoDate(value: string): IsoDate {
  return `${value.slice(0, 4)}-${value.slice(4, 6)}-${value.slice(6, 8)}`;
}

/** Outlook can leave a TZID such as "(UTC+02:00) Cairo" unquoted, so its colon starts the value. */
export function repairZoneParameter(property: IcsProperty): IcsProperty {
  const { parameters, value } = property;
  const colonIndex = value.lastIndexOf(':');
  if (colonIndex === -1) return property;
  return {
    parameters: { ...parameters, tzid: `${parameters.tzid}:${value.slice(0, colonIndex)}` },
    value: value.slice(colonIndex + 1),
  };
}

/** `digits` is YYYYMMDD. */
const parseDatePart = memoize((digits: string): IsoDate => {
  const date = toIsoDate(
    digits.startsWith(UNKNOWN_YEAR) ? UNKNOWN_YEAR_SUBSTITUTE + digits.slice(4) : digits,
  );
  const { year, month, day } = getDateParts(date);
  if (buildIsoDate(year, month, day) !== date) throw new IcsEventError('invalidDate');
  return date;
});

/** `digits` is HHMM. */
const parseTimePart = memoize((digits: string): TimeOfDay => {
  const hour = digits.slice(0, 2);
  const minute = digits.slice(2);
  if (hour > '23' || minute > '59') throw new IcsEventError('invalidDate');
  return `${hour}:${minute}`;
});

/** A time in an unknown zone is reported for `component` and becomes floating. */
export function parseDateValue(
  property: IcsProperty,
  component: IcsComponent,
  context: ReadContext,
): DateValue {
  const { parameters, value: writtenValue } = repairZoneParameter(property);
  const value = writtenValue.toUpperCase();
  if (!DATE_TIME_PATTERN.test(value)) throw new IcsEventError('invalidDate');
  const date = parseDatePart(value.slice(0, 8));
  if (!value.includes('T'))
    return { wallTime: buildWallTime(date, '00:00'), isDate: true, zone: null };

  const wallTime = buildWallTime(date, parseTimePart(value.slice(9, 13)));
  const isDate = parameters.value === 'date';
  if (value.endsWith('Z')) return { wallTime, isDate, zone: 'UTC' };
  const zone = parameters.tzid
    ? context.zones.resolveZone(parameters.tzid, Number(date.slice(0, 4)))
    : null;
  if (parameters.tzid && !zone) context.reportAdjustment(component, 'unknownZone');
  return { wallTime, isDate, zone };
}

export function toZoneWallTime({ wallTime, zone }: DateValue, targetZone: string): WallTime {
  return zone && zone !== targetZone ? convertWallTime(wallTime, zone, targetZone) : wallTime;
}

/**
 * Reads a value of an all-day event. Outlook writes the start or the end of a local day as a UTC
 * time, whose own date can be the day before or after.
 */
export function toAllDayWallTime(value: DateValue, { zones }: ReadContext): WallTime {
  if (value.zone !== 'UTC') return value.wallTime;
  const dayBoundary = ['UTC', ...zones.listCandidateZones(Number(value.wallTime.slice(0, 4)))]
    .map((zone) => toZoneWallTime(value, zone))
    .find((wallTime) => ['00:00', '23:59'].includes(getTimePart(wallTime)));
  return dayBoundary ?? value.wallTime;
}

export function toAllDayDate(value: DateValue, context: ReadContext): IsoDate {
  return getDatePart(toAllDayWallTime(value, context));
}
