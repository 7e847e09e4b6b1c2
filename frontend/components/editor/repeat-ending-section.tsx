import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DateChip } from '@/components/ui/date-time-chips';
import { Section } from '@/components/ui/section';
import { SegmentedControl } from '@/components/ui/segmented-control';
import type { RepeatDraft } from '@/domain/editor/repeat-draft';
import { t } from '@/locales/i18n';

import { CountInput, QuantityRow } from './quantity-inputs';

const ENDING_TYPES = ['never', 'date', 'count'] as const;

interface RepeatEndingSectionProps {
  draft: RepeatDraft;
  error?: string;
  onChange: (changes: Partial<RepeatDraft>) => void;
}

export function RepeatEndingSection({
  draft,
  error,
  onChange,
}: RepeatEndingSectionProps): ReactNode {
  return (
    <Section title={t('events.repeat.ends')}>
      <View style={styles.typeSelector}>
        <SegmentedControl
          label={t('events.repeat.ends')}
          options={ENDING_TYPES.map((value) => ({
            value,
            label: t(`events.repeat.ending.${value}`),
          }))}
          value={draft.endingType}
          onChange={(endingType) => onChange({ endingType })}
        />
      </View>
      {draft.endingType === 'date' && (
        <QuantityRow label={t('events.repeat.endDate')} error={error}>
          <DateChip
            label={t('events.repeat.endDate')}
            value={draft.endDate}
            onChange={(endDate) => onChange({ endDate })}
          />
        </QuantityRow>
      )}
      {draft.endingType === 'count' && (
        <QuantityRow label={t('events.repeat.count')} error={error}>
          <CountInput
            label={t('events.repeat.count')}
            value={draft.countText}
            onChange={(countText) => onChange({ countText })}
          />
        </QuantityRow>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ typeSelector: { paddingHorizontal: 9, paddingVertical: 6 } });
