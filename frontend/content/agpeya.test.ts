import { AGPEYA_HOURS } from '../domain/practices/agpeya-hours';
import { formatReferences } from '../domain/scripture/format-references';
import { listAgpeyaItems } from './agpeya';
import { loadPassage } from './scripture';

function listItemNames(hour) {
  return listAgpeyaItems(hour).map((item) => item.watch ?? formatReferences(item.references));
}

test('the Twelfth Hour is the opening psalm, its twelve psalms and its Gospel', () => {
  expect(listItemNames('twelfth')).toEqual([
    'Psalm 51:1–19',
    'Psalm 130:1–8',
    'Psalm 131:1–3',
    'Psalm 132:1–18',
    'Psalm 133:1–3',
    'Psalm 134:1–3',
    'Psalm 137:1–9',
    'Psalm 138:1–8',
    'Psalm 141:1–10',
    'Psalm 142:1–7',
    'Psalm 146:1–10',
    'Psalm 147:1–11',
    'Psalm 147:12–20',
    'Luke 2:25–32',
  ]);
});

test('Midnight has the opening psalm once, then three watches and the closing Gospel', () => {
  expect(listItemNames('midnight').filter((name) => !/^Psalm (?!51:)/.test(name))).toEqual([
    'Psalm 51:1–19',
    'first',
    'Matthew 25:1–13',
    'second',
    'Luke 7:36–50',
    'third',
    'Luke 12:32–46',
    'Luke 2:29–32',
  ]);
});

test.each(['kjv', 'web'])('every passage of every hour has its text in %s', (translation) => {
  for (const { references } of AGPEYA_HOURS.flatMap(listAgpeyaItems).filter(
    (item) => !item.watch,
  )) {
    const verses = loadPassage(references, translation).flatMap((paragraph) => paragraph.verses);
    expect(verses.at(-1).number).toBe(Number(references.at(-1).verses.split('-')[1]));
    expect(verses.filter(({ text }) => !text)).toEqual([]);
  }
});
