import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';

/** The heading of a group of ingredients or steps, such as "For the sauce". */
export function SectionLabel({ title }: { title: string }): ReactElement {
  return (
    <AppText role="heading" variant="secondary" weight="bold" color="textSecondary">
      {title}
    </AppText>
  );
}
