import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook, usePalette } from '@/context/theme';
import { applyOpacity } from '@/styles/palettes';
import { COMPACT_FONT_SCALE, TOUCH_TARGET } from '@/styles/tokens';

import { AppText } from './app-text';
import { Touchable } from './touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** As wide as its labels. Yoga measures a row of growing segments at the full available width. */
  isCompact?: boolean;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  isCompact,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const selectedColor = usePalette().colorScheme === 'dark' ? 'onPrimary' : 'link';
  return (
    <View role="radiogroup" aria-label={label} style={styles.control}>
      <View style={styles.track} />
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.target, !isCompact && styles.grow]}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant="smallLabel"
                color={isSelected ? selectedColor : 'textSecondary'}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  control: { flexDirection: 'row', paddingHorizontal: 3 },
  track: {
    position: 'absolute',
    top: 3,
    bottom: 3,
    start: 0,
    end: 0,
    borderRadius: 12,
    backgroundColor: palette.surfaceVariant,
  },
  grow: { flexGrow: 1 },
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, paddingVertical: 6 },
  segment: {
    minHeight: 32,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 11,
    borderRadius: 9,
  },
  selected: {
    backgroundColor: palette.colorScheme === 'dark' ? palette.primary : palette.surface,
    boxShadow: `0 1px 3px ${applyOpacity(palette.shadow, 0.14)}`,
  },
}));
