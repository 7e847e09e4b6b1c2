import { readdirSync } from 'node:fs';
import { join } from 'node:path';

const CONTENT_DIRECTORY = join(__dirname, '../../content');

/** The data files that have been evaluated, relative to `CONTENT_DIRECTORY`. */
const evaluatedPaths = [];

const dataPaths = readdirSync(CONTENT_DIRECTORY, { recursive: true }).filter((path) =>
  /^(lectionary|scripture|synaxarium|reflections|arabic-titles).*\.json$/.test(path),
);
for (const path of dataPaths) {
  jest.doMock(join(CONTENT_DIRECTORY, path), () => {
    evaluatedPaths.push(path);
    return jest.requireActual(join(CONTENT_DIRECTORY, path));
  });
}

// Required after the mocks, so that a static import of a data file is recorded too.
const { pressControl, renderApp } = require('@nofri/dev/testing/render-app');

test('launch evaluates no Scripture, reading set or narrative', async () => {
  await renderApp({ seed: { settings: { digestOn: true } } });
  expect(evaluatedPaths).toEqual([]);
});

test('the list of readings evaluates no book, and opening a passage evaluates one', async () => {
  await renderApp({ initialLink: 'nofri://day/2027-01-30' });
  await pressControl(/^Readings,/);
  expect(evaluatedPaths.splice(0).sort()).toEqual([
    'lectionary/occasions.json',
    'lectionary/reading-sets.json',
  ]);

  await pressControl('Pauline, Philippians 3:20–4:9');
  expect(evaluatedPaths).toEqual(['scripture/generated/kjv/PHP.json']);
});
