import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FieldError } from '@/components/ui/field-error';
import { OptionRow } from '@/components/ui/option-row';
import { WeekdayPicker } from '@/components/ui/weekday-picker';
import { getDatePart } from '@/domain/dates/wall-time';
import { createRepeatDraft, type RepeatDraft, toRepeatOptions } from '@/domain/editor/repeat-draft';
import { listMonthlyModes, REPEAT_FREQUENCIES } from '@/domain/events/repeat-options';
import { buildRrule } from '@/domain/events/repeat-rule';
import {
  describeMonthlyMode,
  describeRepeat,
  getRepeatNote,
  validateRepeatOptions,
} from '@/domain/events/repeat-text';
import type { ScheduleStart } from '@/domain/events/schedule';
import { useFirstWeekday } from '@/hooks/use-device';
import { t } from '@/locales/i18n';

import { FormSummary } from './form-summary';
import { CountInput, QuantityRow, UnitPicker } from './quantity-inputs';
import { RepeatEndingSection } from './repeat-ending-section';

export interface RepeatFormProps {
  rrule: string | null;
  schedule: ScheduleStart;
  onSelect: (rrule: string | null) => void;
}

export function CustomRepeatForm({ rrule, schedule, onSelect }: RepeatFormProps): ReactNode {
  const firstWeekday = useFirstWeekday();
  const [draft, setDraft] = useState(() => createRepeatDraft(rrule, schedule, firstWeekday));
  const updateDraft = (changes: Partial<RepeatDraft>): void => setDraft({ ...draft, ...changes });

  const startDate = getDatePart(schedule.start);
  const options = toRepeatOptions(draft);
  const errors = validateRepeatOptions(options, startDate);
  const nextRrule = Object.keys(errors).length === 0 ? buildRrule(options, schedule) : null;

  return (
    <>
      <Card>
        <QuantityRow label={t('events.repeat.every')} error={errors.interval}>
          <CountInput
            label={t('events.repeat.interval')}
            value={draft.intervalText}
            onChange={(intervalText) => updateDraft({ intervalText })}
          />
          <UnitPicker
            label={t('events.repeat.frequency')}
            units={REPEAT_FREQUENCIES}
            getUnitLabel={(unit) =>
              t(`events.repeat.unit.${unit}`, { count: options.interval || 0 })
            }
            value={draft.frequency}
            onChange={(frequency) => updateDraft({ frequency })}
          />
        </QuantityRow>
        {draft.frequency === 'weekly' && (
          <View>
            <WeekdayPicker
              value={draft.weekdays}
              onChange={(weekdays) => updateDraft({ weekdays })}
            />
            <FieldError message={errors.weekdays} />
          </View>
        )}
        {draft.frequency === 'monthly' &&
          listMonthlyModes(startDate).map((monthlyMode) => (
            <OptionRow
              key={monthlyMode}
              title={describeMonthlyMode(monthlyMode, startDate)}
              isSelected={monthlyMode === draft.monthlyMode}
              onPress={() => updateDraft({ monthlyMode })}
            />
          ))}
      </Card>
      <RepeatEndingSection draft={draft} error={errors.ending} onChange={updateDraft} />
      {nextRrule !== null && (
        <FormSummary
          text={describeRepeat(nextRrule, schedule)}
          note={getRepeatNote(nextRrule, schedule)}
        />
      )}
      <Button label={t('common.done')} disabled={!nextRrule} onPress={() => onSelect(nextRrule)} />
    </>
  );
}
