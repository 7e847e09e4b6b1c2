import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { G, Text as SvgText } from 'react-native-svg';

import { createStylesHook, usePalette } from '@/context/theme';
import { formatDate } from '@/domain/dates/format';
import type { IsoDate } from '@/domain/dates/iso-date';
import {
  CHART_WEEK_COUNT,
  type ChartDay,
  describeChart,
  listMonthLabels,
} from '@/domain/practices/chart';
import { applyOpacity } from '@/styles/palettes';
import { TEXT_VARIANTS } from '@/styles/tokens';

import { type CellFrame, ChartCell } from './chart-cell';

const WEEKDAY_LABEL_WIDTH = 20;
const MONTH_LABEL_WIDTH = 23;
const MONTH_LABEL_HEIGHT = 18;
const LABEL_BASELINE = 13;
const CELL_HEIGHT = 18;
const CELL_GAP = 4;
const CHART_HEIGHT = MONTH_LABEL_HEIGHT + 7 * (CELL_HEIGHT + CELL_GAP);

function getCellFrame(columnIndex: number, rowIndex: number, chartWidth: number): CellFrame {
  const columnWidth = (chartWidth - WEEKDAY_LABEL_WIDTH) / CHART_WEEK_COUNT;
  return {
    x: WEEKDAY_LABEL_WIDTH + columnIndex * columnWidth,
    y: MONTH_LABEL_HEIGHT + rowIndex * (CELL_HEIGHT + CELL_GAP),
    width: columnWidth - CELL_GAP,
    height: CELL_HEIGHT,
  };
}

interface ConsistencyChartProps {
  days: ChartDay[];
  width: number;
  onSelectDate: (date: IsoDate) => void;
}

export function ConsistencyChart({ days, width, onSelectDate }: ConsistencyChartProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const { fontFamily, fontSize } = TEXT_VARIANTS.caption;
  const cells = days.map((day) => ({
    ...day,
    frame: getCellFrame(day.columnIndex, day.rowIndex, width),
  }));
  return (
    <View style={styles.chart}>
      <View accessible role="img" aria-label={describeChart(days)}>
        <Svg aria-hidden width={width} height={CHART_HEIGHT}>
          <G fontFamily={fontFamily} fontSize={fontSize} fill={palette.textSecondary}>
            {listMonthLabels(days).map(({ columnIndex, text }) => (
              <SvgText
                key={text}
                x={Math.min(getCellFrame(columnIndex, 0, width).x, width - MONTH_LABEL_WIDTH)}
                y={LABEL_BASELINE}
              >
                {text}
              </SvgText>
            ))}
            {cells.slice(0, 7).map(({ date, frame }) => (
              <SvgText key={date} x={0} y={frame.y + LABEL_BASELINE}>
                {formatDate(date, 'narrowWeekday')}
              </SvgText>
            ))}
          </G>
          {cells.map(({ date, status, doneFraction, frame }) => (
            <ChartCell key={date} status={status} doneFraction={doneFraction} {...frame} />
          ))}
        </Svg>
      </View>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        {cells.map(({ date, frame }) => (
          <Pressable
            key={date}
            tabIndex={-1}
            testID={`chart-day-${date}`}
            hitSlop={CELL_GAP / 2}
            onPress={() => onSelectDate(date)}
            style={({ pressed }) => [
              styles.target,
              { start: frame.x, top: frame.y, width: frame.width },
              pressed && styles.pressed,
            ]}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  chart: { marginTop: 6 },
  target: { position: 'absolute', height: CELL_HEIGHT, borderRadius: 5 },
  pressed: { backgroundColor: applyOpacity(palette.accent, 0.7) },
}));
