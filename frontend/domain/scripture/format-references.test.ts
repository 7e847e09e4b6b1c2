import { formatReferences } from './format-references';

function parseReferences(text) {
  return text.split('; ').map((reference) => {
    const [book, chapter, verses] = reference.split(/[ :]/);
    return { book, chapter: Number(chapter), verses };
  });
}

test.each([
  ['LUK 12:34', 'Luke 12:34'],
  ['MAT 25:14-23', 'Matthew 25:14–23'],
  ['PSA 33:1,12', 'Psalm 33:1, 12'],
  ['PSA 32:11; PSA 33:1; PSA 32:6', 'Psalm 32:11; 33:1; 32:6'],
  ['PSA 38:21; PSA 22:16-18,7-8', 'Psalm 38:21; 22:16–18, 7–8'],
  ['PHP 3:20-21; PHP 4:1-9', 'Philippians 3:20–4:9'],
  ['GEN 6:5-22; GEN 7:1-24; GEN 8:1-22; GEN 9:1-7', 'Genesis 6:5–9:7'],
  ['JOB 27:16-20; JOB 28:1-2', 'Job 27:16–20; 28:1–2'],
  ['PS2 1:1-7', 'Psalm 151:1–7'],
  ['PSA 1:1-6; JHN 1:1-17', 'Psalm 1:1–6; John 1:1–17'],
])('%s is shown as %s', (references, expected) => {
  expect(formatReferences(parseReferences(references))).toBe(expected);
});
