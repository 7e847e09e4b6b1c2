import type { ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { createStylesHook } from '@/context/theme';
import { formatDate } from '@/domain/dates/format';
import type { HitGroup } from '@/domain/views/search-groups';
import { getMatchedField, getSearchExcerpt, type SearchHit } from '@/domain/events/search-events';
import { describeOccurrenceTime } from '@/domain/views/occurrence-text';
import { useCalendar, useCalendarColor } from '@/hooks/use-calendar';
import { useHasLargeText, useIs24HourClock } from '@/hooks/use-device';
import { useOpenEvent } from '@/hooks/use-open-event';
import { t } from '@/locales/i18n';
import { CARD_ROW, RADII } from '@/styles/tokens';

import { HighlightedText } from './highlighted-text';

interface SearchHitRowProps extends HitGroup {
  hit: SearchHit;
  query: string;
}

/** One row of the card that the hits of a date form. */
export function SearchHitRow({ hit, query, date, isFirst, isLast }: SearchHitRowProps): ReactNode {
  const { event, occurrenceDate } = hit.occurrence;
  const styles = useStyles();
  const openEvent = useOpenEvent();
  const calendar = useCalendar(event.calendarId);
  const backgroundColor = useCalendarColor(event.calendarId);
  const time = describeOccurrenceTime(hit.occurrence, date, useIs24HourClock());
  const excerpt = getSearchExcerpt(hit, query) ?? event.location;
  const prefix = getMatchedField(hit, query) === 'notes' ? `${t('search.notesLabel')} ` : '';
  const detail = excerpt ? prefix + excerpt : calendar?.name;
  const maxDetailLineCount = useHasLargeText() ? 6 : 3;

  return (
    <View style={[styles.card, isFirst && styles.first, isLast && styles.last]}>
      <Touchable
        aria-label={[event.title, formatDate(date, 'full'), time, detail]
          .filter(Boolean)
          .join(', ')}
        onPress={() => {
          Keyboard.dismiss();
          openEvent(event, occurrenceDate);
        }}
        style={styles.row}
      >
        <View style={[styles.colorBar, { backgroundColor }]} />
        <View style={styles.text}>
          <AppText variant="label">
            <HighlightedText text={event.title} query={query} />
          </AppText>
          <AppText variant="secondary" numberOfLines={maxDetailLineCount}>
            {detail ? `${time} · ${prefix}` : time}
            {excerpt ? <HighlightedText text={excerpt} query={query} /> : detail}
          </AppText>
        </View>
        {event.rrule !== null && <Icon name="repeat" size={17} color="textSecondary" />}
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </Touchable>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  card: {
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  first: { borderTopWidth: 1, borderTopStartRadius: RADII.card, borderTopEndRadius: RADII.card },
  last: { borderBottomStartRadius: RADII.card, borderBottomEndRadius: RADII.card },
  row: { ...CARD_ROW, gap: 10 },
  colorBar: { width: 4, alignSelf: 'stretch', borderRadius: 2 },
  text: { flex: 1 },
}));
