import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { OptionRow } from '@/components/ui/option-row';
import { Sheet } from '@/components/ui/sheet';
import { parseCount } from '@/domain/editor/parse-count';
import {
  describeReminder,
  listReminderPresets,
  parseCustomReminder,
  REMINDER_UNITS,
  type ReminderFormat,
  type ReminderUnit,
} from '@/domain/editor/reminder-options';
import { t } from '@/locales/i18n';

import { FormSummary } from './form-summary';
import { CountInput, QuantityRow, UnitPicker } from './quantity-inputs';

interface ReminderFormProps {
  reminders: number[];
  format: ReminderFormat;
  onAdd: (minutes: number) => void;
}

function CustomReminderForm({ reminders, format, onAdd }: ReminderFormProps): ReactNode {
  const [countText, setCountText] = useState('3');
  const [unit, setUnit] = useState<ReminderUnit>(format.allDay ? 'days' : 'hours');
  const { minutes, error } = parseCustomReminder(countText, unit, reminders);
  const count = parseCount(countText) || 0;
  return (
    <>
      <Card>
        <QuantityRow error={error}>
          <CountInput
            label={t('events.reminders.amount')}
            value={countText}
            onChange={setCountText}
          />
          <UnitPicker
            label={t('events.reminders.unitLabel')}
            units={REMINDER_UNITS}
            getUnitLabel={(name) => t(`events.reminders.unit.${name}`, { count })}
            value={unit}
            onChange={setUnit}
          />
        </QuantityRow>
      </Card>
      {format.allDay && !error && <FormSummary text={describeReminder(minutes, format)} />}
      <Button label={t('common.done')} disabled={!!error} onPress={() => onAdd(minutes)} />
    </>
  );
}

export function ReminderSheet({
  reminders,
  format,
  onAdd,
  onClose,
}: ReminderFormProps & { onClose: () => void }): ReactNode {
  const [isCustom, setIsCustom] = useState(false);
  const title = t(isCustom ? 'events.reminders.customTitle' : 'events.reminders.add');
  return (
    <Sheet title={title} onClose={onClose}>
      {isCustom ? (
        <CustomReminderForm reminders={reminders} format={format} onAdd={onAdd} />
      ) : (
        <Card>
          {listReminderPresets(format.allDay, reminders).map((minutes) => (
            <OptionRow
              key={minutes}
              title={describeReminder(minutes, format)}
              isSelected={false}
              onPress={() => onAdd(minutes)}
            />
          ))}
          <ListRow title={t('events.reminders.customise')} onPress={() => setIsCustom(true)} />
        </Card>
      )}
    </Sheet>
  );
}
