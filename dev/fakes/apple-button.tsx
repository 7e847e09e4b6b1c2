import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Touchable } from '@/components/ui/touchable';
import type { AppleButtonProps } from '@/services/apple-button';

const LABEL = 'Continue with Apple';

/** Draws the native iOS button. */
export function FakeAppleButton({
  appearance,
  cornerRadius,
  onPress,
}: AppleButtonProps): ReactNode {
  const color = appearance === 'black' ? 'white' : 'black';
  return (
    <Touchable
      aria-label={LABEL}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: appearance, borderRadius: cornerRadius }]}
    >
      <Ionicons aria-hidden name="logo-apple" size={20} color={color} />
      <AppText variant="label" maxFontSizeMultiplier={1} style={{ color }}>
        {LABEL}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8 },
});
