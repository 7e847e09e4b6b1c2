import { type ReactNode, useState } from 'react';

import { DisplayNameForm } from '@/components/account/display-name-form';
import { StackHeader } from '@/components/ui/headers';
import { Screen } from '@/components/ui/screen';
import { useAutoClose } from '@/hooks/use-auto-close';
import { t } from '@/locales/i18n';

export function DisplayNameScreen(): ReactNode {
  const [isSaved, setIsSaved] = useState(false);
  useAutoClose(isSaved);
  return (
    <Screen header={<StackHeader dismissal="close" />}>
      {!isSaved && (
        <DisplayNameForm submitLabel={t('common.save')} onSaved={() => setIsSaved(true)} />
      )}
    </Screen>
  );
}
