import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { expect, test } from '@jest/globals';

import { CALENDAR_COLORS } from '@/domain/calendars/colors';
import { buildWidgetData } from '@/domain/widgets/widget-data';
import { VISIBLE_EVENT_COUNT } from '@/domain/widgets/widget-entry';
import { WIDGET_KINDS } from '@/domain/widgets/widget-kinds';
import { widgets } from '@/locales/en/widgets';
import { adaptCalendarColor, type ColorName, PALETTES } from '@/styles/palettes';
import { APP_GROUP, WIDGET_DATA_KEY } from '@/widgets/storage-keys';

import { FAMILY_SEED } from '../sample-data/family';
import { REPOSITORY_DIRECTORY } from './prebuild';

const SOURCE_DIRECTORY = join(REPOSITORY_DIRECTORY, 'frontend/targets/widgets');
const JSON_TYPES: Record<string, string> = { String: 'string', Bool: 'boolean', Date: 'number' };

registerDynamicLanguage({ swift });

function readSource(fileName: string): string {
  return readFileSync(join(SOURCE_DIRECTORY, fileName), 'utf8');
}

/** The parser marks unexpected text with an ERROR node, and a missing token with an empty node. */
function listErrorLines(node: SgNode): number[] {
  if (node.kind() === 'ERROR' || node.text() === '') return [node.range().start.line + 1];
  return node.children().flatMap(listErrorLines);
}

const listSyntaxErrors = (source: string): number[] =>
  listErrorLines(parse('swift', source).root());

/** The Swift type of each field, by `Codable` struct. */
const CODABLE_FIELDS: Record<string, Record<string, string>> = Object.fromEntries(
  [...readSource('WidgetData.swift').matchAll(/struct (\w+): Codable \{([^}]*)\}/g)].map(
    ([, structName, body]) => [
      structName,
      Object.fromEntries([...body.matchAll(/let (\w+): (\S+)/g)].map((match) => match.slice(1))),
    ],
  ),
);

/** Lists the paths at which `value` does not decode as `swiftType` or has an undeclared field. */
function listMismatches(value: unknown, swiftType: string | undefined, path: string): string[] {
  if (!swiftType) return [path];
  if (swiftType.endsWith('?'))
    return value === undefined ? [] : listMismatches(value, swiftType.slice(0, -1), path);
  if (swiftType.startsWith('[') && Array.isArray(value))
    return value.flatMap((item) => listMismatches(item, swiftType.slice(1, -1), path));

  const fieldTypes = CODABLE_FIELDS[swiftType];
  if (!fieldTypes) return typeof value === JSON_TYPES[swiftType] ? [] : [path];
  const fields: Record<string, unknown> = Object(value);
  return Object.keys({ ...fieldTypes, ...fields }).flatMap((name) =>
    listMismatches(fields[name], fieldTypes[name], `${path}.${name}`),
  );
}

test.each(readdirSync(SOURCE_DIRECTORY).filter((name) => name.endsWith('.swift')))(
  '%s has no syntax error',
  (fileName) => {
    expect(listSyntaxErrors(readSource(fileName))).toEqual([]);
  },
);

test.each(['struct Day {\n  let date: String\n', 'let size = max(1, 2', 'let = 1'])(
  'the syntax check rejects %j',
  (source) => {
    expect(listSyntaxErrors(source)).not.toEqual([]);
  },
);

test('the Codable fields match the JSON that the app publishes', () => {
  const data = buildWidgetData({
    ...FAMILY_SEED,
    now: Date.parse('2027-01-24T12:00:00Z'),
    timeZone: 'America/New_York',
    uses24HourClock: false,
  });
  expect(listMismatches(JSON.parse(JSON.stringify(data)), 'WidgetData', 'data')).toEqual([]);
});

test('the field check reports a wrong type, a missing field and an undeclared field', () => {
  expect(listMismatches({ from: 1, until: '' }, 'DatedLabel', 'label')).toEqual([
    'label.from',
    'label.text',
    'label.until',
  ]);
});

test.each([
  ['WidgetData.swift', `appGroup = "${APP_GROUP}"`],
  ['WidgetData.swift', `dataKey = "${WIDGET_DATA_KEY}"`],
  ['Provider.swift', `visibleEventCount = ${VISIBLE_EVENT_COUNT}`],
])('%s shares %s with the app', (fileName, expectedDeclaration) => {
  expect(readSource(fileName)).toContain(expectedDeclaration);
});

test.each(WIDGET_KINDS)('the bundle contains the widget of kind %s', (kind) => {
  expect(readSource('NofriWidgetBundle.swift')).toContain(`${kind}Widget()`);
  expect(readSource(`${kind}Widget.swift`)).toContain(`kind: "${kind}"`);
});

test('every event title is privacy-sensitive', () => {
  const source = readSource('NextEventsWidget.swift');
  const sensitiveTitles = source.match(
    /Text\(event\.title\)(\s*\.font.*)?\s*\.privacySensitive\(\)/g,
  );
  expect(sensitiveTitles).toHaveLength(source.split('event.title').length - 1);
});

test('the strings equal those of the locale', () => {
  const groups = [...Object.values(widgets.kinds), widgets.expired, widgets.noEvents];
  const strings = [...readSource('Strings.swift').matchAll(/"(.*)"/g)].map(([, text]) => text);
  expect(strings).toEqual(groups.flatMap((group) => Object.values(group)));
});

test.each(
  [
    ...readSource('Palette.swift').matchAll(
      /let (\w+) = makeColor\(light: "(.*)", dark: "(.*)"\)/g,
    ),
  ].map(([, name, light, dark]) => ({ name: name as ColorName, light, dark })),
)('the colour $name equals that of the palettes', ({ name, light, dark }) => {
  expect([light, dark]).toEqual([PALETTES.light[name], PALETTES.dark[name]]);
});

test.each(Object.values(CALENDAR_COLORS))(
  'the calendar colour %s has its dark variant',
  (color) => {
    expect(readSource('Palette.swift')).toContain(
      `"${color}": "${adaptCalendarColor(color, PALETTES.dark)}"`,
    );
  },
);
