import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { useAppStore } from '@/context/runtime';
import type { EditorAction } from '@/hooks/use-editor-actions';
import { t } from '@/locales/i18n';
import { SCREEN_MARGIN } from '@/styles/tokens';

interface EditorBannerProps {
  eventId?: string;
  failedAction: EditorAction | null;
}

/** Reports a failed write, or that the open event has been removed from the store. */
export function EditorBanner({ eventId, failedAction }: EditorBannerProps): ReactNode {
  const isRemoved = useAppStore('events', ({ findEvent }) => !!eventId && !findEvent(eventId));
  const [isDismissed, setIsDismissed] = useState(false);
  if (isDismissed || !(failedAction || isRemoved)) return null;
  const key = failedAction ? (`failure.${failedAction}` as const) : 'removed';
  return (
    <View style={styles.container}>
      <Banner
        tone={failedAction ? 'error' : 'notice'}
        title={t(`events.${key}.title`)}
        message={t(`events.${key}.message`)}
        onDismiss={() => setIsDismissed(true)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 12 },
});
