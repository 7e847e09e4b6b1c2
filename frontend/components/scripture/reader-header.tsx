import { type ReactNode, useState } from 'react';

import { StackHeader } from '@/components/ui/headers';

import { ReaderControls, ReaderControlsButton } from './reader-controls';

interface ReaderHeaderProps {
  title: string;
  subtitle?: string;
  /** True above Scripture, which also offers the choice of translation. */
  hasTranslation?: boolean;
}

/** The header of a reading screen. Its "Aa" button shows the text controls beneath it. */
export function ReaderHeader({ title, subtitle, hasTranslation }: ReaderHeaderProps): ReactNode {
  const [areControlsVisible, setAreControlsVisible] = useState(false);
  return (
    <>
      <StackHeader
        title={title}
        subtitle={subtitle}
        actions={
          <ReaderControlsButton
            hasTranslation={hasTranslation}
            onPress={() => setAreControlsVisible(!areControlsVisible)}
          />
        }
      />
      {areControlsVisible && <ReaderControls hasTranslation={hasTranslation} />}
    </>
  );
}
