import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Chip } from '@/components/ui/chip';
import { Sheet } from '@/components/ui/sheet';
import { FIRST_SUPPORTED_YEAR, LAST_SUPPORTED_YEAR } from '@/domain/dates/iso-date';
import { useTextRelativeWidth } from '@/hooks/use-device';
import { t } from '@/locales/i18n';

import { getColumnWidth } from './column-width';

const DECADES = Array.from(
  { length: (LAST_SUPPORTED_YEAR - FIRST_SUPPORTED_YEAR + 1) / 10 },
  (_, index) => FIRST_SUPPORTED_YEAR + index * 10,
);

function countColumns(textRelativeWidth: number): number {
  if (textRelativeWidth >= 356) return 5;
  return textRelativeWidth >= 300 ? 4 : 3;
}

interface YearPickerProps {
  year: number;
  onSelect: (year: number) => void;
  onClose: () => void;
}

/** Any supported year in two taps: its decade, then the year. */
export function YearPicker({ year, onSelect, onClose }: YearPickerProps): ReactNode {
  const [selectedDecade, setSelectedDecade] = useState(year - (year % 10));
  const years = Array.from({ length: 10 }, (_, index) => selectedDecade + index);
  const minWidth = getColumnWidth(countColumns(useTextRelativeWidth()));
  return (
    <Sheet title={t('calendar.year.choose')} onClose={onClose}>
      <AppText variant="section">{t('calendar.year.decade')}</AppText>
      <View style={styles.grid}>
        {DECADES.map((decade) => (
          <View key={decade} style={[styles.cell, { minWidth }]}>
            <Chip
              isCompact
              role="radio"
              label={t('calendar.year.decadeName', { decade })}
              isSelected={decade === selectedDecade}
              onPress={() => setSelectedDecade(decade)}
            />
          </View>
        ))}
      </View>
      <AppText variant="section">{t('calendar.year.year')}</AppText>
      <View style={styles.grid}>
        {years.map((option) => (
          <View key={option} style={[styles.cell, { minWidth }]}>
            <Chip
              isCompact
              label={String(option)}
              isSelected={option === year}
              onPress={() => onSelect(option)}
            />
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -3 },
  cell: { paddingHorizontal: 3 },
});
