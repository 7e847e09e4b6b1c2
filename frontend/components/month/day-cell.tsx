import { memo, type ReactNode } from 'react';
import { Pressable, Text } from 'react-native';

import { FAST_ICONS } from '@/components/church/fast-icons';
import { getIconGlyph, Icon, ICON_FONT } from '@/components/ui/icon';
import { createStylesHook } from '@/context/theme';
import type { IsoDate } from '@/domain/dates/iso-date';
import { memoize } from '@/domain/memoize';
import { buildMonthCell } from '@/domain/views/month-cells';
import type { CalendarSystem } from '@/domain/views/pages';
import type { TapHandlers } from '@/hooks/use-double-tap';
import { t } from '@/locales/i18n';
import { COMPACT_FONT_SCALE, FONTS } from '@/styles/tokens';

export const MAX_DOT_COUNT = 3;
const NUMBER_FONT_SCALE = 1.5;
/** Event dots are text, so that they add no native views to a page. */
const DOT_GLYPH = getIconGlyph('ellipse');

/** Screen readers use the double tap themselves, so a day offers this action instead. */
export const ADD_EVENT_ACTIONS = [{ name: 'addEvent', label: t('app.addEvent') }];

const describeEventCount = memoize((count: number) => t('calendar.eventCount', { count }));

/** Every prop is a primitive or stable, so a cell renders again only when its own day changes. */
interface DayCellProps {
  date: IsoDate;
  width: number;
  system: CalendarSystem;
  isToday: boolean;
  showsMonthName: boolean;
  eventCount: number;
  /** The colours of the first events, separated by spaces. */
  dotColors: string;
  tapHandlers: TapHandlers;
  onAddEvent: (date: IsoDate) => void;
}

export const DayCell = memo(function DayCell({
  date,
  width,
  system,
  isToday,
  showsMonthName,
  eventCount,
  dotColors,
  tapHandlers,
  onAddEvent,
}: DayCellProps): ReactNode {
  const styles = useStyles();
  const cell = buildMonthCell(date, system);
  const fastIcon = FAST_ICONS[cell.fast];
  const monthSuffix = showsMonthName ? `\u00A0${cell.otherMonthName}` : '';
  const phrases = [
    isToday && t('common.today'),
    cell.description,
    eventCount > 0 && describeEventCount(eventCount),
  ];
  return (
    <Pressable
      role="button"
      aria-label={phrases.filter(Boolean).join(', ')}
      accessibilityActions={ADD_EVENT_ACTIONS}
      onAccessibilityAction={() => onAddEvent(date)}
      onPressIn={tapHandlers.startTap}
      onPress={(event) => tapHandlers.endTap(date, event)}
      style={({ pressed }) => [
        styles.cell,
        { width },
        fastIcon && styles.fastCell,
        cell.hasFeast && styles.feastCell,
        pressed && styles.pressedCell,
      ]}
    >
      <Text
        maxFontSizeMultiplier={NUMBER_FONT_SCALE}
        style={[styles.number, cell.hasFeast && styles.feastText, isToday && styles.todayNumber]}
      >
        {cell.dayNumber}
      </Text>
      <Text
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={[styles.otherDate, cell.hasFeast && styles.feastText]}
      >
        {`${cell.otherDayNumber}${monthSuffix}\n`}
        {eventCount > 0 &&
          dotColors.split(' ').map((color, index) => (
            <Text key={index} style={[styles.dot, { color }]}>
              {DOT_GLYPH}
            </Text>
          ))}
        {eventCount > MAX_DOT_COUNT && '+'}
      </Text>
      {fastIcon && <Icon name={fastIcon} size={10} color="fast" style={styles.fastMarker} />}
      {cell.hasFeast && (
        <Icon name="coptic-cross" size={10} color="feast" style={styles.feastMarker} />
      )}
    </Pressable>
  );
});

const useStyles = createStylesHook((palette) => ({
  cell: { alignItems: 'center', paddingTop: 7 },
  fastCell: { backgroundColor: palette.fastBackground },
  feastCell: { backgroundColor: palette.feastBackground },
  pressedCell: { backgroundColor: palette.border },
  number: {
    minWidth: 28,
    paddingHorizontal: 3,
    paddingVertical: 4,
    fontFamily: FONTS.semibold,
    fontSize: 16,
    lineHeight: 20,
    textAlign: 'center',
    color: palette.text,
  },
  todayNumber: {
    overflow: 'hidden',
    borderRadius: 14,
    color: palette.onLink,
    backgroundColor: palette.link,
  },
  otherDate: {
    fontFamily: FONTS.medium,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: -0.3,
    textAlign: 'center',
    color: palette.textSecondary,
  },
  feastText: { color: palette.feast },
  dot: { fontFamily: ICON_FONT, fontSize: 7.5, letterSpacing: 1 },
  fastMarker: { position: 'absolute', top: 1.5, start: 1.5 },
  feastMarker: { position: 'absolute', top: 1.5, end: 1.5 },
}));
