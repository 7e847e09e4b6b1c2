import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { StackHeader } from '@/components/ui/headers';
import { IconButton } from '@/components/ui/icon-button';
import { createStylesHook } from '@/context/theme';
import { t } from '@/locales/i18n';
import { SCREEN_MARGIN } from '@/styles/tokens';

import { TextSizeControl, TranslationControl } from './reader-controls';

interface ReaderHeaderProps {
  title: string;
  subtitle?: string;
  /** True above Scripture, which also offers the choice of translation. */
  hasTranslation?: boolean;
}

/** The header of a reading screen. Its "Aa" button shows the text controls beneath it. */
export function ReaderHeader({ title, subtitle, hasTranslation }: ReaderHeaderProps): ReactNode {
  const styles = useStyles();
  const [areControlsVisible, setAreControlsVisible] = useState(false);
  return (
    <>
      <StackHeader
        title={title}
        subtitle={subtitle}
        actions={
          <IconButton
            icon="text-outline"
            label={t(hasTranslation ? 'readings.reader.textOptions' : 'readings.reader.textSize')}
            onPress={() => setAreControlsVisible(!areControlsVisible)}
          />
        }
      />
      {areControlsVisible && (
        <View style={styles.controls}>
          {hasTranslation && <TranslationControl />}
          <TextSizeControl />
        </View>
      )}
    </>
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
}));
