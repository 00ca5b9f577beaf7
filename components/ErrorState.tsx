import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { IconBadge } from './IconBadge';

interface ErrorStateProps {
  title: string;
  message?: string;
  onRetry: () => void;
}

export function ErrorState({
  title,
  message = 'Nothing is lost. Try again, or restart Dogear if it keeps happening.',
  onRetry,
}: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      illustration={<IconBadge icon={TriangleAlert} tone="warning" size="large" />}
      title={title}
      message={message}
    >
      <Button variant="secondary" label="Try again" onPress={onRetry} />
    </EmptyState>
  );
}
