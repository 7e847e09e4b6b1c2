import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/banner';
import type { RequestFailure } from '@/hooks/use-request';
import { t } from '@/locales/i18n';

interface FailureBannerProps {
  failure: RequestFailure | null;
  isInCard?: boolean;
}

/** Says why a request failed. It offers a retry only where the same request can succeed. */
export function FailureBanner({ failure, isInCard }: FailureBannerProps): ReactNode {
  if (!failure) return null;
  const { reason, retry } = failure;
  const bannerProps = { tone: 'error', title: t(`sync.failures.${reason}`), isInCard } as const;
  switch (reason) {
    case 'alreadyMember':
    case 'calendarFull':
    case 'codeExpired':
    case 'codeNotFound':
    case 'tooManyAttempts':
      return <Banner {...bannerProps} message={t(`account.advice.${reason}`)} />;
    case 'accountConflict':
    case 'accountDeleted':
    case 'invalidCode':
    case 'unauthenticated':
      return <Banner {...bannerProps} />;
    default:
      return <Banner {...bannerProps} action={{ label: t('common.retry'), onPress: retry }} />;
  }
}
