import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { AppText } from '@/components/ui/app-text';
import { t } from '@/locales/i18n';

import { ChartCell } from './chart-cell';

const STATUSES = ['complete', 'partial', 'missed', 'unscheduled'] as const;
const SWATCH_SIZE = { width: 14, height: 12 };

export function ChartLegend(): ReactNode {
  return (
    <View aria-hidden style={styles.legend}>
      {STATUSES.map((status) => (
        <View key={status} style={styles.entry}>
          <Svg {...SWATCH_SIZE}>
            <ChartCell status={status} doneFraction={0.5} x={0} y={0} {...SWATCH_SIZE} />
          </Svg>
          <AppText variant="caption" color="textSecondary">
            {t(`practices.chart.legend.${status}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, rowGap: 4, paddingTop: 8 },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
