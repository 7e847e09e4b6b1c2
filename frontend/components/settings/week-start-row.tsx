import { type ReactNode, useState } from 'react';

import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { OptionRow } from '@/components/ui/option-row';
import { Sheet } from '@/components/ui/sheet';
import { formatWeekday } from '@/domain/dates/format';
import { useFirstWeekday } from '@/hooks/use-device';
import { useSetting } from '@/hooks/use-setting';
import { t } from '@/locales/i18n';

export function WeekStartRow(): ReactNode {
  const [selectedWeekday, setSelectedWeekday] = useSetting('firstWeekday');
  const [isOpen, setIsOpen] = useState(false);
  const firstWeekday = useFirstWeekday();
  const title = t('settings.weekStart.title');
  return (
    <>
      <ListRow
        icon="calendar-outline"
        title={title}
        value={formatWeekday(firstWeekday, 'weekday')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <Card>
            {([null, 6, 0, 1] as const).map((weekday) => (
              <OptionRow
                key={String(weekday)}
                title={
                  weekday === null
                    ? t('settings.weekStart.device')
                    : formatWeekday(weekday, 'weekday')
                }
                isSelected={weekday === selectedWeekday}
                onPress={() => {
                  setSelectedWeekday(weekday);
                  setIsOpen(false);
                }}
              />
            ))}
          </Card>
        </Sheet>
      )}
    </>
  );
}
