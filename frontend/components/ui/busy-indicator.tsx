import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { usePalette } from '@/context/theme';
import { t } from '@/locales/i18n';

export function BusyIndicator({ height }: { height?: number }): ReactNode {
  const { link } = usePalette();
  return <ActivityIndicator aria-label={t('common.loading')} color={link} style={{ height }} />;
}
