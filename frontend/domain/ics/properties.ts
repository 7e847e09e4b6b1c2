import ICAL from 'ical.js';

/** Holds the RSCALE rule of an exported series, whose RRULE is a Gregorian equivalent. */
export const ORIGINAL_RULE_PROPERTY = 'X-NOFRI-REPEAT';

/** Holds the UID of the event whose `ORIGINAL_RULE_PROPERTY` also covers this event's dates. */
export const PART_OF_PROPERTY = 'X-NOFRI-PART-OF';

export interface IcsComponent {
  /** In upper case. */
  name: string;
  /** Unfolded content lines by upper-case property name. A line is parsed when it is read. */
  lines: Map<string, string[]>;
  children: IcsComponent[];
  /** False when the END line is missing. */
  isComplete: boolean;
  /** True when a line has no property name. */
  hasInvalidLine: boolean;
}

export interface IcsProperty {
  /** Keyed by lower-case name. */
  parameters: Partial<Record<string, string>>;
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

/** Throws when the parameters of `line` are malformed. */
function parseProperty(line: string): IcsProperty {
  // Most lines have neither parameters nor escapes.
  if (!line.includes(';') && !line.includes('\\')) {
    return { parameters: {}, value: line.slice(line.indexOf(':') + 1).trim() };
  }
  const jcalProperty = ICAL.parse.property(line, TEXT_DESIGN);
  return { parameters: jcalProperty[1], value: jcalProperty[3].trim() };
}

/** Omits properties whose value is empty. */
export function listProperties(component: IcsComponent, name: string): IcsProperty[] {
  const lines = component.lines.get(name);
  return lines ? lines.map(parseProperty).filter(({ value }) => value) : [];
}

/** A property whose value is empty counts as absent. */
export function findProperty(component: IcsComponent, name: string): IcsProperty | undefined {
  const line = component.lines.get(name)?.[0];
  const property = line ? parseProperty(line) : undefined;
  return property?.value ? property : undefined;
}

/** Returns '' when the property is absent. */
export function readValue(component: IcsComponent, name: string): string {
  const lines = component.lines.get(name);
  return lines ? parseProperty(lines[0]).value : '';
}

/** Returns '' when the property is absent or malformed. For values that an event can do without. */
export function readOptionalValue(component: IcsComponent, name: string): string {
  try {
    return readValue(component, name);
  } catch {
    return '';
  }
}
