import { Fragment, type ReactNode } from 'react';
import { Text, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { createStylesHook } from '@/context/theme';
import type { Paragraph } from '@/domain/scripture/passage';
import { useReaderTextStyle } from '@/hooks/use-reader';
import { t } from '@/locales/i18n';
import { FONTS } from '@/styles/tokens';

const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
const NO_BREAK_SPACE = '\u00a0';

/** React Native cannot raise nested text above the baseline, so the font's own glyphs do it. */
function formatSuperscript(value: number): string {
  return String(value).replace(/\d/g, (digit) => SUPERSCRIPT_DIGITS[Number(digit)]);
}

export function PassageParagraph({ paragraph }: { paragraph: Paragraph }): ReactNode {
  const styles = useStyles();
  const textStyle = useReaderTextStyle();
  const { psalmNumbers, isChapterChange, verses } = paragraph;
  return (
    <View style={styles.paragraph}>
      {psalmNumbers && (
        <AppText role="heading" variant="section" color="feast" style={styles.psalmHeading}>
          {t('readings.reader.psalmHeading', { ...psalmNumbers })}
        </AppText>
      )}
      <AppText selectable variant="reading" style={textStyle}>
        {verses.map(({ chapter, number, text }, index) => (
          <Fragment key={number}>
            {index > 0 && ' '}
            <Text style={styles.verseNumber}>
              {isChapterChange && index === 0 ? `${chapter}:${number}` : formatSuperscript(number)}
            </Text>
            {NO_BREAK_SPACE + text}
          </Fragment>
        ))}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  paragraph: { paddingBottom: 12 },
  psalmHeading: { paddingTop: 8, paddingBottom: 6 },
  verseNumber: { fontFamily: FONTS.bold, color: palette.feast },
}));
