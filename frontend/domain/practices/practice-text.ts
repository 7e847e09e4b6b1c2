import { t } from '../../locales/i18n';
import { formatWeekday } from '../dates/format';
import { listWeekdays, type Weekday } from '../dates/iso-date';
import { ALL_WEEKDAYS, type PracticeContent } from './practice';
import { getDefaultName } from './practice-defaults';

/** Returns "Agpeya", or "Agpeya · First Hour" when the name does not state the hour. */
export function describePracticeKind(practice: PracticeContent): string {
  const typeName = t(`practices.types.${practice.type}`);
  const hourName = practice.agpeyaHour && getDefaultName(practice);
  return hourName && hourName !== practice.name ? `${typeName} · ${hourName}` : typeName;
}

/** Returns "Paused", "Every day" or "Mon, Wed, Fri". */
export function describePracticeDays(
  { active, days }: PracticeContent,
  firstWeekday: Weekday,
): string {
  if (!active) return t('practices.paused');
  if (days.length === ALL_WEEKDAYS.length) return t('practices.everyDay');
  return listWeekdays(firstWeekday)
    .filter((weekday) => days.includes(weekday))
    .map((weekday) => formatWeekday(weekday, 'shortWeekday'))
    .join(', ');
}
