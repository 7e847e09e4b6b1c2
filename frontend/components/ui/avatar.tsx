import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CALENDAR_COLORS } from '@/domain/calendars/colors';

import { AppText } from './app-text';

const AVATAR_COLORS = Object.values(CALENDAR_COLORS);

/** A member's initial on a colour derived from the name. */
export function Avatar({ name }: { name: string }): ReactNode {
  const characters = [...name];
  const hash = characters.reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return (
    <View
      aria-hidden
      style={[styles.avatar, { backgroundColor: AVATAR_COLORS[hash % AVATAR_COLORS.length] }]}
    >
      <AppText variant="smallLabel" color="onPrimary" maxFontSizeMultiplier={1}>
        {characters[0]?.toUpperCase()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 28,
    height: 28,
    borderRadius: 14,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
