import type { ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { OptionRow } from '@/components/ui/option-row';
import { Sheet } from '@/components/ui/sheet';
import { formatWeekday } from '@/domain/dates/format';
import { useFirstWeekday } from '@/hooks/use-device';
import { useSetting } from '@/hooks/use-setting';
import { useSheet } from '@/hooks/use-sheet';
import { t } from '@/locales/i18n';

export function WeekStartRow(): ReactNode {
  const [selectedWeekday, setSelectedWeekday] = useSetting('firstWeekday');
  const { isOpen, openSheet, closeSheet } = useSheet();
  const firstWeekday = useFirstWeekday();
  const title = t('settings.weekStart.title');
  return (
    <>
      <ListRow
        icon="calendar-outline"
        title={title}
        value={formatWeekday(firstWeekday, 'weekday')}
        onPress={openSheet}
      />
      {isOpen && (
        <Sheet title={title} onClose={closeSheet}>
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
                  closeSheet();
                }}
              />
            ))}
          </Card>
        </Sheet>
      )}
    </>
  );
}
