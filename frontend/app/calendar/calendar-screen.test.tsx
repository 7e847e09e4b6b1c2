import { buildCalendar, buildEvent } from '@nofri/dev/sample-data/builders';
import {
  advanceTime,
  openLink,
  pressControl,
  renderApp,
  resumeApp,
  typeText,
} from '@nofri/dev/testing/render-app';
import { fireEvent, screen } from '@testing-library/react-native';

import * as monthCells from '@/domain/views/month-cells';

function seedEvents(...events) {
  return { calendars: [buildCalendar()], events: events.map(buildEvent) };
}

test('acceptance check 1: Month shows 8 Paone 1742 for 15 June 2026', async () => {
  await renderApp({ now: '2026-06-01T12:00:00Z' });
  expect(
    screen.getByRole('button', { name: /^Monday 15 June 2026, 8 Paone 1742/ }),
  ).toHaveTextContent(/^158 Paone/);
});

test('acceptance check 4: Day shows Pascha on 12 April 2026', async () => {
  await renderApp({ now: '2026-04-01T12:00:00Z' });
  await pressControl(/^Sunday 12 April 2026/);
  expect(await screen.findByText('Pascha, Feast of the Resurrection')).toBeOnTheScreen();
});

test.each(['06', '07', '08', '09', '10', '11'])(
  'acceptance check 4: Day shows Holy Week on %s April 2026',
  async (day) => {
    await renderApp({ initialLink: `nofri://day/2026-04-${day}` });
    expect(await screen.findByText(/^Holy Week/)).toBeOnTheScreen();
  },
);

test('acceptance check 5: a Friday in the Holy Fifty shows no fast', async () => {
  await renderApp({ initialLink: 'nofri://day/2026-04-24' });
  expect(await screen.findByText('Holy Fifty, day 13')).toBeOnTheScreen();
  expect(screen.getByText('No fast')).toBeOnTheScreen();
});

test.each([
  [1742, 5, '2026-09-08'],
  [1743, 6, '2027-09-08'],
])('acceptance check 6: the thirteenth month of %i lists %i days', async (year, dayCount, date) => {
  await renderApp({ now: `${date}T12:00:00Z` });
  await pressControl('Coptic', 'radio');
  expect(screen.getByText(`Nasie ${year}`)).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/day \d+ \w+ 202\d, /)).toHaveLength(dayCount);
});

test('a day without events shows the empty state', async () => {
  await renderApp();
  await pressControl('Day', 'radio');
  expect(screen.getByText('No events. Double-tap a day to add one')).toBeOnTheScreen();
});

test('Day says whether fish is allowed', async () => {
  await renderApp({ initialLink: 'nofri://day/2027-12-14' });
  expect(await screen.findByText('No meat, dairy or eggs. Fish is allowed')).toBeOnTheScreen();
});

test('the Today card changes at midnight', async () => {
  await renderApp({ now: '2027-01-31T04:59:58Z' });
  await advanceTime(3000);
  expect(screen.getByText('Today · 23 Tobe 1743')).toBeOnTheScreen();
});

test('device_zone_cached: times follow the device zone on return to the app', async () => {
  const services = await renderApp({
    seed: seedEvents({ start: '2027-02-01T15:00', end: '2027-02-01T16:00', tz: 'UTC' }),
    preferences: { uses24HourClock: true },
  });
  await openLink(services, 'nofri://day/2027-02-01');
  expect(screen.getByText('10:00 – 11:00')).toBeOnTheScreen();
  await resumeApp(services, () => services.clock.setTimeZone('Africa/Cairo'));
  expect(screen.getByText('17:00 – 18:00')).toBeOnTheScreen();
});

test('Month counts an overnight event on both of its days', async () => {
  await renderApp({ seed: seedEvents({ start: '2027-01-06T22:00', end: '2027-01-07T01:00' }) });
  expect(screen.getAllByLabelText(/^\w+ [67] January 2027.*1 event$/)).toHaveLength(2);
});

