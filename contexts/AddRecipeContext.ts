import { createContext } from 'react';
import type { PendingImport } from '../domain/records';
import { useRequiredContext } from './useRequiredContext';

interface AddRecipeActions {
  openAddSheet: () => void;
  /** Opens Review Import for a finished import, or the sheet that explains a failed one. */
  openPendingImport: (pendingImport: PendingImport) => void;
}

export const AddRecipeContext = createContext<AddRecipeActions | null>(null);

export function useAddRecipe(): AddRecipeActions {
  return useRequiredContext(AddRecipeContext, 'AddRecipeContext');
}
