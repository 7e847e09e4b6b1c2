import ICAL from 'ical.js';

import { memoize } from '../memoize';

/** Holds the RSCALE rule of an exported series, whose RRULE is a Gregorian equivalent. */
export const ORIGINAL_RULE_PROPERTY = 'X-NOFRI-REPEAT';

/** Holds the UID of the event whose `ORIGINAL_RULE_PROPERTY` also covers this event's dates. */
export const PART_OF_PROPERTY = 'X-NOFRI-PART-OF';

export interface IcsComponent {
  /** In upper case. */
  name: string;
  /** The first unfolded content line of each upper-case property name. It is parsed when it is read. */
  lines: Map<string, string>;
  /** The later lines of a name. Few components have any, and an array for every name is slow. */
  repeatedLines: { name: string; line: string }[] | null;
  children: IcsComponent[];
  /** False when the END line is missing. */
  isComplete: boolean;
  /** True when a line has no property name. */
  hasInvalidLine: boolean;
}

export interface IcsProperty {
  /** Keyed by lower-case name. The VALUE parameter is also in lower case. */
  parameters: Readonly<Partial<Record<string, string>>>;
  value: string;
}

const TEXT_TYPE = ICAL.design.icalendar.value.text;

/**
 * Makes ical.js read every value as text. Its own value types reject BYMONTH=13 and corrupt a date
 * that lacks VALUE=DATE.
 */
const TEXT_DESIGN = {
  ...ICAL.design.icalendar,
  property: {},
  value: { text: TEXT_TYPE, unknown: TEXT_TYPE },
};

const NO_PARAMETERS: IcsProperty['parameters'] = {};

function parseContentLine(line: string): IcsProperty {
  const [, parameters, valueType, value] = ICAL.parse.property(line, TEXT_DESIGN);
  return { parameters: { ...parameters, value: valueType }, value: value.trim() };
}

/** `prefix` is a line up to its value, such as "DTSTART;VALUE=DATE:". A file has few distinct ones. */
const parseParameters = memoize(
  (prefix: string): IcsProperty['parameters'] => parseContentLine(prefix).parameters,
);

/** `line` has no quoted parameter, so its first colon starts the value. */
function parseValue(line: string): string {
  const text = line.slice(line.indexOf(':') + 1);
  return (text.includes('\\') ? TEXT_TYPE.fromICAL(text) : text).trim();
}

/** Throws when the parameters of `line` are malformed. */
function parseProperty(line: string): IcsProperty {
  if (!line.includes(';')) return { parameters: NO_PARAMETERS, value: parseValue(line) };
  const prefix = line.slice(0, line.indexOf(':') + 1);
  if (prefix.includes('"')) return parseContentLine(line);
  return { parameters: parseParameters(prefix), value: parseValue(line) };
}

/** Omits properties whose value is empty. */
export function listProperties(component: IcsComponent, name: string): IcsProperty[] {
  const firstLine = component.lines.get(name);
  if (!firstLine) return [];
  const laterEntries = component.repeatedLines?.filter((entry) => entry.name === name) ?? [];
  return [firstLine, ...laterEntries.map(({ line }) => line)]
    .map(parseProperty)
    .filter(({ value }) => value);
}

/** A property whose value is empty counts as absent. */
export function findProperty(component: IcsComponent, name: string): IcsProperty | undefined {
  const line = component.lines.get(name);
  const property = line ? parseProperty(line) : undefined;
  return property?.value ? property : undefined;
}

/** Returns '' when the property is absent. */
export function readValue(component: IcsComponent, name: string): string {
  const line = component.lines.get(name);
  if (!line) return '';
  return line.includes(';') ? parseProperty(line).value : parseValue(line);
}

/** Returns '' when the property is absent or malformed. For values that an event can do without. */
export function readOptionalValue(component: IcsComponent, name: string): string {
  try {
    return readValue(component, name);
  } catch {
    return '';
  }
}
