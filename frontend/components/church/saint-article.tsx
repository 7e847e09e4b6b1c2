import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import type { Saint } from '@/content/synaxarium';
import { useReaderTextStyle } from '@/hooks/use-reader';
import { t } from '@/locales/i18n';
import { HEADING_FONT_SCALE } from '@/styles/tokens';

export function SaintArticle({ saint }: { saint: Saint }): ReactNode {
  const textStyle = useReaderTextStyle();
  const { kind, year, name, epithet, text } = saint;
  return (
    <View style={styles.article}>
      <View style={styles.header}>
        <AppText variant="section" color="feast" style={styles.centered}>
          {[t(`readings.synaxarium.kinds.${kind}`), year].filter(Boolean).join(' · ')}
        </AppText>
        <AppText
          role="heading"
          variant="title"
          maxFontSizeMultiplier={HEADING_FONT_SCALE}
          style={styles.centered}
        >
          {name}
        </AppText>
        <AppText color="textSecondary" style={styles.centered}>
          {epithet}
        </AppText>
      </View>
      {text.split('\n\n').map((paragraph) => (
        <AppText key={paragraph} selectable variant="reading" style={textStyle}>
          {paragraph}
        </AppText>
      ))}
      <AppText variant="secondary">{t('readings.synaxarium.disclaimer')}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  article: { gap: 14 },
  header: { gap: 2, paddingBottom: 4 },
  centered: { textAlign: 'center' },
});
