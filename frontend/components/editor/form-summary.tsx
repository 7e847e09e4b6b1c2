import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';

/** A text description of the value that a sheet's inputs produce. */
export function FormSummary({ text, note }: { text: string; note?: string | null }): ReactNode {
  return (
    <View style={styles.summary}>
      <AppText variant="label" color="link">
        {text}
      </AppText>
      {note ? <AppText variant="secondary">{note}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({ summary: { gap: 2, padding: 4 } });
