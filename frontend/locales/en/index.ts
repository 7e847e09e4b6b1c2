import { account } from './account';
import { app } from './app';
import { calendar } from './calendar';
import { calendars } from './calendars';
import { church } from './church';
import { common } from './common';
import { events } from './events';
import { practices } from './practices';
import { readings } from './readings';
import { reminders } from './reminders';
import { repeats } from './repeats';
import { search } from './search';
import { settings } from './settings';
import { sharing } from './sharing';
import { sync } from './sync';
import { transfer } from './transfer';
import { widgets } from './widgets';

export const en = {
  account,
  app,
  calendar,
  calendars,
  church,
  common,
  events,
  practices,
  readings,
  reminders,
  repeats,
  search,
  settings,
  sharing,
  sync,
  transfer,
  widgets,
};
