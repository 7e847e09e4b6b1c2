import type { IsoDate } from '@/domain/dates/iso-date';

import { FORM_OPTIONS, Stack } from '../stack';
import { PracticeEditorScreen } from './practice-editor-screen';
import { PracticeReaderScreen } from './practice-reader-screen';

export type PracticeRoutes = {
  PracticeEditor: { practiceId?: string };
  /** `date` is the day that "Mark as done" ticks, also when the prayer ends after midnight. */
  PracticeReader: { practiceId: string; date: IsoDate };
};

export const practiceScreens = (
  <>
    <Stack.Screen name="PracticeEditor" component={PracticeEditorScreen} options={FORM_OPTIONS} />
    <Stack.Screen name="PracticeReader" component={PracticeReaderScreen} />
  </>
);
