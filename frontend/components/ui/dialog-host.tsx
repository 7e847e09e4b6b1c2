import { type ReactNode, useEffect } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { useAppStore } from '@/context/runtime';
import { t } from '@/locales/i18n';

import { AppText } from './app-text';
import { Button } from './button';
import { Sheet } from './sheet';

/** Shows the dialog that `requestChoice` or `requestConfirmation` is waiting on. */
export function DialogHost(): ReactNode {
  const dialog = useAppStore('overlay', (state) => state.dialog);
  useEffect(() => {
    if (dialog) Keyboard.dismiss();
  }, [dialog]);

  if (!dialog) return null;
  return (
    <Sheet title={dialog.title} onClose={() => dialog.close(null)}>
      {dialog.message ? (
        <AppText color="textSecondary" style={styles.message}>
          {dialog.message}
        </AppText>
      ) : null}
      {dialog.options.map(({ value, label, isDestructive }) => (
        <Button
          key={value}
          variant={isDestructive ? 'destructive' : 'secondary'}
          label={label}
          onPress={() => dialog.close(value)}
        />
      ))}
      <Button
        variant="text"
        label={dialog.cancelLabel ?? t('common.cancel')}
        onPress={() => dialog.close(null)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ message: { paddingBottom: 6 } });
