import type { ReactNode } from 'react';
import { Text, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Touchable } from '@/components/ui/touchable';
import { createStylesHook } from '@/context/theme';
import { findPrincipalFeast, getChurchDay } from '@/domain/church/church-day';
import { formatDate } from '@/domain/dates/format';
import { getDateParts, type IsoDate } from '@/domain/dates/iso-date';
import { buildMonthRows } from '@/domain/views/month-cells';
import { getPageRangeOfDate, MONTH_PAGINGS } from '@/domain/views/pages';
import { useFirstWeekday, useToday } from '@/hooks/use-device';
import { useShowDate } from '@/hooks/use-show-date';
import { COMPACT_FONT_SCALE, FONTS } from '@/styles/tokens';

export function SmallMonth({ startDate }: { startDate: IsoDate }): ReactNode {
  const styles = useStyles();
  const today = useToday();
  const showDate = useShowDate();
  const rows = buildMonthRows(
    getPageRangeOfDate(MONTH_PAGINGS.gregorian, startDate),
    useFirstWeekday(),
  );

  function renderDay(date: IsoDate | null, columnIndex: number): ReactNode {
    if (!date) return <View key={columnIndex} style={styles.blank} />;
    const churchDay = getChurchDay(date);
    return (
      <Text
        key={columnIndex}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={[
          styles.day,
          churchDay.fast !== 'none' && styles.fast,
          findPrincipalFeast(churchDay) && styles.feast,
          date === today && styles.today,
        ]}
      >
        {getDateParts(date).day}
      </Text>
    );
  }

  return (
    <Touchable
      aria-label={formatDate(startDate, 'monthYear')}
      onPress={() => showDate(startDate, 'month')}
      style={styles.month}
    >
      <AppText
        variant="serifLabel"
        color="link"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.name}
      >
        {formatDate(startDate, 'month')}
      </AppText>
      {rows.map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {row.map(renderDay)}
        </View>
      ))}
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  month: { flexGrow: 1, padding: 6 },
  name: { paddingStart: 2, paddingBottom: 2, fontSize: 15 },
  row: { flexDirection: 'row' },
  blank: { flex: 1 },
  day: {
    flex: 1,
    fontFamily: FONTS.regular,
    fontSize: 11,
    lineHeight: 19,
    letterSpacing: -0.7,
    textAlign: 'center',
    color: palette.textSecondary,
  },
  fast: { color: palette.fast, backgroundColor: palette.fastBackground },
  feast: { fontFamily: FONTS.bold, color: palette.feast, backgroundColor: palette.feastBackground },
  today: {
    overflow: 'hidden',
    borderRadius: 5,
    color: palette.onLink,
    backgroundColor: palette.link,
  },
}));
