import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { type ToastContent, ToastContext } from '../contexts/ToastContext';
import { Toast } from './Toast';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;

export function ToastHost({ children }: { children: ReactNode }): ReactElement {
  const [content, setContent] = useState<ToastContent | null>(null);

  useEffect(() => {
    if (!content) {
      return undefined;
    }
    const durationMs = content.action ? DURATION_WITH_ACTION_MS : DURATION_MS;
    const timeout = setTimeout(() => setContent(null), durationMs);
    return () => clearTimeout(timeout);
  }, [content]);

  return (
    <ToastContext value={setContent}>
      {children}
      {content && <Toast {...content} onDismiss={() => setContent(null)} />}
    </ToastContext>
  );
}
