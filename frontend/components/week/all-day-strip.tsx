import type { ReactNode } from 'react';
import { ScrollView, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Touchable } from '@/components/ui/touchable';
import { createStylesHook } from '@/context/theme';
import { findPrincipalFeast, getChurchDay } from '@/domain/church/church-day';
import type { IsoDate } from '@/domain/dates/iso-date';
import type { AllDayBar } from '@/domain/events/week-layout';
import { useShowDate } from '@/hooks/use-show-date';
import { t } from '@/locales/i18n';
import { FONTS } from '@/styles/tokens';

import { EventBlock } from './event-block';
import { AXIS_WIDTH, WEEK_FONT_SCALE } from './metrics';

const LANE_HEIGHT = 24;
/** Half a lane shows that the strip scrolls. */
const MAX_VISIBLE_LANE_COUNT = 4.5;

interface AllDayStripProps {
  dates: IsoDate[];
  bars: AllDayBar[];
  laneCount: number;
}

function getBarFrame(dayIndex: number, dayCount: number, laneIndex: number): ViewStyle {
  return {
    start: `${(dayIndex / 7) * 100}%`,
    width: `${(dayCount / 7) * 100}%`,
    top: laneIndex * LANE_HEIGHT,
    height: LANE_HEIGHT,
  };
}

export function AllDayStrip({ dates, bars, laneCount }: AllDayStripProps): ReactNode {
  const styles = useStyles();
  const showDate = useShowDate();
  const feasts = dates.map((date) => findPrincipalFeast(getChurchDay(date)));
  const feastLaneCount = feasts.some(Boolean) ? 1 : 0;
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
      <View
        style={[styles.lanes, { height: Math.max(1, feastLaneCount + laneCount) * LANE_HEIGHT }]}
      >
        {feasts.map(
          (feast, dayIndex) =>
            feast && (
              <Touchable
                key={dayIndex}
                aria-label={feast.name}
                onPress={() => showDate(dates[dayIndex], 'day')}
                style={[styles.feast, getBarFrame(dayIndex, 1, 0)]}
              >
                <AppText
                  variant="caption"
                  color="feast"
                  numberOfLines={1}
                  maxFontSizeMultiplier={WEEK_FONT_SCALE}
                  style={styles.feastName}
                >
                  {feast.shortName}
                </AppText>
              </Touchable>
            ),
        )}
        {bars.map(({ occurrence, startDayIndex, dayCount, laneIndex }) => (
          <EventBlock
            key={occurrence.event.id + occurrence.occurrenceDate}
            occurrence={occurrence}
            date={dates[startDayIndex]}
            lineCount={1}
            frame={getBarFrame(startDayIndex, dayCount, feastLaneCount + laneIndex)}
          />
        ))}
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
  label: { width: AXIS_WIDTH, paddingTop: 5, textAlign: 'center' },
  lanes: { flex: 1 },
  feast: {
    position: 'absolute',
    justifyContent: 'center',
    borderRadius: 6,
    borderWidth: 1,
    borderColor: palette.surface,
    backgroundColor: palette.feastBackground,
  },
  feastName: { fontFamily: FONTS.semibold, letterSpacing: -0.4, textAlign: 'center' },
}));
