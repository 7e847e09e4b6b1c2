import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { t } from '@/locales/i18n';

interface ChooseFileButtonProps {
  isBusy: boolean;
  onPress: () => void;
}

export function ChooseFileButton(props: ChooseFileButtonProps): ReactNode {
  return <Button icon="document-outline" label={t('transfer.chooseFile')} {...props} />;
}
