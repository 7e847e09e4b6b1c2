import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { usePalette } from '@/context/theme';
import { isSupportedDate } from '@/domain/dates/iso-date';
import { buildWallTime, getDatePart, getTimePart } from '@/domain/dates/wall-time';
import { t } from '@/locales/i18n';
import type { DateTimePickerProps } from '@/services/date-time-picker';
import { FONTS, RADII } from '@/styles/tokens';

/** The browser's own date and time inputs, in place of the native pickers. */
export function PreviewDateTimePicker({
  mode,
  title,
  value,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactNode {
  const palette = usePalette();
  const [parts, setParts] = useState({ date: getDatePart(value), time: getTimePart(value) });
  return (
    <Sheet title={title} onClose={onCancel}>
      <input
        aria-label={title}
        type={mode}
        value={parts[mode]}
        onChange={(event) => setParts({ ...parts, [mode]: event.target.value })}
        style={{
          padding: 14,
          border: 'none',
          borderRadius: RADII.button,
          fontFamily: FONTS.semibold,
          fontSize: 20,
          color: palette.text,
          background: palette.surfaceVariant,
          colorScheme: palette.colorScheme,
        }}
      />
      <Button
        label={t('common.done')}
        disabled={!isSupportedDate(parts.date) || !parts.time}
        onPress={() => onConfirm(buildWallTime(parts.date, parts.time))}
      />
    </Sheet>
  );
}
