import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PassageText } from '@/components/scripture/passage-text';
import { AppText } from '@/components/ui/app-text';
import type { ReaderItem } from '@/content/agpeya';
import { formatReferences } from '@/domain/scripture/format-references';
import { t } from '@/locales/i18n';

export function ReaderItemView({ item }: { item: ReaderItem }): ReactNode {
  if (item.kind === 'watch') {
    return (
      <AppText role="heading" variant="heading" style={styles.heading}>
        {t(`practices.reader.watches.${item.watch}`)}
      </AppText>
    );
  }
  return (
    <View>
      {item.kind === 'gospel' && (
        <AppText role="heading" variant="section" color="feast" style={styles.heading}>
          {t('practices.reader.gospel', { reference: formatReferences(item.references) })}
        </AppText>
      )}
      <PassageText references={item.references} />
    </View>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: 8, paddingBottom: 6 } });
