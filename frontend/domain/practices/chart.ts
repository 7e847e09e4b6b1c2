import { t } from '../../locales/i18n';
import { formatDate } from '../dates/format';
import { addDays, getWeekStart, type IsoDate, listDates, type Weekday } from '../dates/iso-date';
import type { Practice } from './practice';
import { buildChecklist, countDoneItems, type PracticeLogs } from './practice-log';

export const CHART_WEEK_COUNT = 12;

/** `open` is today while nothing is ticked. */
type DayStatus = 'complete' | 'partial' | 'missed' | 'open' | 'unscheduled';

export interface ChartDay {
  date: IsoDate;
  columnIndex: number;
  rowIndex: number;
  status: DayStatus;
  /** 0 to 1. */
  doneFraction: number;
}

function getDayStatus(doneCount: number, scheduledCount: number, isToday: boolean): DayStatus {
  if (scheduledCount === 0) return 'unscheduled';
  if (doneCount === scheduledCount) return 'complete';
  if (doneCount > 0) return 'partial';
  return isToday ? 'open' : 'missed';
}

/** One column a week, oldest first. The last column ends at `today`. */
export function buildChartDays(
  practices: readonly Practice[],
  logs: PracticeLogs,
  today: IsoDate,
  firstWeekday: Weekday,
): ChartDay[] {
  const startDate = addDays(getWeekStart(today, firstWeekday), -7 * (CHART_WEEK_COUNT - 1));
  return listDates({ startDate, endDate: today }).map((date, index) => {
    const checklist = buildChecklist(practices, logs, date);
    const doneCount = countDoneItems(checklist);
    return {
      date,
      columnIndex: Math.floor(index / 7),
      rowIndex: index % 7,
      status: getDayStatus(doneCount, checklist.length, date === today),
      doneFraction: doneCount / Math.max(checklist.length, 1),
    };
  });
}

/** Labels the first column that starts in each month, unless the next label would overlap it. */
export function listMonthLabels(
  days: readonly ChartDay[],
): { columnIndex: number; text: string }[] {
  return days
    .filter(({ rowIndex }) => rowIndex === 0)
    .map(({ columnIndex, date }) => ({ columnIndex, text: formatDate(date, 'shortMonth') }))
    .filter(({ text }, index, labels) => text !== labels[index - 1]?.text)
    .filter(({ columnIndex }, index, labels) => labels[index + 1]?.columnIndex !== columnIndex + 1);
}

/** The chart as one sentence, for screen readers. */
export function describeChart(days: readonly ChartDay[]): string {
  const countStatus = (status: DayStatus): number =>
    days.filter((day) => day.status === status).length;
  return t('practices.chart.summary', {
    weekCount: CHART_WEEK_COUNT,
    count: countStatus('complete'),
    partialCount: countStatus('partial'),
    missedCount: countStatus('missed'),
    unscheduledCount: countStatus('unscheduled'),
  });
}
