import type { ComponentType } from 'react';

import type { AccountServices } from './account';
import type { AppleButtonProps } from './apple-button';
import type { DateTimePickerProps } from './date-time-picker';
import type { FileServices } from './files';
import type { NotificationService } from './notifications';
import type { KeyValueStorage } from './storage';
import type { Clock, SystemService } from './system';
import type { WidgetService } from './widgets';

export interface CoreServices {
  storage: KeyValueStorage;
  clock: Clock;
  system: SystemService;
  /** Returns a random UUID. */
  createId: () => string;
}

/** Everything that the app needs from outside. An entry point passes it to `AppRoot`. */
export interface Services extends CoreServices {
  AppleButton: ComponentType<AppleButtonProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  notifications: NotificationService;
  account: AccountServices;
  files: FileServices;
  widgets: WidgetService;
}
