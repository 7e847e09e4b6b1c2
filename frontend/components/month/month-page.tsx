import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode, useCallback } from 'react';
import { View } from 'react-native';

import { useAppStore } from '@/context/runtime';
import { createStylesHook, usePalette } from '@/context/theme';
import { getCalendarColor } from '@/domain/calendars/visible-events';
import { toCopticDate } from '@/domain/church/coptic-date';
import type { DateRange, IsoDate } from '@/domain/dates/iso-date';
import { groupOccurrencesByDate } from '@/domain/events/occurrences';
import { buildMonthRows } from '@/domain/views/month-cells';
import { useCardWidth } from '@/hooks/use-card-width';
import { useFirstWeekday, useTextRelativeWidth, useToday } from '@/hooks/use-device';
import { useDoubleTap } from '@/hooks/use-double-tap';
import { useOccurrences } from '@/hooks/use-occurrences';
import { useSetting } from '@/hooks/use-setting';
import { adaptCalendarColor } from '@/styles/palettes';

import { DayCell, MAX_DOT_COUNT } from './day-cell';
import { LittleMonthNote } from './little-month-note';

/** The narrowest window, at font scale 1, whose cells fit a date such as "28 Paone". */
const MONTH_NAME_MIN_WIDTH = 356;

export const MonthPage = memo(function MonthPage(month: DateRange): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const navigation = useNavigation();
  const today = useToday();
  const [system] = useSetting('calendarSystem');
  const calendars = useAppStore('calendars', (state) => state.calendars);
  const goToDate = useAppStore('view', (state) => state.goToDate);
  const showsMonthName = useTextRelativeWidth() >= MONTH_NAME_MIN_WIDTH;
  const isLittleMonth = system === 'coptic' && toCopticDate(month.startDate).month === 13;
  const cellWidth = useCardWidth() / 7;
  const rows = buildMonthRows(month, useFirstWeekday());
  const occurrencesByDate = groupOccurrencesByDate(
    useOccurrences(month.startDate, month.endDate),
    month,
  );

  const firstRowIndent = { paddingStart: rows[0].findIndex(Boolean) * cellWidth };

  const addEvent = useCallback(
    (date: IsoDate) => navigation.navigate('EventEditor', { date }),
    [navigation],
  );
  const openDay = useCallback((date: IsoDate) => goToDate(date, 'day'), [goToDate]);
  const tapHandlers = useDoubleTap(addEvent, openDay);

  function renderCell(date: IsoDate | null): ReactNode {
    if (!date) return null;
    const occurrences = occurrencesByDate.get(date) ?? [];
    const dotColors = occurrences
      .slice(0, MAX_DOT_COUNT)
      .map(({ event }) =>
        adaptCalendarColor(getCalendarColor(calendars, event.calendarId), palette),
      );
    return (
      <DayCell
        key={date}
        date={date}
        width={cellWidth}
        system={system}
        isToday={date === today}
        showsMonthName={showsMonthName}
        eventCount={occurrences.length}
        dotColors={dotColors.join(' ')}
        tapHandlers={tapHandlers}
        onAddEvent={addEvent}
      />
    );
  }

  return (
    <View style={styles.fill}>
      {rows.map((row, rowIndex) => (
        <View key={rowIndex} style={[styles.row, rowIndex > 0 ? styles.divider : firstRowIndent]}>
          {row.map(renderCell)}
        </View>
      ))}
      {isLittleMonth && <LittleMonthNote />}
    </View>
  );
});

const useStyles = createStylesHook((palette) => ({
  fill: { flex: 1 },
  row: { flex: 1, flexDirection: 'row' },
  divider: { borderTopWidth: 1, borderColor: palette.border },
}));
