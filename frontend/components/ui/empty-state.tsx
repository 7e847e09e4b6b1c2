import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './app-text';
import type { IconName } from './icon';
import { IconBadge } from './icon-badge';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  /** What to do next, usually a `Button`. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <IconBadge icon={icon} size={88} />
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
      {message ? (
        <AppText color="textSecondary" style={styles.message}>
          {message}
        </AppText>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', paddingHorizontal: 24, paddingTop: 48, paddingBottom: 20 },
  title: { paddingTop: 20, textAlign: 'center' },
  message: { paddingTop: 4, textAlign: 'center' },
  actions: { alignSelf: 'stretch', gap: 8, paddingTop: 20 },
});
