import type { EventRecord } from '@nofri/contracts/event';
import ICAL from 'ical.js';

import { addDays, type IsoDate } from '../dates/iso-date';
import { moveSchedule, type Schedule } from '../events/schedule';
import {
  buildRuleProperty,
  buildTextProperty,
  formatComponent,
  type JcalComponent,
  type JcalProperty,
} from './jcal';
import { type SeriesPart, toPortableSeries } from './portable-series';
import { ORIGINAL_RULE_PROPERTY, PART_OF_PROPERTY } from './properties';
import { ALL_DAY_REMINDER_OFFSET } from './read-reminders';

/** `value` is a date when `tz` is null, otherwise a wall time. */
function buildDateProperty(name: string, value: string, tz: string | null): JcalProperty {
  if (!tz) return [name, {}, 'date', value];
  if (tz === 'UTC') return [name, {}, 'date-time', `${value}:00Z`];
  return [name, { tzid: tz }, 'date-time', `${value}:00`];
}

/** DTEND is exclusive and must follow DTSTART, so an event of no duration has none. */
function listScheduleProperties({ allDay, start, end, tz }: Schedule): JcalProperty[] {
  const exclusiveEnd = allDay ? addDays(end, 1) : end;
  const properties = [buildDateProperty('dtstart', start, tz)];
  if (exclusiveEnd > start) properties.push(buildDateProperty('dtend', exclusiveEnd, tz));
  return properties;
}

function listRecurrenceProperties(
  event: EventRecord,
  { rrule, rdates }: SeriesPart,
): JcalProperty[] {
  if (!event.rrule) return [];
  const buildStartProperty = (name: string, date: IsoDate): JcalProperty =>
    buildDateProperty(name, moveSchedule(event, date).start, event.tz);
  return [
    ...(rrule ? [buildRuleProperty(rrule)] : []),
    ...rdates.map((date) => buildStartProperty('rdate', date)),
    ...event.exdates.map((date) => buildStartProperty('exdate', date)),
  ];
}

function listContentProperties(event: EventRecord, now: string): JcalProperty[] {
  const properties: JcalProperty[] = [
    ['dtstamp', {}, 'date-time', `${now.slice(0, 19)}Z`],
    ['last-modified', {}, 'date-time', `${event.updatedAt.slice(0, 19)}Z`],
    buildTextProperty('summary', event.title),
  ];
  if (event.location) properties.push(buildTextProperty('location', event.location));
  if (event.notes) properties.push(buildTextProperty('description', event.notes));
  if (event.allDay) properties.push(buildTextProperty('transp', 'TRANSPARENT'));
  return properties;
}

function listAlarms({ reminders, allDay, title }: EventRecord): JcalComponent[] {
  return reminders.map((minutes) => {
    const seconds = ((allDay ? ALL_DAY_REMINDER_OFFSET : 0) - minutes) * 60;
    const properties: JcalProperty[] = [
      buildTextProperty('action', 'DISPLAY'),
      buildTextProperty('description', title),
      ['trigger', {}, 'duration', ICAL.Duration.fromSeconds(seconds).toString()],
    ];
    return ['valarm', properties, []];
  });
}

/** Returns the VEVENT components of `event`. The first has the UID `uid`. */
export function formatEvent(event: EventRecord, uid: string, now: string): string[] {
  const { parts, originalRrule } = toPortableSeries(event);
  return parts.map((part, index) => {
    const properties = [
      buildTextProperty('uid', index === 0 ? uid : `${uid}-${index + 1}`),
      ...listScheduleProperties(moveSchedule(event, part.startDate)),
      ...listRecurrenceProperties(event, part),
      ...listContentProperties(event, now),
    ];
    if (index > 0) properties.push(buildTextProperty(PART_OF_PROPERTY, uid));
    else if (originalRrule)
      properties.push(buildTextProperty(ORIGINAL_RULE_PROPERTY, originalRrule));
    return formatComponent(['vevent', properties, listAlarms(event)]);
  });
}
