import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { useAppStore } from '@/context/runtime';
import { createStylesHook } from '@/context/theme';
import { formatTime } from '@/domain/dates/format';
import { getTimePart } from '@/domain/dates/wall-time';
import type { WidgetEntry } from '@/domain/widgets/widget-entry';
import { useIs24HourClock } from '@/hooks/use-device';
import { t } from '@/locales/i18n';
import { applyOpacity } from '@/styles/palettes';
import { RADII } from '@/styles/tokens';

const ACCESSORY_HEIGHT = 72;
const TEXT_PROPS = { color: 'onPrimary', numberOfLines: 1, maxFontSizeMultiplier: 1 } as const;

/** The Coptic day widget in its inline, circular and rectangular iOS sizes. */
export function LockScreenPreview({ entry: { day, events } }: { entry: WidgetEntry }): ReactNode {
  const styles = useStyles();
  const now = useAppStore('device', (state) => state.now);
  const [clockDigits] = formatTime(getTimePart(now), useIs24HourClock()).split(' ');
  const copticDate = `${day.copticDay} ${day.copticMonth}`;
  const eventLines = (events ?? []).slice(0, 1).map(({ time, title }) => `${time} ${title}`);
  const lines = [day.feast ?? day.saint, day.fast, ...eventLines];
  return (
    <View
      accessible
      role="img"
      aria-label={t('widgets.help.preview', {
        name: t('widgets.help.lockScreenName'),
        content: [copticDate, ...lines].join(', '),
      })}
      style={styles.screen}
    >
      <View style={styles.row}>
        <Icon name="coptic-cross" size={14} color="onPrimary" />
        <AppText variant="label" {...TEXT_PROPS}>
          {copticDate}
        </AppText>
      </View>
      <AppText variant="label" style={styles.clock} {...TEXT_PROPS}>
        {clockDigits}
      </AppText>
      <View style={styles.row}>
        <View style={[styles.accessory, styles.circular]}>
          <AppText variant="heading" {...TEXT_PROPS}>
            {day.copticDay}
          </AppText>
          <AppText variant="caption" style={styles.month} {...TEXT_PROPS}>
            {day.copticMonth}
          </AppText>
        </View>
        <View style={[styles.accessory, styles.rectangular]}>
          {lines.map((line, index) => (
            <AppText key={index} variant={index === 0 ? 'smallLabel' : 'secondary'} {...TEXT_PROPS}>
              {line}
            </AppText>
          ))}
        </View>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  screen: { alignItems: 'center', padding: 16, backgroundColor: palette.primary },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  clock: { fontSize: 60, lineHeight: 72 },
  month: { fontSize: 10 },
  accessory: {
    height: ACCESSORY_HEIGHT,
    justifyContent: 'center',
    backgroundColor: applyOpacity(palette.onPrimary, 0.14),
  },
  circular: { width: ACCESSORY_HEIGHT, alignItems: 'center', borderRadius: ACCESSORY_HEIGHT / 2 },
  rectangular: { width: 164, paddingHorizontal: 10, borderRadius: RADII.button },
}));
