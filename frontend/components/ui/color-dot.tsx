import type { ReactNode } from 'react';
import { View } from 'react-native';

import { usePalette } from '@/context/theme';
import { adaptCalendarColor } from '@/styles/palettes';

/** `color` is a calendar's stored colour. */
export function ColorDot({ color, size = 14 }: { color: string; size?: number }): ReactNode {
  const backgroundColor = adaptCalendarColor(color, usePalette());
  return <View style={{ width: size, height: size, borderRadius: size / 2, backgroundColor }} />;
}
