import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useRef } from 'react';
import { type GestureResponderEvent, Pressable, StyleSheet, View } from 'react-native';

import { useAppStore } from '@/context/runtime';
import { createStylesHook } from '@/context/theme';
import { getChurchDay } from '@/domain/church/church-day';
import { type IsoDate, isSupportedDate } from '@/domain/dates/iso-date';
import type { TimedBlock } from '@/domain/events/week-layout';
import { getMinuteOfDay, HOURS } from '@/domain/views/week-axis';
import { useToday } from '@/hooks/use-device';
import { useDoubleTap } from '@/hooks/use-double-tap';
import { applyOpacity } from '@/styles/palettes';

import { EventBlock } from './event-block';
import { HOUR_HEIGHT, toAxisOffset } from './metrics';

const TITLE_LINE_HEIGHT = 18;

function CurrentTimeLine(): ReactNode {
  const styles = useStyles();
  const now = useAppStore('device', (state) => state.now);
  return (
    <View
      testID="current-time-line"
      style={[styles.currentTime, { top: toAxisOffset(getMinuteOfDay(now)) }]}
    />
  );
}

/** Side by side, titles have room for a few letters on one line; from three across, for none. */
function countTitleLines(height: number, columnCount: number): number {
  if (columnCount > 2) return 0;
  return columnCount === 2 ? 1 : Math.floor(height / TITLE_LINE_HEIGHT);
}

export function DayColumn({ date, blocks }: { date: IsoDate; blocks: TimedBlock[] }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const isToday = date === useToday();
  const pressedHour = useRef(HOURS[0]);
  const { startTap, endTap } = useDoubleTap((time) =>
    navigation.navigate('EventEditor', { date, time }),
  );

  function handlePressIn(event: GestureResponderEvent): void {
    pressedHour.current = HOURS[Math.floor(event.nativeEvent.locationY / HOUR_HEIGHT)];
    startTap(event);
  }

  if (!isSupportedDate(date)) return <View style={styles.column} />;
  return (
    <View style={[styles.column, getChurchDay(date).fast !== 'none' && styles.fastColumn]}>
      <Pressable
        testID={`time-slots-${date}`}
        accessible={false}
        tabIndex={-1}
        onPressIn={handlePressIn}
        onPress={(event) => endTap(pressedHour.current, event)}
        style={StyleSheet.absoluteFill}
      />
      {blocks.map(({ occurrence, startMinute, endMinute, columnIndex, columnCount }) => {
        const height = toAxisOffset(endMinute - startMinute);
        return (
          <EventBlock
            key={occurrence.event.id + occurrence.occurrenceDate}
            occurrence={occurrence}
            date={date}
            lineCount={countTitleLines(height, columnCount)}
            frame={{
              top: toAxisOffset(startMinute),
              height,
              start: `${(columnIndex / columnCount) * 100}%`,
              width: `${100 / columnCount}%`,
            }}
          />
        );
      })}
      {isToday && <CurrentTimeLine />}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  column: { flex: 1, borderStartWidth: 1, borderColor: palette.border },
  fastColumn: { backgroundColor: applyOpacity(palette.fast, 0.07) },
  currentTime: {
    position: 'absolute',
    start: -1,
    end: 0,
    height: 2,
    backgroundColor: palette.error,
    pointerEvents: 'none',
  },
}));
