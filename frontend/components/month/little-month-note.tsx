import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { IconBadge } from '@/components/ui/icon-badge';
import { createStylesHook } from '@/context/theme';
import { t } from '@/locales/i18n';
import { COMPACT_FONT_SCALE } from '@/styles/tokens';

/** Fills the four rows that the thirteenth month leaves empty. */
export function LittleMonthNote(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.note}>
      <IconBadge icon="coptic-cross" size={64} />
      <AppText variant="heading" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {t('calendar.littleMonth.title')}
      </AppText>
      <AppText
        color="textSecondary"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.message}
      >
        {t('calendar.littleMonth.message')}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  note: {
    flex: 4,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 28,
    borderTopWidth: 1,
    borderColor: palette.border,
  },
  message: { textAlign: 'center' },
}));
