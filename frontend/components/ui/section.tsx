import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './app-text';
import { Card } from './card';

interface SectionProps {
  title: string;
  children: ReactNode;
}

/** A card under a small heading. */
export function Section({ title, children }: SectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="section" style={styles.title}>
        {title}
      </AppText>
      <Card>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 6, paddingTop: 4 },
  title: { paddingHorizontal: 4 },
});
