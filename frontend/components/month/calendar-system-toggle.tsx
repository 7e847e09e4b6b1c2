import type { ReactNode } from 'react';

import { Chip } from '@/components/ui/chip';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useTextRelativeWidth } from '@/hooks/use-device';
import { useSetting } from '@/hooks/use-setting';
import { t } from '@/locales/i18n';

/** The narrowest window that fits both segments beside the view switch. */
const SEGMENTS_MIN_WIDTH = 356;

const SYSTEM_OPTIONS = (['gregorian', 'coptic'] as const).map((value) => ({
  value,
  label: t(`calendar.systems.${value}`),
}));

export function CalendarSystemToggle(): ReactNode {
  const [system, setSystem] = useSetting('calendarSystem');
  const isCoptic = system === 'coptic';
  return useTextRelativeWidth() >= SEGMENTS_MIN_WIDTH ? (
    <SegmentedControl
      isCompact
      label={t('calendar.systemLabel')}
      options={SYSTEM_OPTIONS}
      value={system}
      onChange={setSystem}
    />
  ) : (
    <Chip
      isCompact
      role="checkbox"
      icon={isCoptic ? 'checkmark-circle' : 'ellipse-outline'}
      label={t('calendar.systems.coptic')}
      isSelected={isCoptic}
      onPress={() => setSystem(isCoptic ? 'gregorian' : 'coptic')}
    />
  );
}
