import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { OptionRow } from '@/components/ui/option-row';
import { Sheet } from '@/components/ui/sheet';
import { formatCopticDate } from '@/domain/church/church-text';
import { formatDateNear } from '@/domain/dates/format';
import { addDays, type IsoDate } from '@/domain/dates/iso-date';
import { type ChecklistItem, countDoneItems } from '@/domain/practices/practice-log';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useToday } from '@/hooks/use-device';
import { useChecklist, useSetPracticeDone } from '@/hooks/use-practices';
import { t } from '@/locales/i18n';

interface DaySheetProps {
  date: IsoDate;
  onChangeDate: (date: IsoDate) => void;
  onClose: () => void;
}

/** The checklist of today or an earlier day, for correcting it. */
export function DaySheet({ date, onChangeDate, onClose }: DaySheetProps): ReactNode {
  const today = useToday();
  const checklist = useChecklist(date);
  const setPracticeDone = useSetPracticeDone();
  // A toast would appear beneath the sheet.
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const title = formatDateNear(date, 'long', today);
  useAnnouncement(title);

  function toggleItem({ practice, isDone }: ChecklistItem): void {
    setHasSaveFailed(false);
    setPracticeDone(practice.id, date, !isDone).catch(() => setHasSaveFailed(true));
  }

  return (
    <Sheet title={title} subtitle={formatCopticDate(date)} onClose={onClose}>
      {hasSaveFailed && <Banner tone="error" title={t('common.saveFailed')} />}
      <Card>
        {checklist.length === 0 && (
          <ListRow icon="calendar-clear-outline" title={t('practices.day.empty')} />
        )}
        {checklist.map((item) => (
          <OptionRow
            key={item.practice.id}
            role="checkbox"
            title={item.practice.name}
            isSelected={item.isDone}
            onPress={() => toggleItem(item)}
          />
        ))}
      </Card>
      <View style={styles.pager}>
        <IconButton
          icon="chevron-back"
          label={t('practices.day.previous')}
          onPress={() => onChangeDate(addDays(date, -1))}
        />
        {checklist.length > 0 && (
          <AppText variant="secondary">
            {t('practices.day.progress', {
              doneCount: countDoneItems(checklist),
              totalCount: checklist.length,
            })}
          </AppText>
        )}
        <IconButton
          icon="chevron-forward"
          label={t('practices.day.next')}
          disabled={date >= today}
          onPress={() => onChangeDate(addDays(date, 1))}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
