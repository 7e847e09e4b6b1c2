import { LIMITS } from '@nofri/contracts/limits';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { formatDate } from '@/domain/dates/format';
import type { EventReport, ParsedIcs } from '@/domain/ics/parse-ics';
import type { AdjustmentReason, SkipReason } from '@/domain/ics/problems';
import { t } from '@/locales/i18n';
import { SCREEN_MARGIN } from '@/styles/tokens';

type Report = EventReport<SkipReason | AdjustmentReason>;

/** A string is a heading. */
type Item = string | Report;

function listSectionItems(section: 'skipped' | 'adjusted', reports: Report[]): Item[] {
  const heading = t(`transfer.import.summary.${section}`, { count: reports.length });
  return reports.length > 0 ? [heading, ...reports] : [];
}

function renderItem({ item }: { item: Item }): ReactElement {
  if (typeof item === 'string') {
    return (
      <AppText role="heading" variant="section" style={styles.heading}>
        {item}
      </AppText>
    );
  }
  const reason = t(`transfer.import.reason.${item.reason}`, {
    notesLimit: LIMITS.eventNotesLength,
  });
  return (
    <View accessible style={styles.report}>
      <Card>
        <ListRow
          title={item.title}
          subtitle={item.date ? `${formatDate(item.date, 'dayMonthYear')}\n${reason}` : reason}
        />
      </Card>
    </View>
  );
}

/** Lists every skipped or adjusted event of `file` with its reason, below `children`. */
export function ReportList({
  file,
  children,
}: {
  file: ParsedIcs;
  children?: ReactNode;
}): ReactNode {
  const paddingBottom = SCREEN_MARGIN + useSafeAreaInsets().bottom;
  return (
    <FlashList
      tabIndex={0}
      data={[
        ...listSectionItems('skipped', file.skippedEvents),
        ...listSectionItems('adjusted', file.adjustedEvents),
      ]}
      renderItem={renderItem}
      getItemType={(item) => typeof item}
      ListHeaderComponent={<>{children}</>}
      contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: 4, paddingTop: 16 },
  report: { paddingTop: 6 },
});
