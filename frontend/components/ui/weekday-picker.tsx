import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/context/theme';
import { formatWeekday } from '@/domain/dates/format';
import { listWeekdays, type Weekday } from '@/domain/dates/iso-date';
import { useFirstWeekday } from '@/hooks/use-device';
import { COMPACT_FONT_SCALE } from '@/styles/tokens';

import { AppText } from './app-text';
import { Touchable } from './touchable';

interface WeekdayPickerProps {
  value: readonly Weekday[];
  /** Receives the selected weekdays in ascending order. */
  onChange: (weekdays: Weekday[]) => void;
}

export function WeekdayPicker({ value, onChange }: WeekdayPickerProps): ReactNode {
  const styles = useStyles();
  const weekdays = listWeekdays(useFirstWeekday());
  return (
    <View style={styles.row}>
      {weekdays.map((weekday) => {
        const isSelected = value.includes(weekday);
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-label={formatWeekday(weekday, 'weekday')}
            aria-checked={isSelected}
            onPress={() =>
              onChange(
                isSelected ? value.filter((day) => day !== weekday) : [...value, weekday].sort(),
              )
            }
            style={styles.target}
          >
            <View style={[styles.disc, isSelected && styles.selected]}>
              <AppText
                variant="smallLabel"
                color={isSelected ? 'onPrimary' : 'text'}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {formatWeekday(weekday, 'narrowWeekday')}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  row: { flexDirection: 'row', paddingHorizontal: 6 },
  target: { flex: 1, alignItems: 'center', paddingVertical: 10 },
  disc: {
    width: 36,
    height: 36,
    borderRadius: 18,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.surfaceVariant,
  },
  selected: { backgroundColor: palette.primary },
}));
