import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, use } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '@/context/theme';
import { SCREEN_MARGIN } from '@/styles/tokens';

/** Space between the caret and the keyboard, enough for a field's error. */
const KEYBOARD_CLEARANCE = 56;

interface ScreenProps {
  header: ReactNode;
  children: ReactNode;
  footer?: ReactNode;
  /** False when `children` scroll by themselves; they then get no margins. */
  isScrollable?: boolean;
}

/** The frame of every screen: safe areas, a fixed header and footer, and keyboard-aware content. */
export function Screen({ header, children, footer, isScrollable = true }: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {header}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={KEYBOARD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            { paddingBottom: SCREEN_MARGIN + (footer ? 0 : bottomInset) },
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        children
      )}
      {footer ? (
        <View style={[styles.footer, { paddingBottom: Math.max(bottomInset, 8) }]}>{footer}</View>
      ) : null}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  content: { flexGrow: 1, gap: 12, paddingHorizontal: SCREEN_MARGIN },
  footer: {
    gap: 8,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 8,
    borderTopWidth: 1,
    borderTopColor: palette.border,
  },
}));
