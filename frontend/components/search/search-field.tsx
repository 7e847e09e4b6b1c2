import { type ReactNode, useRef } from 'react';
import { type TextInput, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { TextField } from '@/components/ui/text-field';
import { createStylesHook } from '@/context/theme';
import { t } from '@/locales/i18n';
import { RADII, TOUCH_TARGET } from '@/styles/tokens';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, value, onChange, autoFocus }: SearchFieldProps): ReactNode {
  const styles = useStyles();
  const inputRef = useRef<TextInput>(null);

  function clearText(): void {
    onChange('');
    inputRef.current?.focus();
  }

  return (
    <View style={styles.field}>
      <TextField
        ref={inputRef}
        role="searchbox"
        icon="search-outline"
        label={label}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
        trailing={
          value !== '' && (
            <View style={styles.clear}>
              <IconButton
                isPlain
                icon="close-circle"
                label={t('search.clear')}
                onPress={clearText}
              />
            </View>
          )
        }
      />
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  field: {
    borderRadius: RADII.sheet,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  input: { minHeight: TOUCH_TARGET, paddingTop: 8, paddingBottom: 8 },
  clear: { marginHorizontal: -12 },
}));
