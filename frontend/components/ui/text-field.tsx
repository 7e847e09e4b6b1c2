import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { usePalette } from '@/context/theme';
import { TEXT_VARIANTS, type TextVariant } from '@/styles/tokens';

import { FieldError } from './field-error';
import { Icon, type IconName } from './icon';

interface TextFieldProps extends TextInputProps {
  /** The accessible name, and the default placeholder. */
  label: string;
  icon?: IconName;
  variant?: TextVariant;
  error?: string;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** A text input that forms one row of a `Card`. */
export function TextField({
  label,
  icon,
  variant = 'body',
  error,
  trailing,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const palette = usePalette();
  const { fontFamily, fontSize } = TEXT_VARIANTS[variant];
  return (
    <View>
      <View style={styles.row}>
        {icon && (
          <View style={inputProps.multiline && styles.multilineIcon}>
            <Icon name={icon} />
          </View>
        )}
        <TextInput
          aria-label={label}
          placeholder={label}
          placeholderTextColor={palette.textSecondary}
          cursorColor={palette.link}
          style={[
            styles.input,
            { fontFamily, fontSize, color: palette.text },
            inputProps.multiline && styles.multiline,
            style,
          ]}
          {...inputProps}
        />
        {trailing}
      </View>
      <View style={icon && styles.errorIndent}>
        <FieldError message={error} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 14 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingHorizontal: 0,
    paddingTop: 14,
    paddingBottom: 14,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 100, textAlignVertical: 'top' },
  errorIndent: { paddingStart: 32 },
  multilineIcon: { alignSelf: 'flex-start', paddingTop: 14 },
});
