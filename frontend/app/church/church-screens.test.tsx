import {
  openLink,
  pressControl,
  renderApp,
  restartApp,
  typeText,
} from '@nofri/dev/testing/render-app';
import { screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';

jest.mock('expo-keep-awake');
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { version: '4.5.6' } },
}));

async function openReadings(date) {
  const services = await renderApp({ initialLink: `nofri://day/${date}` });
  await pressControl(/^Readings,/);
  return services;
}

function expectHeading(name) {
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
}

describe('Readings', () => {
  test('a Sunday is named, with its three services', async () => {
    await openReadings('2026-11-22');
    ['Second Sunday of Hathor', 'Vespers · Saturday evening', 'Matins', 'Liturgy'].forEach(
      expectHeading,
    );
  });

  test('lent_readings: a weekday of Lent has prophecies and says that it has no Vespers', async () => {
    await openReadings('2027-03-08');
    expect(screen.getByText('This day has no Vespers.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Prophecy, Exodus 2:23–3:5' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Vespers/ })).toBeNull();
  });

  test('Holy Week is listed by its hours', async () => {
    await openReadings('2027-04-26');
    ['First Hour of the Eve · Sunday evening', 'Eleventh Hour'].forEach(expectHeading);
  });

  test('the next and previous buttons change the day', async () => {
    await openReadings('2027-01-30');
    await pressControl('Next day, 23 Tobe');
    expectHeading('Fourth Sunday of Tobe');
    await pressControl('Previous day, 22 Tobe');
    expectHeading('Readings of 22 Tobe');
  });

  test('the last supported day has no next day', async () => {
    await openReadings('2099-12-31');
    expect(screen.getByRole('button', { name: /^Previous day/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Next day/ })).toBeNull();
  });

  test('tonight’s Vespers are those of tomorrow’s set', async () => {
    await renderApp({ now: '2027-01-29T20:00:00Z', initialLink: 'nofri://day/2027-01-29' });
    await pressControl(/^Readings,/);
    await pressControl('Tonight’s Vespers');
    expectHeading('Psalm 32:11; 33:1; 32:6');
  });

  test('the list is shared as text', async () => {
    const { system } = await openReadings('2027-01-30');
    await pressControl('Share the readings');
    expect(system.sharedTexts[0].split('\n\n')).toEqual([
      'Readings of 22 Tobe\nSaturday 30 January 2027 · 22 Tobe 1743',
      'Vespers · Friday evening\nPsalm: Psalm 32:11; 33:1; 32:6\nGospel: Matthew 25:14–23',
      'Matins\nPsalm: Psalm 33:1, 12\nGospel: Luke 19:11–19',
      'Liturgy\nPauline: Philippians 3:20–4:9\nCatholic: James 5:9–20\nActs: Acts 11:19–26\nPsalm: Psalm 34:19; 68:3\nGospel: Luke 12:32–44',
    ]);
  });

  test('a failure to share is reported', async () => {
    const { system } = await openReadings('2027-01-30');
    system.shareText = () => Promise.reject(new Error('No share target.'));
    await pressControl('Share the readings');
    expect(screen.getByRole('alert')).toHaveTextContent('That couldn’t be shared. Try again.');
  });
});

describe('Scripture sheet', () => {
  test('reading_spans_chapters: Acts 15:36–16:5 opens as one selectable passage', async () => {
    await openReadings('2026-11-01');
    await pressControl('Acts, Acts 15:36–16:5');
    expect(screen.getByText(/^³⁶\sAnd some days after/)).toHaveProp('selectable', true);
    expect(screen.getByText(/^16:1\sThen came he.*increased in number daily\.$/)).toBeOnTheScreen();
  });

  test('the previous button steps from the last reading to its psalm', async () => {
    await openReadings('2027-01-30');
    await pressControl('Gospel, Luke 12:32–44');
    expect(screen.queryByRole('button', { name: /^Next reading/ })).toBeNull();
    await pressControl('Previous reading, Psalm');
    expect(screen.getByText('8 of 9')).toBeOnTheScreen();
    expectHeading('Psalm 34 · Septuagint 33');
  });

  test('the translation and the text size are remembered', async () => {
    const services = await openReadings('2027-01-30');
    await pressControl('Gospel, Luke 12:32–44');
    await pressControl('Translation and text size');
    await pressControl('World English', 'radio');
    await pressControl('Larger text');

    await restartApp(services);
    await pressControl(/^Readings,/);
    await pressControl('Gospel, Luke 12:32–44');
    expect(screen.getByText(/Don’t be afraid, little flock/)).toHaveStyle({ fontSize: 20 });
  });

  test('the sheet keeps the screen awake', async () => {
    useKeepAwake.mockClear();
    await openReadings('2027-01-30');
    expect(useKeepAwake).not.toHaveBeenCalled();
    await pressControl('Gospel, Luke 12:32–44');
    expect(useKeepAwake).toHaveBeenCalled();
  });

  test('a book that is not bundled has a summary, marked as one', async () => {
    await openReadings('2027-04-16');
    await pressControl('Prophecy, Tobit 1:1–14:15, Summary only');
    expect(screen.getByText('This text is not bundled')).toBeOnTheScreen();
    expectHeading('Summary · not Scripture');
    expect(screen.getByText(/^Tobit, a charitable exile/)).toBeOnTheScreen();
  });

  test('a reading without references has its name and no summary', async () => {
    await openReadings('2027-04-28');
    await pressControl(/^Prophecy, Memoirs of Job/);
    expectHeading('Memoirs of Job');
    expect(screen.getByText('This text is not bundled')).toBeOnTheScreen();
    expect(screen.queryByText('Summary · not Scripture')).toBeNull();
  });
});

