import type { EventRecord } from '@nofri/contracts/event';

import { addDays, countDaysBetween, type DateRange, getWeekday } from '@/domain/dates/iso-date';
import { addMinutes, buildWallTime, getDatePart } from '@/domain/dates/wall-time';
import {
  createRepeatOptions,
  listMonthlyModes,
  type RepeatFrequency,
} from '@/domain/events/repeat-options';
import { buildRrule } from '@/domain/events/repeat-rule';
import type { Schedule } from '@/domain/events/schedule';

/** Events start on dates spread evenly over the range. */
interface GeneratorOptions extends DateRange {
  count: number;
  /** The fraction of events, from 0 to 1, that repeat without an ending. */
  seriesFraction: number;
  calendarId?: string;
  seed?: number;
}

interface RandomSource {
  /** In [0, 1). */
  nextFraction: () => number;
  pickItem: <Item>(items: readonly Item[]) => Item;
}

const ACTIVITIES = [
  'Dentist',
  'Sunday school',
  'Hymns class',
  'Youth meeting',
  'Swimming lesson',
  'Bible study',
  'Parents’ evening',
  'Football practice',
  'Birthday dinner',
  'Confession',
  'Café catch-up',
  'قُدَّاس الأنبا أنطونيوس',
];
const NAMES = ['Mina', 'Mariam', 'Bishoy', 'Demiana', 'Kyrillos', 'Irini', 'Mark', 'Teta'];
const LOCATIONS = [null, null, 'St Mark’s Church', 'Church hall', 'Home', '14 Station Road'];
const NOTES = [
  null,
  null,
  null,
  'Bring the insurance card and last year’s forms.',
  'Park behind the hall. Fasting food only: lentil soup, bread and dates for twelve people.',
  'لا تنسَ الأجبية وكتاب الألحان',
];
const TIMES = ['07:00', '08:30', '10:00', '13:15', '16:00', '17:30', '19:00', '22:30'];
const TIME_ZONES = ['America/New_York', 'America/New_York', 'America/New_York', 'Africa/Cairo'];
const FREQUENCIES: RepeatFrequency[] = [
  'daily',
  'weekly',
  'weekly',
  'weekly',
  'weekly',
  'monthly',
  'monthly',
  'yearly',
  'yearly',
];

/** A 32-bit linear congruential generator with the constants of Numerical Recipes. */
function createRandomSource(seed: number): RandomSource {
  let state = seed;
  const nextFraction = (): number => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / 2 ** 32;
  };
  return { nextFraction, pickItem: (items) => items[Math.floor(nextFraction() * items.length)] };
}

function generateSchedule(
  { nextFraction, pickItem }: RandomSource,
  { startDate, endDate }: DateRange,
): Schedule {
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  const date = addDays(startDate, Math.floor(nextFraction() * dayCount));
  if (nextFraction() < 0.15) {
    return { allDay: true, start: date, end: addDays(date, pickItem([0, 0, 0, 2])), tz: null };
  }
  const start = buildWallTime(date, pickItem(TIMES));
  const end = addMinutes(start, pickItem([30, 60, 60, 90, 180]));
  return { allDay: false, start, end, tz: pickItem(TIME_ZONES) };
}

function generateRrule({ pickItem }: RandomSource, schedule: Schedule): string {
  const date = getDatePart(schedule.start);
  const weekday = getWeekday(date);
  const options = {
    ...createRepeatOptions(pickItem(FREQUENCIES), date, 0),
    interval: pickItem([1, 1, 1, 2]),
    weekdays: pickItem([[weekday], [weekday], [weekday, (weekday + 3) % 7]]),
    monthlyMode: pickItem(listMonthlyModes(date)),
  };
  return buildRrule(options, schedule);
}

/** Generates a family's events. Equal options give equal events. */
export function generateEvents(options: GeneratorOptions): EventRecord[] {
  const { count, seriesFraction, calendarId = 'personal', seed = 1 } = options;
  const random = createRandomSource(seed);
  const { nextFraction, pickItem } = random;

  return Array.from({ length: count }, (_, index) => {
    const schedule = generateSchedule(random, options);
    // A random prefix spreads the ids over the storage shards.
    const idPrefix = (nextFraction() * 2 ** 32).toString(16).padStart(8, '0');
    return {
      id: `${idPrefix}-0000-4000-8000-${index.toString(16).padStart(12, '0')}`,
      calendarId,
      title: `${pickItem(ACTIVITIES)}: ${pickItem(NAMES)}`,
      ...schedule,
      location: pickItem(LOCATIONS),
      notes: pickItem(NOTES),
      reminders: pickItem([[], [], [10], [30, 1440]]),
      rrule: nextFraction() < seriesFraction ? generateRrule(random, schedule) : null,
      exdates: [],
      cutoffDate: null,
      sourceUid: null,
      createdByUid: null,
      createdByName: null,
      assigneeUids: [],
      updatedAt: `${options.startDate}T00:00:00.000Z`,
      deleted: false,
    };
  });
}
