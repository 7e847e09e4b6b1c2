import ICAL from 'ical.js';

import { parseRuleParts } from '../events/rule-parts';

/** The structures of RFC 7265. ical.js writes a value of its property's default type without VALUE. */
export type JcalProperty = [
  name: string,
  parameters: Record<string, string>,
  type: string,
  value: unknown,
];
export type JcalComponent = [name: string, properties: JcalProperty[], children: JcalComponent[]];

// ical.js does not count the space that starts a continuation line towards the limit of 75 octets.
ICAL.foldLength = 74;

/** RFC 5545 allows no control character in text but the tab and an escaped line feed. */
export function buildTextProperty(name: string, text: string): JcalProperty {
  const value = text.replace(/\r\n?/g, '\n').replace(/[\x00-\x08\x0B-\x1F\x7F]/g, '');
  if (!name.startsWith('X-')) return [name, {}, 'text', value];
  return [name, {}, 'unknown', ICAL.stringify.value(value, 'text', ICAL.design.icalendar, false)];
}

/** ical.js writes the parts of a rule unchanged when their names are in upper case. */
export function buildRuleProperty(rrule: string): JcalProperty {
  return ['rrule', {}, 'recur', parseRuleParts(rrule)];
}

/** The result has no final line end. */
export function formatProperty(property: JcalProperty): string {
  return ICAL.stringify.property(property, ICAL.design.icalendar, false);
}

/** The result has no final line end. */
export function formatComponent(component: JcalComponent): string {
  return ICAL.stringify.component(component, ICAL.design.icalendar);
}
