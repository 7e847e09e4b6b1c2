import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from '@/hooks/use-announcement';

import { AppText } from './app-text';

export function FieldError({ message }: { message?: string }): ReactNode {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <AppText role="alert" variant="secondary" color="error" style={styles.error}>
      {message}
    </AppText>
  );
}

const styles = StyleSheet.create({ error: { paddingHorizontal: 14, paddingBottom: 10 } });
