import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { createStylesHook } from '@/context/theme';
import { settingsSchema } from '@/domain/settings/settings';
import { useSetting } from '@/hooks/use-setting';
import { t } from '@/locales/i18n';
import { COMPACT_FONT_SCALE, SCREEN_MARGIN } from '@/styles/tokens';

const MIN_FONT_SIZE = 14;
const MAX_FONT_SIZE = 32;
const FONT_SIZE_STEP = 2;

function TranslationControl(): ReactNode {
  const [translation, setTranslation] = useSetting('translation');
  return (
    <SegmentedControl
      label={t('readings.reader.translation')}
      options={settingsSchema.shape.translation.options.map((value) => ({
        value,
        label: t(`readings.reader.translationName.${value}`),
      }))}
      value={translation}
      onChange={setTranslation}
    />
  );
}

function TextSizeControl(): ReactNode {
  const styles = useStyles();
  const [fontSize, setFontSize] = useSetting('readerFontSize');
  return (
    <View style={styles.row}>
      <AppText variant="label" maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.label}>
        {t('readings.reader.textSize')}
      </AppText>
      <IconButton
        icon="remove"
        label={t('readings.reader.smallerText')}
        disabled={fontSize <= MIN_FONT_SIZE}
        onPress={() => setFontSize(fontSize - FONT_SIZE_STEP)}
      />
      <AppText variant="label" maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.value}>
        {fontSize}
      </AppText>
      <IconButton
        icon="add"
        label={t('readings.reader.largerText')}
        disabled={fontSize >= MAX_FONT_SIZE}
        onPress={() => setFontSize(fontSize + FONT_SIZE_STEP)}
      />
    </View>
  );
}

interface ReaderControlsProps {
  /** True for Scripture, which also offers the choice of translation. */
  hasTranslation?: boolean;
}

/** The "Aa" button that shows and hides `ReaderControls`. */
export function ReaderControlsButton({
  hasTranslation,
  onPress,
}: ReaderControlsProps & { onPress: () => void }): ReactNode {
  return (
    <IconButton
      icon="text-outline"
      label={t(hasTranslation ? 'readings.reader.textOptions' : 'readings.reader.textSize')}
      onPress={onPress}
    />
  );
}

/** Shown inline, so that the text beneath it previews each change. */
export function ReaderControls({ hasTranslation }: ReaderControlsProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.controls}>
      {hasTranslation && <TranslationControl />}
      <TextSizeControl />
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  controls: {
    gap: 4,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: 8,
    borderBottomWidth: 1,
    borderBottomColor: palette.border,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  label: { flex: 1 },
  value: { minWidth: 32, textAlign: 'center' },
}));
