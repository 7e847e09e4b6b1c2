import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { buildIsoDate } from '@/domain/dates/iso-date';
import { useTextRelativeWidth } from '@/hooks/use-device';

import { getColumnWidth } from './column-width';
import { SmallMonth } from './small-month';

/** The narrowest window, at font scale 1, that fits three small months side by side. */
const THREE_COLUMN_MIN_WIDTH = 375;

export function MonthOverview({ year }: { year: number }): ReactNode {
  const width = getColumnWidth(useTextRelativeWidth() >= THREE_COLUMN_MIN_WIDTH ? 3 : 2);
  return (
    <Card>
      <View style={styles.months}>
        {Array.from({ length: 12 }, (_, index) => (
          <View key={index} style={{ width }}>
            <SmallMonth startDate={buildIsoDate(year, index + 1, 1)} />
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  months: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: 2, paddingVertical: 6 },
});
