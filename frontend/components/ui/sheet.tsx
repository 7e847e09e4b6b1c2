import { type ReactNode, useEffect, useRef } from 'react';
import { Keyboard, Modal, Pressable, ScrollView, StyleSheet, TextInput, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { createStylesHook } from '@/context/theme';
import { preventRangeBreaks } from '@/domain/views/line-breaks';
import { useSheetRegistration } from '@/hooks/use-sheets';
import { t } from '@/locales/i18n';
import { applyOpacity } from '@/styles/palettes';
import { COMPACT_FONT_SCALE, RADII, SCREEN_MARGIN } from '@/styles/tokens';

import { AppText } from './app-text';
import { IconButton } from './icon-button';

const ENTRANCE_DISTANCE = 160;
const SLIDE_ANIMATION = { duration: 180 };
/** A drag closes the sheet beyond this many points, or this many points per second. */
const DISMISS_DISTANCE = 100;
const DISMISS_VELOCITY = 800;

interface SheetProps {
  title: string;
  /** A line above the title. */
  overline?: string;
  subtitle?: string;
  /** Controls before the Close button. */
  actions?: ReactNode;
  onClose: () => void;
  children: ReactNode;
  /** False when `children` are a list that scrolls by itself; the sheet then takes the full height. */
  isScrollable?: boolean;
}

function SheetScrollView({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + SCREEN_MARGIN;
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);

  // The keyboard shrinks the sheet, which can leave the focused input outside it.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!content.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_x, y) =>
        scrollView.current?.scrollTo({ y: Math.max(0, y - SCREEN_MARGIN) }),
      );
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView ref={scrollView} keyboardShouldPersistTaps="handled">
      <View ref={content} collapsable={false} style={[styles.content, { paddingBottom }]}>
        {children}
      </View>
    </ScrollView>
  );
}

/**
 * A bottom sheet that is open for as long as it is mounted. iOS presents one modal at a time, so
 * close a sheet before opening a dialog; the modal has no native animation for the same reason.
 */
export function Sheet({
  title,
  overline,
  subtitle,
  actions,
  onClose,
  children,
  isScrollable = true,
}: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useSheetRegistration(onClose);
  const offset = useSharedValue(ENTRANCE_DISTANCE);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => offset.set(withTiming(0, SLIDE_ANIMATION)), [offset]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(10)
    .onUpdate(({ translationY }) => {
      'worklet';
      offset.set(Math.max(0, translationY));
    })
    .onEnd(({ translationY, velocityY }, isCompleted) => {
      'worklet';
      offset.set(withTiming(0, SLIDE_ANIMATION));
      if (isCompleted && (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY)) {
        scheduleOnRN(onClose);
      }
    });

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      {/* On Android a modal is a window of its own, outside the app's gesture root. */}
      <GestureHandlerRootView>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.backdrop, { paddingTop: insets.top }]}
        >
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={onClose}
            style={StyleSheet.absoluteFill}
          />
          <Animated.View
            onAccessibilityEscape={onClose}
            style={[styles.sheet, !isScrollable && styles.fill, offsetStyle]}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false}>
                <View style={styles.grabber} />
                <View style={styles.header}>
                  <View style={styles.fill}>
                    {overline ? (
                      <AppText variant="secondary" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                        {overline}
                      </AppText>
                    ) : null}
                    <AppText
                      role="heading"
                      aria-label={title}
                      variant="heading"
                      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                    >
                      {preventRangeBreaks(title)}
                    </AppText>
                    {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
                  </View>
                  {actions}
                  <IconButton icon="close" label={t('common.close')} onPress={onClose} />
                </View>
              </View>
            </GestureDetector>
            {isScrollable ? <SheetScrollView>{children}</SheetScrollView> : children}
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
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
    maxHeight: '92%',
    borderTopStartRadius: RADII.sheet,
    borderTopEndRadius: RADII.sheet,
    backgroundColor: palette.surface,
  },
  fill: { flex: 1 },
  grabber: {
    width: 36,
    height: 5,
    alignSelf: 'center',
    marginVertical: 8,
    borderRadius: 3,
    backgroundColor: applyOpacity(palette.textSecondary, 0.3),
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: 10,
  },
  content: { gap: 10, paddingHorizontal: SCREEN_MARGIN },
}));
