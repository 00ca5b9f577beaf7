import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { CurrentToastContext, type ToastContent, ToastContext } from '../contexts/ToastContext';
import { useAnnouncement } from '../hooks/useAnnouncement';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;

/** Holds the current toast until it expires. `FloatingToastHost` or the top overlay renders it. */
export function ToastHost({ children }: { children: ReactNode }): ReactElement {
  const [content, setContent] = useState<ToastContent | null>(null);
  useAnnouncement(content?.message);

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
      <CurrentToastContext value={content}>{children}</CurrentToastContext>
    </ToastContext>
  );
}
