import { buildCalendar, buildEvent } from '@nofri/dev/sample-data/builders';
import { FAMILY_SEED } from '@nofri/dev/sample-data/family';
import { pressControl, renderApp, setSwitch, typeText } from '@nofri/dev/testing/render-app';
import { screen } from '@testing-library/react-native';

import { PALETTES } from '@/styles/palettes';

async function searchFor(query) {
  await pressControl('Search');
  await typeText('Search', query);
}

function renderEvents(...events) {
  return renderApp({ seed: { calendars: [buildCalendar()], events: events.map(buildEvent) } });
}

function listHeadings() {
  return screen.getAllByRole('heading').map(({ props }) => props.children);
}

test('acceptance check 12: "dent" finds nothing until the hidden calendar is shown', async () => {
  await renderApp({
    seed: { calendars: [buildCalendar({ hidden: true })], events: [buildEvent()] },
  });
  await searchFor('dent');
  expect(listHeadings()).toEqual(['No events found']);
  expect(screen.getByText(/“Personal” is hidden/)).toBeOnTheScreen();

  await pressControl('Open Calendars');
  await setSwitch('Show Personal', true);
  await pressControl('Month', 'tab');
  await searchFor('dent');
  expect(screen.getByRole('button', { name: /^Dentist, Wednesday 3 March/ })).toBeOnTheScreen();
});

test('results are grouped by date, with an event in progress under today and past events last', async () => {
  await renderEvents(
    { start: '2026-12-01T10:00', end: '2026-12-01T11:00' },
    { start: '2027-01-29T10:00', end: '2027-01-31T11:00' },
    { start: '2027-01-30T10:00', end: '2027-01-30T11:00' },
    { start: '2027-01-06T10:00', end: '2027-01-06T11:00', rrule: 'FREQ=WEEKLY;BYDAY=WE' },
  );
  await searchFor('dent');
  expect(listHeadings()).toEqual([
    'Today · 22 Tobe',
    'Wed 3 February · 26 Tobe',
    'Past events',
    'Tue 1 December 2026 · 22 Hathor',
  ]);
});

test('a match in the notes is shown as an excerpt', async () => {
  await renderApp({ seed: FAMILY_SEED });
  await searchFor('dental');
  expect(screen.getByText('3:30 – 4:00 pm · Notes: Bring the dental card')).toBeOnTheScreen();
});

test('arabic_search_normalization: the match is highlighted with its vowel marks', async () => {
  await renderEvents({ title: 'قُدَّاس الأنبا أنطونيوس' });
  await searchFor('قداس');
  expect(screen.getByText('قُدَّاس')).toHaveStyle({ backgroundColor: PALETTES.light.feastBackground });
});

test('a result opens the editor and shows the saved change', async () => {
  await renderEvents({});
  await searchFor('dent');
  await pressControl(/^Dentist,/);
  await typeText('Title', 'Dental hygienist');
  await pressControl('Save');
  expect(screen.getByRole('button', { name: /^Dental hygienist,/ })).toBeOnTheScreen();
});

test('clearing the query returns to the empty state', async () => {
  await renderEvents({});
  await searchFor('dent');
  await pressControl('Clear search');
  expect(listHeadings()).toEqual(['Find an event']);
});
