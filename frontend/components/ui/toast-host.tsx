import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppStore } from '@/context/runtime';
import { createStylesHook } from '@/context/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { applyOpacity } from '@/styles/palettes';
import { RADII, SCREEN_MARGIN, TOUCH_TARGET } from '@/styles/tokens';

import { AppText } from './app-text';
import { Touchable } from './touchable';

const MESSAGE_TIMEOUT_MS = 4000;
const ACTION_TIMEOUT_MS = 8000;
const TAB_BAR_CLEARANCE = 88;

export function ToastHost(): ReactNode {
  const styles = useStyles();
  const bottom = useSafeAreaInsets().bottom + TAB_BAR_CLEARANCE;
  const { toast, expireToast, runToastAction } = useAppStore('overlay', (state) => state);
  useAnnouncement(toast?.message);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(expireToast, toast.action ? ACTION_TIMEOUT_MS : MESSAGE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [toast, expireToast]);

  if (!toast) return null;
  return (
    <KeyboardStickyView
      offset={{ opened: bottom - SCREEN_MARGIN }}
      style={[styles.container, { bottom }]}
    >
      <View style={styles.toast}>
        <AppText role="alert" color="background" style={styles.message}>
          {toast.message}
        </AppText>
        {toast.action && (
          <Touchable aria-label={toast.action.label} onPress={runToastAction} style={styles.action}>
            <AppText variant="label" style={styles.actionLabel}>
              {toast.action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createStylesHook((palette) => ({
  container: { position: 'absolute', start: SCREEN_MARGIN, end: SCREEN_MARGIN },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    borderRadius: RADII.button,
    backgroundColor: palette.text,
    boxShadow: `0 4px 16px ${applyOpacity(palette.shadow, 0.25)}`,
  },
  message: { flex: 1, paddingVertical: 14, fontSize: 15 },
  action: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  actionLabel: { color: palette.colorScheme === 'dark' ? palette.primary : palette.goldOnPrimary },
}));
