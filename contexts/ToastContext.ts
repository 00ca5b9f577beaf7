import { createContext } from 'react';
import { useRequiredContext } from './useRequiredContext';

export interface ToastContent {
  message: string;
  action?: { label: string; onPress: () => void };
}

type ShowToast = (content: ToastContent | null) => void;

export const ToastContext = createContext<ShowToast | null>(null);

/** The content that `Toast` renders. It is null inside every overlay but the top one. */
export const CurrentToastContext = createContext<ToastContent | null>(null);

/** Returns the function that shows a toast in place of the current one. Null hides it. */
export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastContext');
}
