import { memo, type ReactNode, useRef } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { DatePager } from '@/components/ui/date-pager';
import { useStores } from '@/context/runtime';
import { createStylesHook } from '@/context/theme';
import { formatTime } from '@/domain/dates/format';
import type { DateRange } from '@/domain/dates/iso-date';
import { buildWeekLayout } from '@/domain/events/week-layout';
import { createWeekPaging } from '@/domain/views/pages';
import { getInitialHour, HOURS } from '@/domain/views/week-axis';
import { useCardWidth } from '@/hooks/use-card-width';
import { useFirstWeekday, useIs24HourClock } from '@/hooks/use-device';
import { useOccurrences } from '@/hooks/use-occurrences';
import { SCREEN_MARGIN } from '@/styles/tokens';

import { AllDayStrip } from './all-day-strip';
import { DayColumn } from './day-column';
import { AXIS_WIDTH, HOUR_HEIGHT, WEEK_FONT_SCALE } from './metrics';
import { WeekHeader } from './week-header';

/** An hour's label is centred on its line. */
const HOUR_LABEL_OFFSET = 8;

function TimeAxis(): ReactNode {
  const styles = useStyles();
  const is24HourClock = useIs24HourClock();
  return HOURS.slice(1).map((time, index) => (
    <View
      key={time}
      aria-hidden
      style={[styles.hour, { top: (index + 1) * HOUR_HEIGHT - HOUR_LABEL_OFFSET }]}
    >
      <AppText
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={WEEK_FONT_SCALE}
        style={styles.hourLabel}
      >
        {is24HourClock ? time : formatTime(time, false).replace(':00 ', '')}
      </AppText>
      <View style={styles.hourLine} />
    </View>
  ));
}

const WeekPage = memo(function WeekPage(week: DateRange): ReactNode {
  const styles = useStyles();
  const { device } = useStores();
  const scrollView = useRef<ScrollView>(null);
  const hasScrolled = useRef(false);
  const { days, bars, laneCount } = buildWeekLayout(
    useOccurrences(week.startDate, week.endDate),
    week,
  );
  const dates = days.map(({ date }) => date);

  function scrollToInitialHour(): void {
    if (hasScrolled.current) return;
    hasScrolled.current = true;
    const y = getInitialHour(days, device.getState().now) * HOUR_HEIGHT - 1.5 * HOUR_LABEL_OFFSET;
    scrollView.current?.scrollTo({ y, animated: false });
  }

  return (
    <View style={styles.fill}>
      <WeekHeader dates={dates} />
      <AllDayStrip dates={dates} bars={bars} laneCount={laneCount} />
      <ScrollView
        ref={scrollView}
        tabIndex={0}
        onLayout={scrollToInitialHour}
        contentContainerStyle={styles.grid}
      >
        <TimeAxis />
        {days.map(({ date, blocks }) => (
          <DayColumn key={date} date={date} blocks={blocks} />
        ))}
      </ScrollView>
    </View>
  );
});

export function WeekView(): ReactNode {
  const styles = useStyles();
  const paging = createWeekPaging(useFirstWeekday());
  const width = useCardWidth();
  return (
    <Card style={styles.card}>
      <DatePager paging={paging} width={width} Page={WeekPage} />
    </Card>
  );
}

const useStyles = createStylesHook((palette) => ({
  card: { flex: 1, marginHorizontal: SCREEN_MARGIN, marginBottom: 8 },
  fill: { flex: 1 },
  grid: { height: HOURS.length * HOUR_HEIGHT, flexDirection: 'row', paddingStart: AXIS_WIDTH },
  hour: {
    position: 'absolute',
    start: 0,
    end: 0,
    height: 2 * HOUR_LABEL_OFFSET,
    flexDirection: 'row',
    alignItems: 'center',
  },
  hourLabel: { width: AXIS_WIDTH, paddingEnd: 4, textAlign: 'right' },
  hourLine: { flex: 1, height: 1, backgroundColor: palette.border },
}));
