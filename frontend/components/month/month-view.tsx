import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { RestoreOffer } from '@/components/transfer/restore-offer';
import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { DatePager } from '@/components/ui/date-pager';
import { useAppStore } from '@/context/runtime';
import { createStylesHook } from '@/context/theme';
import { formatWeekday } from '@/domain/dates/format';
import { listWeekdays } from '@/domain/dates/iso-date';
import { buildMonthRows } from '@/domain/views/month-cells';
import { getPageRangeOfDate, MONTH_PAGINGS, type Paging } from '@/domain/views/pages';
import { useCardWidth } from '@/hooks/use-card-width';
import { useFirstWeekday } from '@/hooks/use-device';
import { useSetting } from '@/hooks/use-setting';
import { t } from '@/locales/i18n';
import { COMPACT_FONT_SCALE, SCREEN_MARGIN } from '@/styles/tokens';

import { FirstLaunchHint } from './first-launch-hint';
import { MonthPage } from './month-page';
import { TodayCard } from './today-card';

/** At font scale 1. The view scrolls rather than shrink a row further. */
const MIN_ROW_HEIGHT = 65;
/** A shorter month keeps this many rows of height, which `LittleMonthNote` needs. */
const MIN_ROW_COUNT = 5;

function useMinGridHeight(paging: Paging): number {
  const firstWeekday = useFirstWeekday();
  const fontScale = useAppStore('device', (state) => state.fontScale);
  const rowCount = useAppStore(
    'view',
    (state) => buildMonthRows(getPageRangeOfDate(paging, state.selectedDate), firstWeekday).length,
  );
  const rowHeight = MIN_ROW_HEIGHT * Math.min(Math.max(fontScale, 1), COMPACT_FONT_SCALE);
  return Math.max(rowCount, MIN_ROW_COUNT) * rowHeight;
}

export function MonthView(): ReactNode {
  const styles = useStyles();
  const width = useCardWidth();
  const weekdays = listWeekdays(useFirstWeekday());
  const [system] = useSetting('calendarSystem');
  const hasUnreadableData = useAppStore('database', (state) => state.unreadableValueCount > 0);
  const paging = MONTH_PAGINGS[system];
  const minHeight = useMinGridHeight(paging);
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      {hasUnreadableData && (
        <Banner
          tone="error"
          title={t('app.unreadableData.title')}
          message={t('app.unreadableData.message')}
        />
      )}
      <RestoreOffer />
      <FirstLaunchHint />
      <Card style={styles.grow}>
        <View style={styles.grow}>
          <View aria-hidden style={styles.weekdays}>
            {weekdays.map((weekday) => (
              <AppText
                key={weekday}
                variant="section"
                color="onPrimary"
                maxFontSizeMultiplier={1.1}
                style={styles.weekday}
              >
                {formatWeekday(weekday, 'shortWeekday')}
              </AppText>
            ))}
          </View>
          <View style={[styles.grow, { minHeight }]}>
            <DatePager paging={paging} width={width} Page={MonthPage} />
          </View>
        </View>
      </Card>
      <TodayCard />
    </ScrollView>
  );
}

const useStyles = createStylesHook((palette) => ({
  content: { flexGrow: 1, gap: 10, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 },
  grow: { flexGrow: 1 },
  weekdays: { flexDirection: 'row', paddingVertical: 7, backgroundColor: palette.primary },
  weekday: { flex: 1, fontSize: 11, textAlign: 'center' },
}));
