import type { ReactNode } from 'react';
import { ScrollView, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Touchable } from '@/components/ui/touchable';
import { createStylesHook } from '@/context/theme';
import { findPrincipalFeast, getChurchDay } from '@/domain/church/church-day';
import { type IsoDate, isSupportedDate } from '@/domain/dates/iso-date';
import type { AllDayBar } from '@/domain/events/week-layout';
import { useShowDate } from '@/hooks/use-show-date';
import { t } from '@/locales/i18n';

import { ColumnLabel } from './column-label';
import { EventBlock } from './event-block';
import { AXIS_WIDTH } from './metrics';

const LANE_HEIGHT = 24;
/** Half a lane shows that the strip scrolls. */
const MAX_VISIBLE_LANE_COUNT = 4.5;

interface AllDayStripProps {
  dates: IsoDate[];
  bars: AllDayBar[];
  laneCount: number;
}

function getBarFrame({ startDayIndex, dayCount, laneIndex }: AllDayBar): ViewStyle {
  return {
    start: `${(startDayIndex / 7) * 100}%`,
    width: `${(dayCount / 7) * 100}%`,
    top: laneIndex * LANE_HEIGHT,
    height: LANE_HEIGHT,
  };
}

function FeastCell({ date }: { date: IsoDate }): ReactNode {
  const styles = useStyles();
  const showDate = useShowDate();
  const feast = isSupportedDate(date) && findPrincipalFeast(getChurchDay(date));
  return (
    <View style={styles.fill}>
      {feast && (
        <Touchable
          aria-label={feast.name}
          onPress={() => showDate(date, 'day')}
          style={styles.feast}
        >
          <ColumnLabel
            isCentered
            text={feast.shortName}
            color="feast"
            maxLineCount={2}
            maxFontSizeMultiplier={1}
          />
        </Touchable>
      )}
    </View>
  );
}

export function AllDayStrip({ dates, bars, laneCount }: AllDayStripProps): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView bounces={false} style={styles.strip} contentContainerStyle={styles.content}>
      <AppText
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={1}
        style={styles.label}
      >
        {t('calendar.week.allDay')}
      </AppText>
      <View style={styles.fill}>
        <View style={styles.feasts}>
          {dates.map((date) => (
            <FeastCell key={date} date={date} />
          ))}
        </View>
        <View style={{ height: laneCount * LANE_HEIGHT }}>
          {bars.map((bar) => (
            <EventBlock
              key={bar.occurrence.event.id + bar.occurrence.occurrenceDate}
              occurrence={bar.occurrence}
              date={dates[bar.startDayIndex]}
              lineCount={1}
              frame={getBarFrame(bar)}
            />
          ))}
        </View>
      </View>
    </ScrollView>
  );
}

const useStyles = createStylesHook((palette) => ({
  strip: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: MAX_VISIBLE_LANE_COUNT * LANE_HEIGHT,
    borderBottomWidth: 1,
    borderColor: palette.border,
  },
  content: { flexDirection: 'row', paddingVertical: 3 },
  label: { width: AXIS_WIDTH, paddingVertical: 5, textAlign: 'center' },
  fill: { flex: 1 },
  feasts: { flexDirection: 'row' },
  feast: {
    flexGrow: 1,
    paddingVertical: 4,
    justifyContent: 'center',
    borderRadius: 6,
    borderWidth: 1,
    borderColor: palette.surface,
    backgroundColor: palette.feastBackground,
  },
}));
