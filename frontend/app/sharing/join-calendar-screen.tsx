import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';

import { CodeForm } from '@/components/account/code-form';
import { FormIntro } from '@/components/account/form-intro';
import { Button } from '@/components/ui/button';
import { StackHeader } from '@/components/ui/headers';
import { Screen } from '@/components/ui/screen';
import { useAppStore } from '@/context/runtime';
import { useRequireAccount } from '@/hooks/use-account';
import { useOverlay } from '@/hooks/use-overlay';
import { useRequest } from '@/hooks/use-request';
import { t } from '@/locales/i18n';

import type { ScreenProps } from '../stack';

function JoinForm({ navigation, route }: ScreenProps<'JoinCalendar'>): ReactNode {
  const linkedCode = route.params.code;
  const joinCalendar = useAppStore('sharing', (state) => state.joinCalendar);
  const requireAccount = useRequireAccount();
  const { showToast } = useOverlay();
  const { isBusy, failure, clearFailure, runRequest } = useRequest('inline');
  const [joinedId, setJoinedId] = useState<string>();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (joinedId && isFocused) navigation.replace('CalendarSettings', { calendarId: joinedId });
  }, [joinedId, isFocused, navigation]);

  function handleJoined({ calendarId }: { calendarId: string }): void {
    setJoinedId(calendarId);
    showToast({ message: t('sharing.join.done') });
  }

  async function submitCode(code: string): Promise<void> {
    if (await requireAccount()) await runRequest(() => joinCalendar(code), handleJoined);
  }

  const source = linkedCode ? 'byLink' : 'byCode';
  return (
    <Screen header={<StackHeader dismissal="close" />}>
      <FormIntro
        icon="people-outline"
        title={t(`sharing.join.${source}.title`)}
        message={t(`sharing.join.${source}.message`)}
      />
      <CodeForm
        label={t('sharing.join.label')}
        submitLabel={t('sharing.join.submit')}
        initialCode={linkedCode}
        isBusy={isBusy}
        failure={failure}
        onEdit={clearFailure}
        onSubmit={submitCode}
      />
      {linkedCode ? (
        <Button
          variant="text"
          label={t('account.notNow')}
          disabled={isBusy}
          onPress={navigation.goBack}
        />
      ) : null}
    </Screen>
  );
}

/** A second link reuses this route, so the key gives its code a new form. */
export function JoinCalendarScreen(props: ScreenProps<'JoinCalendar'>): ReactNode {
  return <JoinForm key={props.route.params.code} {...props} />;
}
