import type { ReactNode } from 'react';

import { formatCopticDay } from '@/domain/church/church-text';
import { addDays, type IsoDate, isSupportedDate } from '@/domain/dates/iso-date';
import { t } from '@/locales/i18n';

import { type Step, StepBar, type StepDirection } from './step-bar';

interface DayStepperProps {
  date: IsoDate;
  onChange: (date: IsoDate) => void;
}

export function DayStepper({ date, onChange }: DayStepperProps): ReactNode {
  function getStep(direction: StepDirection, offset: number): Step | null {
    const targetDate = addDays(date, offset);
    if (!isSupportedDate(targetDate)) return null;
    const label = formatCopticDay(targetDate);
    return {
      label,
      accessibilityLabel: t(`readings.${direction}Day`, { name: label }),
      onPress: () => onChange(targetDate),
    };
  }
  return <StepBar getStep={getStep} />;
}
