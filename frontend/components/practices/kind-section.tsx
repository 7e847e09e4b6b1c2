import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { OptionRow } from '@/components/ui/option-row';
import { Section } from '@/components/ui/section';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Sheet } from '@/components/ui/sheet';
import { AGPEYA_HOURS, type AgpeyaHour } from '@/domain/practices/agpeya-hours';
import { PRACTICE_TYPES } from '@/domain/practices/practice';
import type { PracticeKind } from '@/domain/practices/practice-defaults';
import { useSheet } from '@/hooks/use-sheet';
import { t } from '@/locales/i18n';

interface HourRowProps {
  value: AgpeyaHour;
  onChange: (hour: AgpeyaHour) => void;
}

function HourRow({ value, onChange }: HourRowProps): ReactNode {
  const { isOpen, openSheet, closeSheet } = useSheet();
  const title = t('practices.form.hour');

  function selectHour(hour: AgpeyaHour): void {
    onChange(hour);
    closeSheet();
  }

  return (
    <>
      <ListRow
        icon="book-outline"
        title={title}
        value={t(`practices.hours.${value}.name`)}
        onPress={openSheet}
      />
      {isOpen && (
        <Sheet title={title} onClose={closeSheet}>
          <Card>
            {AGPEYA_HOURS.map((hour) => (
              <OptionRow
                key={hour}
                title={t(`practices.hours.${hour}.name`)}
                subtitle={t(`practices.hours.${hour}.description`)}
                isSelected={hour === value}
                onPress={() => selectHour(hour)}
              />
            ))}
          </Card>
        </Sheet>
      )}
    </>
  );
}

interface KindSectionProps extends PracticeKind {
  onChange: (kind: PracticeKind) => void;
}

/** The type of a practice and, for the Agpeya, its hour. */
export function KindSection({ type, agpeyaHour, onChange }: KindSectionProps): ReactNode {
  function selectType(nextType: PracticeKind['type']): void {
    const nextHour = nextType === 'agpeya_hour' ? (agpeyaHour ?? AGPEYA_HOURS[0]) : null;
    onChange({ type: nextType, agpeyaHour: nextHour });
  }

  return (
    <Section title={t('practices.form.type')}>
      <View style={styles.typeSelector}>
        <SegmentedControl
          label={t('practices.form.type')}
          options={PRACTICE_TYPES.map((value) => ({ value, label: t(`practices.types.${value}`) }))}
          value={type}
          onChange={selectType}
        />
        <AppText variant="secondary">{t(`practices.form.typeNotes.${type}`)}</AppText>
      </View>
      {agpeyaHour && (
        <HourRow value={agpeyaHour} onChange={(hour) => onChange({ type, agpeyaHour: hour })} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  typeSelector: { gap: 6, paddingHorizontal: 14, paddingVertical: 11 },
});
