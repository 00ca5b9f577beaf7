import { useFocusEffect } from '@react-navigation/native';
import { createContext, useCallback } from 'react';
import { useRequiredContext } from './useRequiredContext';

/** Returns the function that removes `inset`. */
type AddToastInset = (inset: number) => () => void;

export const ToastInsetContext = createContext<AddToastInset | null>(null);

/** Keeps the toast above the bottom `inset` points of the window while the screen is focused. */
export function useToastInset(inset: number): void {
  const addInset = useRequiredContext(ToastInsetContext, 'ToastInsetContext');
  useFocusEffect(useCallback(() => addInset(inset), [addInset, inset]));
}
