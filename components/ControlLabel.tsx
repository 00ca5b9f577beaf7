import type { ReactElement } from 'react';
import { ThemedText } from './ThemedText';

/** The small label above a field or a group of rows. */
export function ControlLabel({ children }: { children: string }): ReactElement {
  return (
    <ThemedText variant="secondary" weight="bold" color="textSecondary" className="mb-1.5">
      {children}
    </ThemedText>
  );
}
