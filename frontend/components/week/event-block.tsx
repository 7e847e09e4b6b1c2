import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { Touchable } from '@/components/ui/touchable';
import { usePalette } from '@/context/theme';
import { formatDate } from '@/domain/dates/format';
import type { IsoDate } from '@/domain/dates/iso-date';
import type { Occurrence } from '@/domain/events/occurrences';
import { describeOccurrenceTime } from '@/domain/views/occurrence-text';
import { useCalendarColor } from '@/hooks/use-calendar';
import { useIs24HourClock } from '@/hooks/use-device';
import { useOpenEvent } from '@/hooks/use-open-event';
import { applyOpacity } from '@/styles/palettes';

import { ColumnLabel } from './column-label';
import { WEEK_FONT_SCALE } from './metrics';

interface EventBlockProps {
  occurrence: Occurrence;
  date: IsoDate;
  /** 0 for a block that is too narrow for its title. */
  lineCount: number;
  frame: ViewStyle;
}

export function EventBlock({ occurrence, date, lineCount, frame }: EventBlockProps): ReactNode {
  const { event, occurrenceDate } = occurrence;
  const { surface } = usePalette();
  const color = useCalendarColor(event.calendarId);
  const openEvent = useOpenEvent();
  const time = describeOccurrenceTime(occurrence, date, useIs24HourClock());
  return (
    <Touchable
      aria-label={`${event.title}, ${formatDate(date, 'long')}, ${time}`}
      onPress={() => openEvent(event, occurrenceDate)}
      style={[styles.frame, frame]}
    >
      <View style={[styles.block, { backgroundColor: surface }]}>
        <View
          style={[styles.tint, { borderColor: color, backgroundColor: applyOpacity(color, 0.17) }]}
        >
          {lineCount > 0 && (
            <ColumnLabel
              text={event.title}
              maxLineCount={lineCount}
              maxFontSizeMultiplier={WEEK_FONT_SCALE}
            />
          )}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', paddingHorizontal: 0.5, paddingVertical: 1 },
  block: { flex: 1, overflow: 'hidden', borderRadius: 5 },
  tint: { flex: 1, paddingStart: 2, paddingTop: 3, borderStartWidth: 3 },
});
