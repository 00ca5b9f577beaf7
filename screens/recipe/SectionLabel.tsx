import type { ReactElement } from 'react';

import { ThemedText } from '../../components/ThemedText';

/** The heading of a group of ingredients or steps, such as "For the sauce". */
export function SectionLabel({ title }: { title: string }): ReactElement {
  return (
    <ThemedText role="heading" variant="secondary" weight="bold" color="textSecondary">
      {title}
    </ThemedText>
  );
}
