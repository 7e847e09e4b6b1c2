import { type ReactNode, useEffect } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '@/context/theme';
import { t } from '@/locales/i18n';
import { applyOpacity } from '@/styles/palettes';
import { COMPACT_FONT_SCALE, RADII, SCREEN_MARGIN } from '@/styles/tokens';

import { AppText } from './app-text';
import { IconButton } from './icon-button';

const ENTRANCE_DISTANCE = 160;

interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  children: ReactNode;
  /** False when `children` are a list that scrolls by itself; the sheet then takes the full height. */
  isScrollable?: boolean;
}

/**
 * A bottom sheet that is open for as long as it is mounted. iOS presents one modal at a time, so
 * close a sheet before opening a dialog; the modal has no native animation for the same reason.
 */
export function Sheet({
  title,
  subtitle,
  onClose,
  children,
  isScrollable = true,
}: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(ENTRANCE_DISTANCE);
  const entranceStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => offset.set(withTiming(0, { duration: 180 })), [offset]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { paddingTop: insets.top + 24 }]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, !isScrollable && styles.fill, entranceStyle]}
        >
          <View style={styles.header}>
            <View style={styles.fill}>
              <AppText role="heading" variant="heading" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                {title}
              </AppText>
              {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
            </View>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          {isScrollable ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[
                styles.content,
                { paddingBottom: insets.bottom + SCREEN_MARGIN },
              ]}
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStylesHook((palette) => ({
  backdrop: {
    flex: 1,
    justifyContent: 'flex-end',
    backgroundColor: applyOpacity(palette.shadow, 0.5),
  },
  sheet: {
    flexShrink: 1,
    borderTopStartRadius: RADII.sheet,
    borderTopEndRadius: RADII.sheet,
    backgroundColor: palette.surface,
  },
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: SCREEN_MARGIN,
    paddingBottom: 10,
  },
  content: { gap: 10, paddingHorizontal: SCREEN_MARGIN },
}));
