import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { usePalette } from '@/context/theme';
import type { ColorName } from '@/styles/palettes';
import { TEXT_VARIANTS, type TextVariant } from '@/styles/tokens';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function AppText({ variant = 'body', color, style, ...textProps }: AppTextProps): ReactNode {
  const palette = usePalette();
  const defaultColor = variant === 'secondary' || variant === 'section' ? 'textSecondary' : 'text';
  return (
    <Text
      style={[TEXT_VARIANTS[variant], { color: palette[color ?? defaultColor] }, style]}
      {...textProps}
    />
  );
}
