import { createContext } from 'react';
import { useRequiredContext } from './useRequiredContext';

interface AddRecipeActions {
  openAddSheet: () => void;
}

export const AddRecipeContext = createContext<AddRecipeActions | null>(null);

export function useAddRecipe(): AddRecipeActions {
  return useRequiredContext(AddRecipeContext, 'AddRecipeContext');
}
