import type { ReactElement } from 'react';
import { AppText } from './AppText';

/** The small label above a field or a group of rows. */
export function FieldLabel({ children }: { children: string }): ReactElement {
  return (
    <AppText variant="secondary" weight="bold" color="textSecondary" className="mb-1.5">
      {children}
    </AppText>
  );
}
