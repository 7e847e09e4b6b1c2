import type { EventContent } from '@nofri/contracts/event';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';

import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { OptionRow } from '@/components/ui/option-row';
import { Sheet } from '@/components/ui/sheet';
import { listRepeatChoices } from '@/domain/editor/repeat-draft';
import { parseRepeat } from '@/domain/events/repeat-rule';
import { describeFrequency, describeRepeat, getRepeatNote } from '@/domain/events/repeat-text';
import { useFirstWeekday } from '@/hooks/use-device';
import { useSheet } from '@/hooks/use-sheet';
import { t } from '@/locales/i18n';

import { CustomRepeatForm, type RepeatFormProps } from './custom-repeat-form';
import { ValueRow } from './value-row';

function RepeatSheet({
  rrule,
  schedule,
  onSelect,
  onClose,
}: RepeatFormProps & { onClose: () => void }): ReactNode {
  const [isCustom, setIsCustom] = useState(false);
  const choices = listRepeatChoices(rrule, schedule, useFirstWeekday());
  const title = isCustom ? describeFrequency('custom') : t('events.repeat.label');
  return (
    <Sheet title={title} onClose={onClose}>
      {isCustom ? (
        <CustomRepeatForm rrule={rrule} schedule={schedule} onSelect={onSelect} />
      ) : (
        <Card>
          {choices.map((choice) => (
            <OptionRow
              key={choice.label}
              title={choice.label}
              isSelected={choice.rrule === rrule}
              onPress={() => onSelect(choice.rrule)}
            />
          ))}
          <ListRow
            title={t('events.repeat.customise')}
            subtitle={t('events.repeat.customiseHint')}
            onPress={() => setIsCustom(true)}
          />
        </Card>
      )}
    </Sheet>
  );
}

export function RepeatField({ schedule, onSelect }: Omit<RepeatFormProps, 'rrule'>): ReactNode {
  const { value: rrule, onChange } = useController<EventContent, 'rrule'>({ name: 'rrule' }).field;
  const { isOpen, openSheet, closeSheet } = useSheet();
  const isImported = rrule !== null && parseRepeat(rrule, schedule).frequency === 'custom';
  return (
    <>
      <ValueRow
        icon="repeat"
        label={t('events.repeat.label')}
        value={describeRepeat(rrule, schedule)}
        note={isImported ? t('events.repeat.importedNote') : getRepeatNote(rrule, schedule)}
        onPress={openSheet}
      />
      {isOpen && (
        <RepeatSheet
          rrule={rrule}
          schedule={schedule}
          onClose={closeSheet}
          onSelect={(nextRrule) => {
            closeSheet();
            onChange(nextRrule);
            onSelect(nextRrule);
          }}
        />
      )}
    </>
  );
}
