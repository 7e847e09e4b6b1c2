import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ColorDot } from '@/components/ui/color-dot';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { ProgressBar } from '@/components/ui/progress-bar';
import { useAppStore } from '@/context/runtime';
import type { CalendarRecord } from '@/domain/calendars/calendar-record';
import { t } from '@/locales/i18n';

/** The state of a calendar's first upload, as a row of a `Card`. */
export function UploadProgress({ calendar }: { calendar: CalendarRecord }): ReactNode {
  const { id, name, color } = calendar;
  const upload = useAppStore('sync', (state) => state.uploads[id]);
  const isPaused = useAppStore('sync', ({ status }) => status === 'offline' || status === 'failed');
  const rowProps = { leading: <ColorDot color={color} />, title: name };

  if (!upload) {
    return (
      <ListRow
        {...rowProps}
        subtitle={t('calendars.kind.synced')}
        trailing={<Icon name="checkmark-circle" size={24} />}
      />
    );
  }
  const { uploadedCount, totalCount } = upload;
  const progressText = t('account.upload.progress', { uploadedCount, count: totalCount });
  return (
    <View>
      <ListRow
        {...rowProps}
        subtitle={isPaused ? `${progressText} · ${t('account.upload.paused')}` : progressText}
      />
      <View style={styles.progress}>
        <ProgressBar
          label={t('account.upload.label', { name })}
          fraction={uploadedCount / Math.max(totalCount, 1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ progress: { paddingHorizontal: 14, paddingBottom: 14 } });
