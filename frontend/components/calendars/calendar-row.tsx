import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ColorDot } from '@/components/ui/color-dot';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Touchable } from '@/components/ui/touchable';
import { useAppStore } from '@/context/runtime';
import type { CalendarRecord } from '@/domain/calendars/calendar-record';
import { describeCalendar } from '@/domain/sharing/status-text';

import { VisibilityToggle } from './visibility-toggle';

const CHEVRON_HIT_SLOP = 12;

export function CalendarRow({ calendar }: { calendar: CalendarRecord }): ReactNode {
  const navigation = useNavigation();
  const pendingCount = useAppStore('sync', (state) => state.pendingCounts[calendar.id] ?? 0);
  const openSettings = (): void =>
    navigation.navigate('CalendarSettings', { calendarId: calendar.id });
  return (
    <ListRow
      leading={<ColorDot color={calendar.color} />}
      title={calendar.name}
      subtitle={describeCalendar(calendar, pendingCount)}
      onPress={openSettings}
      trailing={
        <View style={styles.controls}>
          <VisibilityToggle calendar={calendar} />
          {/* Repeats the row's action, so assistive technology skips it. */}
          <Touchable aria-hidden tabIndex={-1} hitSlop={CHEVRON_HIT_SLOP} onPress={openSettings}>
            <Icon name="chevron-forward" size={18} color="textSecondary" />
          </Touchable>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', gap: CHEVRON_HIT_SLOP },
});
