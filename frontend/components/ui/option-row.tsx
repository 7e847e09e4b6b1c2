import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CARD_ROW } from '@/styles/tokens';

import { AppText } from './app-text';
import { Icon } from './icon';
import { Touchable } from './touchable';

interface OptionRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
}

export function OptionRow({
  title,
  subtitle,
  leading,
  role = 'radio',
  isSelected,
  onPress,
}: OptionRowProps): ReactNode {
  return (
    <Touchable
      role={role}
      aria-label={subtitle ? `${title}, ${subtitle}` : title}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={CARD_ROW}
    >
      {leading}
      <View style={styles.text}>
        <AppText variant={isSelected ? 'label' : 'body'}>{title}</AppText>
        {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
      </View>
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={isSelected ? 'link' : 'textSecondary'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
