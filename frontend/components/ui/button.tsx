import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { createStylesHook, usePalette } from '@/context/theme';
import { COMPACT_FONT_SCALE, RADII, TOUCH_TARGET } from '@/styles/tokens';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'link',
  outline: 'link',
  text: 'link',
  destructive: 'error',
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  /** The size used in headers and beside other content. */
  isCompact?: boolean;
  isBusy?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isBusy,
  disabled,
  accessibilityLabel = label,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, isCompact && styles.compact, styles[variant]]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={palette[color]} />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <AppText
        variant="label"
        color={color}
        maxFontSizeMultiplier={isCompact ? COMPACT_FONT_SCALE : undefined}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 18,
    paddingVertical: 8,
    borderRadius: RADII.button,
  },
  compact: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, borderRadius: TOUCH_TARGET / 2 },
  primary: { backgroundColor: palette.primary },
  secondary: { backgroundColor: palette.surfaceVariant },
  destructive: { backgroundColor: palette.surfaceVariant },
  outline: { backgroundColor: palette.surface, borderWidth: 1.5, borderColor: palette.link },
  text: { paddingHorizontal: 4 },
  label: { flexShrink: 1, textAlign: 'center' },
}));
