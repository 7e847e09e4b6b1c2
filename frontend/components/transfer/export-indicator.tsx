import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { usePalette } from '@/context/theme';
import { t } from '@/locales/i18n';
import { TOUCH_TARGET } from '@/styles/tokens';

export function ExportIndicator(): ReactNode {
  const palette = usePalette();
  return (
    <ActivityIndicator
      aria-label={t('transfer.export.preparing')}
      color={palette.link}
      style={styles.indicator}
    />
  );
}

const styles = StyleSheet.create({ indicator: { width: TOUCH_TARGET, height: TOUCH_TARGET } });
