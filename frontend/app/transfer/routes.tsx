import { Stack } from '../stack';
import { BackupScreen } from './backup-screen';
import { ImportScreen } from './import-screen';
import { RestoreScreen } from './restore-screen';

export type TransferRoutes = {
  Import: undefined;
  Backup: undefined;
  Restore: { source: 'file' | 'snapshot' };
};

export const transferScreens = (
  <>
    <Stack.Screen name="Import" component={ImportScreen} />
    <Stack.Screen name="Backup" component={BackupScreen} />
    <Stack.Screen name="Restore" component={RestoreScreen} />
  </>
);
