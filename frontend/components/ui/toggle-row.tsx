import type { ComponentProps, ReactNode } from 'react';

import type { IconName } from './icon';
import { ListRow } from './list-row';
import { Toggle } from './toggle';

interface ToggleRowProps extends ComponentProps<typeof Toggle> {
  icon: IconName;
  subtitle?: string;
}

/** A row whose title is the `label` of its switch. */
export function ToggleRow({ icon, subtitle, ...toggleProps }: ToggleRowProps): ReactNode {
  return (
    <ListRow
      icon={icon}
      title={toggleProps.label}
      subtitle={subtitle}
      trailing={<Toggle {...toggleProps} />}
    />
  );
}
