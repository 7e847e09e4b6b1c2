import { t } from '../../locales/i18n';
import type { TimeOfDay } from '../dates/wall-time';
import { AGPEYA_HOUR_TIMES } from './agpeya-hours';
import { ALL_WEEKDAYS, type PracticeContent } from './practice';

/** The fields that determine a practice's default name and reminder time. */
export type PracticeKind = Pick<PracticeContent, 'type' | 'agpeyaHour'>;

const DEFAULT_REMINDER_TIME = '07:00';

export function getDefaultName({ type, agpeyaHour }: PracticeKind): string {
  if (agpeyaHour) return t(`practices.hours.${agpeyaHour}.name`);
  return type === 'bible' ? t('practices.gospelOfDay') : '';
}

export function getDefaultReminderTime({ agpeyaHour }: PracticeKind): TimeOfDay {
  return agpeyaHour ? AGPEYA_HOUR_TIMES[agpeyaHour] : DEFAULT_REMINDER_TIME;
}

/** A daily practice without a reminder. */
export function buildDefaultContent(kind: PracticeKind): PracticeContent {
  return {
    ...kind,
    name: getDefaultName(kind),
    days: ALL_WEEKDAYS,
    reminderTime: null,
    active: true,
  };
}

/** A default name or reminder time follows the new `kind`; one that the user chose is kept. */
export function changePracticeKind(content: PracticeContent, kind: PracticeKind): PracticeContent {
  const hasDefaultName = ['', getDefaultName(content)].includes(content.name.trim());
  const hasDefaultTime = content.reminderTime === getDefaultReminderTime(content);
  return {
    ...content,
    ...kind,
    name: hasDefaultName ? getDefaultName(kind) : content.name,
    reminderTime: hasDefaultTime ? getDefaultReminderTime(kind) : content.reminderTime,
  };
}
