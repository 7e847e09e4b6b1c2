import type { ReactNode } from 'react';
import { Switch } from 'react-native';

import { usePalette } from '@/context/theme';
import { applyOpacity } from '@/styles/palettes';

interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function Toggle({ label, value, onChange, disabled }: ToggleProps): ReactNode {
  const palette = usePalette();
  const offColor = applyOpacity(palette.textSecondary, 0.35);
  const onColor =
    palette.colorScheme === 'dark' ? applyOpacity(palette.link, 0.7) : palette.primary;
  return (
    <Switch
      accessible
      accessibilityLabel={label}
      value={value}
      onValueChange={onChange}
      disabled={disabled}
      hitSlop={8}
      thumbColor={palette.onPrimary}
      trackColor={{ false: offColor, true: onColor }}
    />
  );
}
