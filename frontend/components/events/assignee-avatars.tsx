import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Avatar } from '@/components/ui/avatar';
import { useHasLargeText } from '@/hooks/use-device';
import { COMPACT_FONT_SCALE } from '@/styles/tokens';

const MAX_AVATAR_COUNT = 2;

export function AssigneeAvatars({ names }: { names: string[] }): ReactNode {
  const hasLargeText = useHasLargeText();
  const overflowCount = names.length - MAX_AVATAR_COUNT;
  return (
    <View style={[styles.avatars, !hasLargeText && styles.row]}>
      {names.slice(0, MAX_AVATAR_COUNT).map((name, index) => (
        <Avatar key={index} name={name} />
      ))}
      {overflowCount > 0 && (
        <AppText variant="secondary" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          +{overflowCount}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatars: { alignItems: 'center', gap: 2 },
  row: { flexDirection: 'row' },
});
