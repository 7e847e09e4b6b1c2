import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ChecklistRow } from '@/components/practices/checklist-row';
import { ConsistencySection } from '@/components/practices/consistency-section';
import { PracticeSuggestions } from '@/components/practices/practice-suggestions';
import { NotificationBanner } from '@/components/reminders/notification-banner';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { TabHeader } from '@/components/ui/headers';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { useAppStore } from '@/context/runtime';
import type { Practice } from '@/domain/practices/practice';
import { countDoneItems } from '@/domain/practices/practice-log';
import { describePracticeDays, describePracticeKind } from '@/domain/practices/practice-text';
import { useFirstWeekday, useToday } from '@/hooks/use-device';
import { useChecklist } from '@/hooks/use-practices';
import { t } from '@/locales/i18n';

function PracticeOverview({ practices }: { practices: readonly Practice[] }): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const firstWeekday = useFirstWeekday();
  const checklist = useChecklist(today);
  const unscheduledPractices = practices.filter(
    (practice) => !checklist.some((item) => item.practice === practice),
  );
  const hasReminders = practices.some(({ active, reminderTime }) => active && reminderTime);
  const progress = { doneCount: countDoneItems(checklist), totalCount: checklist.length };

  return (
    <>
      {hasReminders && <NotificationBanner />}
      <Section
        title={checklist.length > 0 ? t('practices.today.progress', progress) : t('common.today')}
      >
        {checklist.length === 0 && (
          <ListRow icon="calendar-clear-outline" title={t('practices.today.empty')} />
        )}
        {checklist.map((item) => (
          <ChecklistRow key={item.practice.id} {...item} date={today} />
        ))}
      </Section>
      <ConsistencySection />
      {unscheduledPractices.length > 0 && (
        <Section title={t('practices.notToday')}>
          {unscheduledPractices.map((practice) => (
            <ListRow
              key={practice.id}
              icon={practice.active ? 'calendar-outline' : 'pause-circle-outline'}
              title={practice.name}
              subtitle={`${describePracticeKind(practice)} · ${describePracticeDays(practice, firstWeekday)}`}
              onPress={() => navigation.navigate('PracticeEditor', { practiceId: practice.id })}
            />
          ))}
        </Section>
      )}
    </>
  );
}

export function PracticesScreen(): ReactNode {
  const navigation = useNavigation();
  const practices = useAppStore('practices', (state) => state.practices);
  const hasPractices = practices.length > 0;
  const addPractice = (): void => navigation.navigate('PracticeEditor', {});
  return (
    <Screen
      // Resets the scroll offset, which would otherwise hide the first practice.
      key={hasPractices ? 'overview' : 'empty'}
      header={
        <TabHeader
          title={t('practices.title')}
          subtitle={t('practices.privacy')}
          subtitleIcon="lock-closed"
          actions={
            <IconButton icon="add" label={t('practices.form.newTitle')} onPress={addPractice} />
          }
        />
      }
    >
      {hasPractices ? (
        <PracticeOverview practices={practices} />
      ) : (
        <>
          <EmptyState
            icon="flame-outline"
            title={t('practices.empty.title')}
            message={t('practices.empty.message')}
          >
            <Button icon="add" label={t('practices.add')} onPress={addPractice} />
          </EmptyState>
          <PracticeSuggestions />
        </>
      )}
    </Screen>
  );
}
