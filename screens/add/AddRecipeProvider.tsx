import type { ReactElement, ReactNode } from 'react';
import { AddRecipeContext } from '../../contexts/AddRecipeContext';
import type { PendingImport } from '../../domain/records';
import { AddSheet } from './AddSheet';
import { useAddFlow } from './useAddFlow';
import { useImportRecovery } from './useImportRecovery';
import { useSharedContent } from './useSharedContent';

/** Hosts the Add sheet above every signed-in screen, and imports what other apps share. */
export function AddRecipeProvider({ children }: { children: ReactNode }): ReactElement {
  const flow = useAddFlow();
  useImportRecovery(flow);
  useSharedContent(flow);

  const actions = {
    openAddSheet: () => flow.showView({ name: 'link' }),
    openPendingImport: (pendingImport: PendingImport) =>
      flow.startImport({ source: { type: 'pending', pendingImport } }),
  };
  return (
    <AddRecipeContext value={actions}>
      {children}
      <AddSheet flow={flow} />
    </AddRecipeContext>
  );
}
