import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import { useAppStore } from '@/context/runtime';
import type { IsoDate } from '@/domain/dates/iso-date';
import type { Practice } from '@/domain/practices/practice';
import { buildChecklist, type ChecklistItem } from '@/domain/practices/practice-log';

export function usePractice(practiceId: string | undefined): Practice | undefined {
  return useAppStore('practices', ({ practices }) => practices.find(({ id }) => id === practiceId));
}

export function useChecklist(date: IsoDate): ChecklistItem[] {
  const { practices, logs } = useAppStore('practices', (state) => state);
  return buildChecklist(practices, logs, date);
}

/** Returns a function that ticks or unticks with haptic feedback, and rejects if the write fails. */
export function useSetPracticeDone(): (
  practiceId: string,
  date: IsoDate,
  isDone: boolean,
) => Promise<void> {
  const setDone = useAppStore('practices', (state) => state.setDone);
  return (practiceId, date, isDone) => {
    void impactAsync(isDone ? ImpactFeedbackStyle.Medium : ImpactFeedbackStyle.Light);
    return setDone([practiceId], date, isDone);
  };
}
