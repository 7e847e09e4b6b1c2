import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '@/locales/i18n';
import { COMPACT_FONT_SCALE, SCREEN_MARGIN } from '@/styles/tokens';

import { AppText } from './app-text';
import { Button } from './button';
import { Icon, type IconName } from './icon';
import { IconButton } from './icon-button';

interface HeaderProps {
  title?: string;
  subtitle?: string;
  subtitleIcon?: IconName;
  /** Controls at the end of the header. */
  actions?: ReactNode;
}

function HeaderText({
  variant,
  title,
  subtitle,
  subtitleIcon,
}: HeaderProps & { variant: 'title' | 'heading' }): ReactNode {
  return (
    <View style={styles.text}>
      {title ? (
        <AppText
          role="heading"
          variant={variant}
          numberOfLines={2}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {title}
        </AppText>
      ) : null}
      {subtitle ? (
        <View style={styles.subtitle}>
          {subtitleIcon && <Icon name={subtitleIcon} size={12} color="textSecondary" />}
          <AppText
            variant="secondary"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.text}
          >
            {subtitle}
          </AppText>
        </View>
      ) : null}
    </View>
  );
}

/** The large title of a tab. */
export function TabHeader({ actions, ...textProps }: HeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <HeaderText variant="title" {...textProps} />
      {actions}
    </View>
  );
}

/** The header of a screen above the tabs, with a Back or Close button. */
export function StackHeader({
  actions,
  dismissal = 'back',
  ...textProps
}: HeaderProps & { dismissal?: 'back' | 'close' }): ReactNode {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={dismissal === 'back' ? 'chevron-back' : 'close'}
        label={t(`common.${dismissal}`)}
        onPress={navigation.goBack}
      />
      <HeaderText variant="heading" {...textProps} />
      {actions}
    </View>
  );
}

interface FormHeaderProps {
  title: string;
  isSaving: boolean;
  onSave: () => void;
}

export function FormHeader({ title, isSaving, onSave }: FormHeaderProps): ReactNode {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <Button isCompact variant="text" label={t('common.cancel')} onPress={navigation.goBack} />
      <AppText
        role="heading"
        variant="label"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.formTitle}
      >
        {title}
      </AppText>
      <Button isCompact label={t('common.save')} disabled={isSaving} onPress={onSave} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 8,
  },
  text: { flex: 1 },
  subtitle: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  formTitle: { flex: 1, fontSize: 17, textAlign: 'center' },
});
