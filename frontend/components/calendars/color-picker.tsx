import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ColorDot } from '@/components/ui/color-dot';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { CALENDAR_COLORS } from '@/domain/calendars/colors';
import { useCardWidth } from '@/hooks/use-card-width';
import { t } from '@/locales/i18n';
import { TOUCH_TARGET } from '@/styles/tokens';

const COLOR_NAMES = Object.keys(CALENDAR_COLORS) as (keyof typeof CALENDAR_COLORS)[];

interface ColorPickerProps {
  value: string;
  onChange: (color: string) => void;
}

export function ColorPicker({ value, onChange }: ColorPickerProps): ReactNode {
  const cardWidth = useCardWidth();
  const rowCount = cardWidth >= COLOR_NAMES.length * TOUCH_TARGET ? 1 : 2;
  // Rounded down, since Yoga wraps the last item if fractional widths sum to more than the row.
  const width = Math.floor((cardWidth * rowCount) / COLOR_NAMES.length);
  return (
    <View role="radiogroup" aria-label={t('calendars.color')} style={styles.group}>
      {COLOR_NAMES.map((name) => {
        const color = CALENDAR_COLORS[name];
        return (
          <Touchable
            key={name}
            role="radio"
            aria-label={t(`calendars.colors.${name}`)}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            style={[styles.target, { width }]}
          >
            <ColorDot color={color} size={30} />
            {color === value && <Icon name="checkmark" color="onLink" style={styles.checkmark} />}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', paddingVertical: 6 },
  target: { height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  checkmark: { position: 'absolute' },
});