describe('Synaxarium', () => {
  test('every entry of the day is shown, the saint first, and marked as a retelling', async () => {
    await renderApp({ initialLink: 'nofri://synaxarium/2026-09-12' });
    expect(screen.getAllByRole('heading').map(({ children }) => children[0])).toEqual([
      'Synaxarium',
      'St John the Baptist',
      'St Dasya the Soldier',
    ]);
    expect(
      screen.getAllByText(/model-written retelling, not the text read in church/),
    ).toHaveLength(2);
  });

  test('the next day after 6 Nasie is in the new year', async () => {
    await renderApp({ initialLink: 'nofri://synaxarium/2027-09-11' });
    await pressControl('Next day, 1 Thoout');
    expectHeading('St Bartholomew the Apostle');
  });
});

describe('Digest', () => {
  test('the Today card opens the summary, a verse of the Gospel and the readings', async () => {
    await renderApp();
    await pressControl(/^Today · 22 Tobe 1743/);
    ['Today', '22 Tobe 1743', 'Reflection'].forEach(expectHeading);
    expect(screen.getByText(/^Luke 12:\d+ \(KJV\)$/)).toBeOnTheScreen();
    await pressControl('Matins, Luke 19:11–19');
    expect(screen.getByText('Matins · Gospel')).toBeOnTheScreen();
  });

  test('a day without a Liturgy lists the Gospel of its last hour', async () => {
    await renderApp({ initialLink: 'nofri://digest/2027-04-30' });
    expect(screen.getByRole('button', { name: 'Twelfth Hour, John 19:38–42' })).toBeOnTheScreen();
  });

  test('a link to another day closes the open reading', async () => {
    const services = await renderApp({ initialLink: 'nofri://digest/2027-04-30' });
    await pressControl('Twelfth Hour, John 19:38–42');
    await openLink(services, 'nofri://digest/2027-01-30');
    expect(await screen.findByRole('heading', { name: '22 Tobe 1743' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
  });

  test('the shared text has the day, the verse, the credited reflection and the Gospels', async () => {
    const { system } = await renderApp({ initialLink: 'nofri://digest/2027-01-30' });
    await pressControl('Share the digest');
    expect(system.sharedTexts[0].split('\n\n')).toEqual([
      'Saturday 30 January 2027 · 22 Tobe 1743\nDeparture of St Antony the Great\nNo fast\nSynaxarium: St Antony the Great',
      expect.stringMatching(/^“.+”\nLuke 12:\d+ \(KJV\)$/),
      expect.stringMatching(/^.{200,}\n\(A model-written reflection from Nofri\)$/),
      'Vespers: Matthew 25:14–23\nMatins: Luke 19:11–19\nLiturgy: Luke 12:32–44',
    ]);
  });
});

describe('Feasts and saints', () => {
  async function searchFor(query) {
    await renderApp();
    await pressControl('Search');
    await pressControl('Feasts and saints', 'radio');
    await typeText('Search', query);
  }

  test('a saint has a next date and opens the Synaxarium', async () => {
    await searchFor('Bishoy');
    await pressControl('St Pishoy, Departure, Thursday 15 July · 8 Epip');
    ['Synaxarium', 'St Pishoy'].forEach(expectHeading);
  });

  test('a movable feast opens its Digest', async () => {
    await searchFor('Easter');
    await pressControl(/^Pascha, Feast of the Resurrection, Feast, Sunday 2 May/);
    ['Daily digest', '24 Parmoute 1743'].forEach(expectHeading);
  });

  test.each([
    ['', 'Find a feast or a saint'],
    ['xylophone', 'No feasts or saints found'],
    ['31 Kiahk', 'No such date in this calendar'],
  ])('“%s” shows “%s”', async (query, expected) => {
    await searchFor(query);
    expectHeading(expected);
  });
});

test('About gives the version, the CC BY credit and the lack of clergy review', async () => {
  await renderApp();
  await pressControl('Settings', 'tab');
  await pressControl('About and sources');
  expect(screen.getByText('Version 4.5.6')).toBeOnTheScreen();
  expect(
    screen.getByText(/Light and Logos \(andraws.net\), licensed under CC BY 4.0/),
  ).toBeOnTheScreen();
  expect(screen.getByText('No clergy has reviewed this content')).toBeOnTheScreen();
});
