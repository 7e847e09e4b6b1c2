import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Touchable } from '@/components/ui/touchable';
import { getGospelOfDay } from '@/content/readings';
import { formatTime } from '@/domain/dates/format';
import type { IsoDate } from '@/domain/dates/iso-date';
import type { ChecklistItem } from '@/domain/practices/practice-log';
import { describePracticeKind } from '@/domain/practices/practice-text';
import { formatReferences } from '@/domain/scripture/format-references';
import { useHasLargeText, useIs24HourClock } from '@/hooks/use-device';
import { useOverlay } from '@/hooks/use-overlay';
import { useSetPracticeDone } from '@/hooks/use-practices';
import { t } from '@/locales/i18n';
import { TOUCH_TARGET } from '@/styles/tokens';

export function ChecklistRow({
  practice,
  isDone,
  date,
}: ChecklistItem & { date: IsoDate }): ReactNode {
  const navigation = useNavigation();
  const is24HourClock = useIs24HourClock();
  const hasLargeText = useHasLargeText();
  const setPracticeDone = useSetPracticeDone();
  const { showSaveError } = useOverlay();
  const { id: practiceId, name, type, reminderTime } = practice;
  const details = [
    describePracticeKind(practice),
    type === 'bible' && formatReferences(getGospelOfDay(date).refs),
    reminderTime && formatTime(reminderTime, is24HourClock),
  ];
  const readerLabel = t(type === 'bible' ? 'practices.read' : 'practices.pray');
  const readerChip = type !== 'prayer' && (
    <Chip
      label={readerLabel}
      accessibilityLabel={`${readerLabel}, ${name}`}
      isSelected={!isDone}
      onPress={() => navigation.navigate('PracticeReader', { practiceId, date })}
    />
  );

  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-label={name}
        aria-checked={isDone}
        onPress={() => setPracticeDone(practiceId, date, !isDone).catch(showSaveError)}
        style={styles.checkbox}
      >
        <Icon
          name={isDone ? 'checkmark-circle' : 'ellipse-outline'}
          size={30}
          color={isDone ? 'link' : 'textSecondary'}
        />
      </Touchable>
      <View style={styles.details}>
        <ListRow
          title={name}
          subtitle={details.filter(Boolean).join(hasLargeText ? '\n' : ' · ')}
          onPress={() => navigation.navigate('PracticeEditor', { practiceId })}
          trailing={!hasLargeText && readerChip}
        />
        {hasLargeText && readerChip && <View style={styles.chipRow}>{readerChip}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  // The checkbox covers the row's start padding, so that a near miss ticks instead of editing.
  checkbox: {
    zIndex: 1,
    width: TOUCH_TARGET + 10,
    marginEnd: -14,
    alignItems: 'center',
    justifyContent: 'center',
  },
  details: { flex: 1 },
  chipRow: { flexDirection: 'row', marginTop: -6, paddingHorizontal: 14, paddingBottom: 10 },
});
