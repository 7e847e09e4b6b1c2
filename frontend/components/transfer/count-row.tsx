import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/app-text';
import type { IconName } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { t } from '@/locales/i18n';

const ICONS = {
  added: 'add-circle-outline',
  updated: 'refresh-outline',
  unchanged: 'checkmark-done-outline',
  unsaved: 'alert-circle-outline',
} as const satisfies Record<string, IconName>;

/** The number of a file's events with one outcome. */
export function CountRow({
  outcome,
  count,
}: {
  outcome: keyof typeof ICONS;
  count: number;
}): ReactNode {
  return (
    <ListRow
      icon={ICONS[outcome]}
      iconColor={outcome === 'unsaved' ? 'error' : undefined}
      title={t(`transfer.import.summary.${outcome}`)}
      trailing={<AppText color="textSecondary">{t('transfer.count', { count })}</AppText>}
    />
  );
}
