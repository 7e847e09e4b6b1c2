import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CalendarSystemToggle } from '@/components/month/calendar-system-toggle';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Touchable } from '@/components/ui/touchable';
import { useAppStore } from '@/context/runtime';
import { getDateParts } from '@/domain/dates/iso-date';
import {
  createWeekPaging,
  DAY_PAGING,
  getPageRangeOfDate,
  MONTH_PAGINGS,
  type Paging,
  selectPageDate,
} from '@/domain/views/pages';
import { getDayTitle, getMonthTitle, getWeekTitle, type ViewTitle } from '@/domain/views/titles';
import { useFirstWeekday, useToday } from '@/hooks/use-device';
import { useSetting } from '@/hooks/use-setting';
import { t } from '@/locales/i18n';
import { COMPACT_FONT_SCALE, SCREEN_MARGIN, TEXT_VARIANTS } from '@/styles/tokens';

const MODE_OPTIONS = (['month', 'week', 'day'] as const).map((value) => ({
  value,
  label: t(`calendar.modes.${value}`),
}));

/** The margins, both buttons and the chevron. */
const RESERVED_WIDTH = 160;
/** The average width of a title's characters, as a fraction of its font size. */
const TITLE_CHARACTER_WIDTH = 0.56;

/** A screen reader cannot swipe the pager. */
const PAGING_ACTIONS = (['previous', 'next'] as const).map((name) => ({
  name,
  label: t(`calendar.${name}Page`),
}));

function useCurrentPage(): ViewTitle & { paging: Paging } {
  const { mode, selectedDate } = useAppStore('view', (state) => state);
  const [system] = useSetting('calendarSystem');
  const firstWeekday = useFirstWeekday();
  const today = useToday();
  if (mode === 'day') return { paging: DAY_PAGING, ...getDayTitle(selectedDate, today) };

  const paging = mode === 'week' ? createWeekPaging(firstWeekday) : MONTH_PAGINGS[system];
  const range = getPageRangeOfDate(paging, selectedDate);
  return {
    paging,
    ...(mode === 'week' ? getWeekTitle(range, today) : getMonthTitle(range, system)),
  };
}

export function ViewHeader(): ReactNode {
  const navigation = useNavigation();
  const { mode, selectedDate, setMode, goToDate } = useAppStore('view', (state) => state);
  const today = useToday();
  const { title, subtitle, paging } = useCurrentPage();
  // A long title shrinks instead of wrapping, so the header keeps its height during a swipe.
  const fittingFontSize =
    (useWindowDimensions().width - RESERVED_WIDTH) / (title.length * TITLE_CHARACTER_WIDTH);
  const fontSize = Math.min(TEXT_VARIANTS.title.fontSize, fittingFontSize);

  function goToAdjacentPage(offset: number): void {
    goToDate(selectPageDate(paging, paging.getPageIndex(selectedDate) + offset, today));
  }

  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <Touchable
          aria-label={`${title}, ${subtitle}`}
          accessibilityActions={PAGING_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            goToAdjacentPage(nativeEvent.actionName === 'next' ? 1 : -1)
          }
          accessibilityHint={t('calendar.openYear')}
          onPress={() => navigation.navigate('Year', { year: getDateParts(selectedDate).year })}
          style={styles.titleButton}
        >
          <View style={styles.title}>
            <AppText
              variant="title"
              numberOfLines={1}
              maxFontSizeMultiplier={1}
              style={{ fontSize }}
            >
              {title}
            </AppText>
            <Icon name="chevron-down" size={16} color="textSecondary" />
          </View>
          <AppText variant="secondary" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {subtitle}
          </AppText>
        </Touchable>
        <IconButton
          icon="today-outline"
          label={t('calendar.goToToday')}
          onPress={() => goToDate(today)}
        />
        <IconButton
          icon="search"
          label={t('calendar.search')}
          onPress={() => navigation.navigate('Search')}
        />
      </View>
      <View style={styles.controls}>
        <SegmentedControl
          isCompact
          label={t('calendar.modeLabel')}
          options={MODE_OPTIONS}
          value={mode}
          onChange={setMode}
        />
        {mode === 'month' && <CalendarSystemToggle />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 6 },
  titleRow: { minHeight: 68, flexDirection: 'row', alignItems: 'center', gap: 8 },
  titleButton: { flex: 1 },
  title: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 4,
  },
});
