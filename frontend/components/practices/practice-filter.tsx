import type { ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { OptionRow } from '@/components/ui/option-row';
import { Sheet } from '@/components/ui/sheet';
import type { Practice } from '@/domain/practices/practice';
import { useSheet } from '@/hooks/use-sheet';
import { t } from '@/locales/i18n';

interface PracticeFilterProps {
  practices: readonly Practice[];
  /** Undefined selects all practices. */
  selectedPractice: Practice | undefined;
  onSelect: (practiceId: string | undefined) => void;
}

function getFilterName(practice: Practice | undefined): string {
  return practice?.name ?? t('practices.chart.allPractices');
}

export function PracticeFilter({
  practices,
  selectedPractice,
  onSelect,
}: PracticeFilterProps): ReactNode {
  const { isOpen, openSheet, closeSheet } = useSheet();
  const title = t('practices.chart.filter');
  const label = getFilterName(selectedPractice);
  return (
    <>
      <Chip
        label={label}
        accessibilityLabel={`${title}, ${label}`}
        trailingIcon="chevron-down"
        onPress={openSheet}
      />
      {isOpen && (
        <Sheet title={title} onClose={closeSheet}>
          <Card>
            {[undefined, ...practices].map((practice) => (
              <OptionRow
                key={practice?.id ?? 'all'}
                title={getFilterName(practice)}
                isSelected={practice === selectedPractice}
                onPress={() => {
                  onSelect(practice?.id);
                  closeSheet();
                }}
              />
            ))}
          </Card>
        </Sheet>
      )}
    </>
  );
}
