import { addDays, type IsoDate, listDates } from '../../frontend/domain/dates/iso-date';
import { ALL_WEEKDAYS, type Practice } from '../../frontend/domain/practices/practice';
import { type PracticeLog, setDoneOn } from '../../frontend/domain/practices/practice-log';
import type { PracticeSeed } from './seed-practices';

/** A daily prayer without a reminder, whose schedule has not changed since `startDate`. */
export function buildPractice({
  startDate = '2027-01-01',
  days = ALL_WEEKDAYS,
  active = true,
  ...overrides
}: Partial<Practice> & { startDate?: IsoDate } = {}): Practice {
  return {
    id: 'prayer',
    name: 'Jesus Prayer',
    type: 'prayer',
    agpeyaHour: null,
    days,
    reminderTime: null,
    active,
    createdAt: `${startDate}T00:00:00.000Z`,
    updatedAt: `${startDate}T00:00:00.000Z`,
    periods: [{ startDate, days: active ? days : [] }],
    ...overrides,
  };
}

export function buildPracticeLog(practiceId: string, doneDates: IsoDate[]): PracticeLog {
  return doneDates.reduce((log, date) => setDoneOn(log, date, true), { id: practiceId });
}

/** Three daily practices over ten weeks, with a 12-day streak and two of them done on `today`. */
export function buildRoutineSeed(today: IsoDate): Required<PracticeSeed> {
  const startDate = addDays(today, -72);
  const practices = [
    buildPractice({
      id: 'first-hour',
      name: 'First Hour',
      type: 'agpeya_hour',
      agpeyaHour: 'first',
      reminderTime: '06:30',
      startDate,
    }),
    buildPractice({
      id: 'gospel',
      name: 'Gospel of the day',
      type: 'bible',
      startDate: addDays(startDate, 1),
    }),
    buildPractice({
      id: 'twelfth-hour',
      name: 'Twelfth Hour',
      type: 'agpeya_hour',
      agpeyaHour: 'twelfth',
      reminderTime: '21:30',
      startDate: addDays(startDate, 2),
    }),
  ];
  const missedDaysAgo = [
    [19, 26, 27, 33, 41, 48, 55, 62, 63],
    [16, 19, 23, 27, 30, 38, 41, 45, 52, 55, 58, 66],
    [0, 13, 16, 19, 21, 27, 33, 36, 41, 43, 50, 52, 55, 60, 62, 68],
  ];
  const datesNewestFirst = listDates({ startDate, endDate: today }).reverse();
  const practiceLogs = practices.map(({ id }, index) =>
    buildPracticeLog(
      id,
      datesNewestFirst.filter((_, daysAgo) => !missedDaysAgo[index].includes(daysAgo)),
    ),
  );
  return { practices, practiceLogs };
}
