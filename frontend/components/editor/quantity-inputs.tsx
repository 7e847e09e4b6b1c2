import { Picker } from '@react-native-picker/picker';
import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { FieldError } from '@/components/ui/field-error';
import { createStylesHook, usePalette } from '@/context/theme';
import { COMPACT_FONT_SCALE, FONTS, TOUCH_TARGET } from '@/styles/tokens';

interface InputProps<Value> {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
}

interface UnitPickerProps<Unit> extends InputProps<Unit> {
  units: readonly Unit[];
  getUnitLabel: (unit: Unit) => string;
}

interface QuantityRowProps {
  label?: string;
  error?: string;
  children: ReactNode;
}

/** A row of a `Card` that holds the inputs of one quantity, and their error. */
export function QuantityRow({ label, error, children }: QuantityRowProps): ReactNode {
  const styles = useStyles();
  return (
    <View>
      <View style={styles.row}>
        {label ? <AppText>{label}</AppText> : null}
        {children}
      </View>
      <FieldError message={error} />
    </View>
  );
}

export function CountInput({ label, value, onChange }: InputProps<string>): ReactNode {
  const styles = useStyles();
  return (
    <TextInput
      aria-label={label}
      inputMode="numeric"
      selectTextOnFocus
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      cursorColor={usePalette().link}
      value={value}
      onChangeText={onChange}
      style={styles.count}
    />
  );
}

/** A wheel on iOS and a drop-down menu on Android. */
export function UnitPicker<Unit extends string>({
  label,
  units,
  getUnitLabel,
  value,
  onChange,
}: UnitPickerProps<Unit>): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.pickerFrame}>
      <Picker
        accessibilityLabel={label}
        mode="dropdown"
        selectedValue={value}
        onValueChange={(unit) => onChange(unit)}
        dropdownIconColor={usePalette().textSecondary}
        style={styles.picker}
        itemStyle={styles.wheel}
      >
        {units.map((unit) => (
          <Picker.Item key={unit} value={unit} label={getUnitLabel(unit)} />
        ))}
      </Picker>
    </View>
  );
}

const useStyles = createStylesHook((palette) => {
  const text = { fontFamily: FONTS.semibold, fontSize: 16, color: palette.text };
  const frame = { borderRadius: 12, backgroundColor: palette.surfaceVariant };
  return {
    row: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: 10,
      paddingHorizontal: 14,
      paddingVertical: 8,
    },
    count: {
      ...text,
      ...frame,
      width: 72,
      minHeight: TOUCH_TARGET,
      padding: 0,
      textAlign: 'center',
    },
    pickerFrame: {
      ...frame,
      flexGrow: 1,
      flexBasis: 160,
      overflow: 'hidden',
      paddingHorizontal: 6,
    },
    picker: { ...text, minHeight: TOUCH_TARGET, borderWidth: 0, backgroundColor: 'transparent' },
    wheel: { ...text, height: 132, fontSize: 18 },
  };
});
