import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { usePalette } from '@/context/theme';
import { t } from '@/locales/i18n';

interface BusyIndicatorProps {
  label?: string;
  width?: number;
  height?: number;
}

export function BusyIndicator({
  label = t('common.loading'),
  ...size
}: BusyIndicatorProps): ReactNode {
  const { link } = usePalette();
  return <ActivityIndicator aria-label={label} color={link} style={size} />;
}
