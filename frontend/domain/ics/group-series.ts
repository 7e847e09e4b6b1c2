import { groupItems } from '../group-items';
import { mapInSteps, type Steps } from '../steps';
import { hashText } from './hash-text';
import {
  type IcsComponent,
  ORIGINAL_RULE_PROPERTY,
  PART_OF_PROPERTY,
  readOptionalValue,
} from './properties';
import type { ReadContext } from './read-context';

/** The VEVENT components that describe one event or series. */
export interface SeriesComponents {
  uid: string;
  /** Absent when the file holds only single occurrences of someone else's series. */
  master: IcsComponent | undefined;
  /** The components that have a RECURRENCE-ID. */
  overrides: IcsComponent[];
}

/** Identifies an event whose UID is missing or shared. */
function getFingerprint(component: IcsComponent): string {
  const values = ['SUMMARY', 'LOCATION', 'DTEND', 'RRULE'].map((name) =>
    readOptionalValue(component, name),
  );
  return `${readOptionalValue(component, 'DTSTART')}-${hashText(values.join('\n'))}`;
}

function readSequence(component: IcsComponent): number {
  return Number(readOptionalValue(component, 'SEQUENCE')) || 0;
}

/** Orders revisions of one event, the latest first. */
export function compareRevisions(left: IcsComponent, right: IcsComponent): number {
  return readSequence(right) - readSequence(left);
}

function isOverride(component: IcsComponent): boolean {
  return component.lines.has('RECURRENCE-ID');
}

/**
 * Masters that share a UID are revisions, and the highest SEQUENCE wins. Some websites give all
 * their events one UID, so different masters with that SEQUENCE are separate events.
 */
function selectMasters(masters: IcsComponent[], context: ReadContext): IcsComponent[] {
  const [latestMaster] = masters.sort(compareRevisions);
  const fingerprints = new Set<string>();
  return masters.filter((master) => {
    const fingerprint = getFingerprint(master);
    const isSelected =
      compareRevisions(master, latestMaster) === 0 && !fingerprints.has(fingerprint);
    fingerprints.add(fingerprint);
    if (!isSelected) context.reportSkip(master, 'duplicate');
    return isSelected;
  });
}

function listSeries(
  uid: string,
  components: IcsComponent[],
  context: ReadContext,
): SeriesComponents[] {
  if (components.length === 1 && !isOverride(components[0]))
    return [{ uid, master: components[0], overrides: [] }];

  const overrides = components.filter(isOverride);
  const masters = selectMasters(
    components.filter((component) => !isOverride(component)),
    context,
  );
  if (masters.length <= 1) return [{ uid, master: masters.at(0), overrides }];

  const recurringMaster = masters.find(({ lines }) => lines.has('RRULE')) ?? masters[0];
  return masters.map((master) => ({
    uid: `${uid}#${getFingerprint(master)}`,
    master,
    overrides: master === recurringMaster ? overrides : [],
  }));
}

function listEventComponents(calendar: IcsComponent, context: ReadContext): IcsComponent[] {
  const events: IcsComponent[] = [];
  for (const component of calendar.children) {
    const { name, isComplete } = component;
    if (name === 'VEVENT' && isComplete) events.push(component);
    else if (name === 'VEVENT') context.reportSkip(component, 'malformed');
    else if (name === 'VTODO' || name === 'VJOURNAL') context.reportSkip(component, 'notEvent');
  }
  return events;
}

/** Omits the Gregorian parts of each exported series whose original rule is in the file. */
function omitSeriesParts(events: IcsComponent[]): IcsComponent[] {
  const originalUids = new Set(
    events
      .filter(({ lines }) => lines.has(ORIGINAL_RULE_PROPERTY))
      .map((event) => readOptionalValue(event, 'UID')),
  );
  if (originalUids.size === 0) return events;
  return events.filter(
    (event) =>
      !event.lines.has(PART_OF_PROPERTY) ||
      !originalUids.has(readOptionalValue(event, PART_OF_PROPERTY)),
  );
}

export function* groupSeries(
  calendar: IcsComponent,
  context: ReadContext,
): Steps<SeriesComponents[]> {
  const events = omitSeriesParts(listEventComponents(calendar, context));
  yield 0;
  const eventsByUid = groupItems(
    events,
    (event) => readOptionalValue(event, 'UID') || getFingerprint(event),
  );
  const seriesLists = yield* mapInSteps([...eventsByUid], ([uid, components]) =>
    listSeries(uid, components, context),
  );
  return seriesLists.flat();
}
