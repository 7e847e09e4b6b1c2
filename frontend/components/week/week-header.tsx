import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FAST_ICONS } from '@/components/church/fast-icons';
import { ADD_EVENT_ACTIONS } from '@/components/month/day-cell';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { createStylesHook } from '@/context/theme';
import { formatDate } from '@/domain/dates/format';
import { type IsoDate, isSupportedDate } from '@/domain/dates/iso-date';
import { buildMonthCell } from '@/domain/views/month-cells';
import { useToday } from '@/hooks/use-device';
import { useShowDate } from '@/hooks/use-show-date';

import { AXIS_WIDTH, WEEK_FONT_SCALE } from './metrics';

function DayHeading({ date }: { date: IsoDate }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const showDate = useShowDate();
  const isToday = date === useToday();
  const { dayNumber, otherDayNumber, fast, description } = buildMonthCell(date, 'gregorian');
  const fastIcon = FAST_ICONS[fast];
  return (
    <Touchable
      aria-label={description}
      accessibilityActions={ADD_EVENT_ACTIONS}
      onAccessibilityAction={() => navigation.navigate('EventEditor', { date })}
      onPress={() => showDate(date, 'day')}
      style={styles.day}
    >
      <AppText variant="caption" color="onPrimary" maxFontSizeMultiplier={WEEK_FONT_SCALE}>
        {formatDate(date, 'narrowWeekday')}
      </AppText>
      <View style={[styles.disc, isToday && styles.todayDisc]}>
        <AppText
          variant="label"
          color={isToday ? 'primary' : 'onPrimary'}
          maxFontSizeMultiplier={WEEK_FONT_SCALE}
        >
          {dayNumber}
        </AppText>
      </View>
      <View style={styles.copticDay}>
        {fastIcon && <Icon name={fastIcon} size={10} color="onPrimary" />}
        <AppText variant="caption" color="goldOnPrimary" maxFontSizeMultiplier={WEEK_FONT_SCALE}>
          {otherDayNumber}
        </AppText>
      </View>
    </Touchable>
  );
}

export function WeekHeader({ dates }: { dates: IsoDate[] }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      {dates.map((date) =>
        isSupportedDate(date) ? (
          <DayHeading key={date} date={date} />
        ) : (
          <View key={date} style={styles.day} />
        ),
      )}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  header: { flexDirection: 'row', paddingStart: AXIS_WIDTH, backgroundColor: palette.primary },
  day: { flex: 1, alignItems: 'center', paddingVertical: 7 },
  disc: { width: 28, height: 28, borderRadius: 14, alignItems: 'center', justifyContent: 'center' },
  todayDisc: { backgroundColor: palette.onPrimary },
  copticDay: { flexDirection: 'row', alignItems: 'center', gap: 3 },
}));
