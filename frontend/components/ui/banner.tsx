import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/context/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { t } from '@/locales/i18n';
import { applyOpacity } from '@/styles/palettes';
import { RADII, TOUCH_TARGET } from '@/styles/tokens';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { IconButton } from './icon-button';
import { Touchable } from './touchable';

interface BannerProps {
  title: string;
  message?: string;
  tone?: 'notice' | 'error';
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
  /** Square corners, for a banner that is a row of a `Card`. */
  isInCard?: boolean;
}

export function Banner({
  title,
  message,
  tone = 'notice',
  icon = 'alert-circle-outline',
  action,
  onDismiss,
  isInCard,
}: BannerProps): ReactNode {
  const styles = useStyles();
  useAnnouncement(tone === 'error' ? title : undefined);
  return (
    <View style={[styles.banner, styles[tone], !isInCard && styles.rounded]}>
      <View style={[styles.content, action && styles.contentWithAction]}>
        <Icon name={icon} color={tone === 'error' ? 'error' : 'feast'} />
        <View style={styles.text}>
          <AppText role="alert" variant="label">
            {title}
          </AppText>
          {message ? <AppText variant="secondary">{message}</AppText> : null}
          {action && (
            <Touchable
              aria-label={action.label}
              onPress={() => action.onPress()}
              style={styles.action}
            >
              <AppText variant="label" color="link">
                {action.label}
              </AppText>
            </Touchable>
          )}
        </View>
      </View>
      {onDismiss && (
        <IconButton isPlain icon="close" label={t('common.dismiss')} onPress={onDismiss} />
      )}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  banner: { flexDirection: 'row' },
  notice: { backgroundColor: palette.feastBackground },
  error: { backgroundColor: applyOpacity(palette.error, 0.1) },
  rounded: { borderRadius: RADII.card },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 12,
    paddingHorizontal: 14,
    paddingTop: 12,
    paddingBottom: 12,
  },
  contentWithAction: { paddingBottom: 0 },
  text: { flex: 1 },
  action: { minHeight: TOUCH_TARGET, justifyContent: 'center', paddingVertical: 10 },
}));
