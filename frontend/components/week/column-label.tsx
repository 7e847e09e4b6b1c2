import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { splitWords } from '@/domain/views/line-breaks';
import type { ColorName } from '@/styles/palettes';
import { FONTS } from '@/styles/tokens';

interface ColumnLabelProps {
  text: string;
  maxLineCount: number;
  maxFontSizeMultiplier: number;
  color?: ColorName;
  isCentered?: boolean;
}

/** Lays out each word separately, so a word wider than the column gets an ellipsis, not a line break. */
export function ColumnLabel({
  text,
  maxLineCount,
  isCentered,
  ...textProps
}: ColumnLabelProps): ReactNode {
  return (
    <View style={[styles.words, isCentered && styles.centered]}>
      {splitWords(text, maxLineCount).map((segment, index) => (
        <AppText key={index} variant="caption" numberOfLines={1} style={styles.word} {...textProps}>
          {segment}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  words: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 2.5 },
  centered: { justifyContent: 'center' },
  word: { maxWidth: '100%', fontFamily: FONTS.semibold, letterSpacing: -0.4 },
});