test('Week shows an overnight event on both of its days', async () => {
  await renderApp({
    seed: seedEvents({ title: 'Vigil', start: '2027-01-28T22:00', end: '2027-01-29T02:00' }),
  });
  await pressControl('Week', 'radio');
  expect(
    screen.getAllByRole('button', { name: /^Vigil, (Thursday 28|Friday 29) January/ }),
  ).toHaveLength(2);
});

test('Week draws the current time once', async () => {
  await renderApp();
  await pressControl('Week', 'radio');
  expect(screen.getAllByTestId('current-time-line')).toHaveLength(1);
});

test.each([
  ['1900-01-01', /January 1900/, /day 31 December 1899|slots-1899/],
  ['2099-12-31', /December 2099/, /day \d January 2100|slots-2100/],
])('the Week of %s has no controls for unsupported dates', async (date, supported, unsupported) => {
  await renderApp({ initialLink: `nofri://day/${date}` });
  await pressControl('Week', 'radio');
  expect(screen.getAllByRole('button', { name: supported })).not.toEqual([]);
  expect(screen.queryAllByRole('button', { name: unsupported })).toEqual([]);
  expect(screen.queryAllByTestId(unsupported)).toEqual([]);
});

test('the today button returns from another month', async () => {
  await renderApp({ initialLink: 'nofri://day/2031-05-05' });
  await pressControl('Month', 'radio');
  await pressControl('Go to today');
  expect(screen.getByLabelText(/^Today, Saturday 30 January 2027/)).toBeOnTheScreen();
});

test.each([
  ['nofri://day/2027-02-30', 'That link doesn’t lead anywhere in Nofri.'],
  [
    'nofri://event/deleted/2027-01-30',
    'That event has been deleted or moved, perhaps to another calendar.',
  ],
])('launching with %s opens Month with a message', async (initialLink, message) => {
  await renderApp({ initialLink });
  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByText('January 2027')).toBeOnTheScreen();
});

test.each([{ exdates: ['2027-03-10'] }, { cutoffDate: '2027-03-10' }, { rrule: 'FREQ=MONTHLY' }])(
  'a link to an occurrence that %j excludes opens its Day with a message',
  async (overrides) => {
    await renderApp({
      seed: seedEvents({ id: 'dentist', rrule: 'FREQ=WEEKLY', ...overrides }),
      initialLink: 'nofri://event/dentist/2027-03-10',
    });
    expect(
      await screen.findByText('That event has been changed or deleted on this day.'),
    ).toBeOnTheScreen();
    expect(screen.getByText('1 Paremhotep 1743')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Title')).toBeNull();
  },
);

test('a link with the former date of a single event opens that event', async () => {
  await renderApp({
    seed: seedEvents({ id: 'dentist' }),
    initialLink: 'nofri://event/dentist/2027-03-10',
  });
  expect(await screen.findByLabelText('Start date, Wed 3 Mar')).toBeOnTheScreen();
});

test('a screen reader turns the page from the title', async () => {
  await renderApp();
  fireEvent(screen.getByLabelText(/^January 2027/), 'accessibilityAction', {
    nativeEvent: { actionName: 'next' },
  });
  expect(await screen.findByLabelText(/^Monday 1 February 2027/)).toBeOnTheScreen();
});

test('a screen reader adds an event from a month cell', async () => {
  await renderApp();
  fireEvent(screen.getByLabelText(/^Monday 4 January 2027/), 'accessibilityAction', {
    nativeEvent: { actionName: 'addEvent' },
  });
  expect(await screen.findByRole('button', { name: /^Start.*Mon 4 Jan$/ })).toBeOnTheScreen();
});

test('a link closes an open sheet before it navigates', async () => {
  const services = await renderApp();
  await pressControl('Settings', 'tab');
  await pressControl(/^Week starts on/);
  await openLink(services, 'nofri://digest/2027-01-30');
  await advanceTime(200);
  expect(screen.queryByText('Same as this phone', { includeHiddenElements: true })).toBeNull();
});

test('saving an event renders only its own month cell again', async () => {
  await renderApp();
  await pressControl('Add event');
  await typeText('Title', 'Dentist');
  const buildMonthCell = jest.spyOn(monthCells, 'buildMonthCell');
  await pressControl('Save');
  expect(buildMonthCell.mock.calls).toEqual([['2027-01-30', 'gregorian']]);
});
