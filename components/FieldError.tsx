import type { ReactElement } from 'react';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { ThemedText } from './ThemedText';

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <ThemedText role="alert" variant="secondary" weight="medium" color="danger" className="mt-1.5">
      {message}
    </ThemedText>
  );
}
