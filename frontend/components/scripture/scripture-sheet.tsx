import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type Step, StepBar, type StepDirection } from '@/components/church/step-bar';
import { Chip } from '@/components/ui/chip';
import { Sheet } from '@/components/ui/sheet';
import { ToastHost } from '@/components/ui/toast-host';
import { createStylesHook } from '@/context/theme';
import type { ServiceReading } from '@/domain/readings/reading-set';
import { getReadingLabel, getReadingTitle, hasBundledText } from '@/domain/readings/reading-text';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useHasLargeText } from '@/hooks/use-device';
import { useWakeLock } from '@/hooks/use-reader';
import { useSetting } from '@/hooks/use-setting';
import { t } from '@/locales/i18n';
import { SCREEN_MARGIN } from '@/styles/tokens';

import { ReaderControls, ReaderControlsButton } from './reader-controls';
import { ReadingBody } from './reading-body';

/** In a narrower window the translation chip leaves too little room for a book's name. */
const MIN_WIDTH_WITH_CHIP = 360;

function ControlButtons({
  hasTranslation,
  onPress,
}: {
  hasTranslation: boolean;
  onPress: () => void;
}): ReactNode {
  const [translation] = useSetting('translation');
  const { width } = useWindowDimensions();
  const hasLargeText = useHasLargeText();
  const abbreviation = t(`readings.reader.translationAbbreviation.${translation}`);
  return (
    <>
      {hasTranslation && width >= MIN_WIDTH_WITH_CHIP && !hasLargeText && (
        <Chip
          label={abbreviation}
          accessibilityLabel={`${t('readings.reader.translation')}, ${abbreviation}`}
          trailingIcon="chevron-down"
          onPress={onPress}
        />
      )}
      <ReaderControlsButton hasTranslation={hasTranslation} onPress={onPress} />
    </>
  );
}

interface ScriptureSheetProps {
  /** The readings that the previous and next buttons step through. */
  readings: readonly ServiceReading[];
  initialIndex: number;
  onClose: () => void;
}

export function ScriptureSheet({
  readings,
  initialIndex,
  onClose,
}: ScriptureSheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [translation] = useSetting('translation');
  const [index, setIndex] = useState(initialIndex);
  const [areControlsVisible, setAreControlsVisible] = useState(false);
  const reading = readings[index];
  const title = getReadingTitle(reading, translation);
  const hasTranslation = hasBundledText(reading);
  const hasResizableText = reading.refs.length > 0;
  useAnnouncement(title);
  useWakeLock();

  function getStep(direction: StepDirection, offset: number): Step | null {
    const target = readings[index + offset];
    if (!target) return null;
    const label = getReadingLabel(target);
    return {
      label,
      accessibilityLabel: t(`readings.reader.${direction}Reading`, { name: label }),
      onPress: () => setIndex(index + offset),
    };
  }

  return (
    <Sheet
      isScrollable={false}
      overline={`${t(`readings.services.${reading.service}`)} · ${getReadingLabel(reading)}`}
      title={title}
      actions={
        hasResizableText && (
          <ControlButtons
            hasTranslation={hasTranslation}
            onPress={() => setAreControlsVisible(!areControlsVisible)}
          />
        )
      }
      onClose={onClose}
    >
      {hasResizableText && areControlsVisible && <ReaderControls hasTranslation={hasTranslation} />}
      <ReadingBody key={index} reading={reading} />
      <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, 4) }]}>
        <StepBar
          getStep={getStep}
          caption={t('readings.reader.position', { number: index + 1, total: readings.length })}
        />
      </View>
      {/* The sheet covers the root's toast, which reports a setting that could not be saved. */}
      <ToastHost />
    </Sheet>
  );
}

const useStyles = createStylesHook((palette) => ({
  footer: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 4,
    borderTopWidth: 1,
    borderTopColor: palette.border,
  },
}));
