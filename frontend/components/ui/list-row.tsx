import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHasLargeText } from '@/hooks/use-device';
import type { ColorName } from '@/styles/palettes';
import { CARD_ROW } from '@/styles/tokens';

import { AppText } from './app-text';
import { DisclosureIcon } from './disclosure-row';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** The current value, shown at the end of the row. */
  value?: string;
  icon?: IconName;
  iconColor?: ColorName;
  leading?: ReactNode;
  /** Sits outside the pressable area, so it can be a control of its own. It replaces the chevron. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  disabled?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  iconColor,
  leading,
  trailing,
  isDestructive,
  disabled,
  onPress,
}: ListRowProps): ReactNode {
  const hasLargeText = useHasLargeText();
  const content = (
    <>
      {icon ? <Icon name={icon} color={isDestructive ? 'error' : iconColor} /> : leading}
      <View style={styles.text}>
        <AppText
          variant={subtitle || isDestructive ? 'label' : 'body'}
          color={isDestructive ? 'error' : 'text'}
        >
          {title}
        </AppText>
        {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
        {value && hasLargeText ? <AppText color="textSecondary">{value}</AppText> : null}
      </View>
      {value && !hasLargeText ? (
        <AppText color="textSecondary" style={styles.value}>
          {value}
        </AppText>
      ) : null}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          aria-label={[title, subtitle, value].filter(Boolean).join(', ')}
          disabled={disabled}
          onPress={() => onPress()}
          style={styles.content}
        >
          {content}
          {!trailing && !isDestructive && <DisclosureIcon />}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: { ...CARD_ROW, flex: 1 },
  text: { flex: 1 },
  value: { maxWidth: '55%', textAlign: 'right' },
  trailing: { paddingEnd: 14 },
});
