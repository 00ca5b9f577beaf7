import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Button } from './Button';
import { PlaceholderMessage } from './PlaceholderMessage';
import { IconBadge } from './IconBadge';

interface RetryMessageProps {
  title: string;
  message?: string;
  onRetry: () => void;
}

export function RetryMessage({
  title,
  message = 'Nothing is lost. Try again, or restart Dogear if it keeps happening.',
  onRetry,
}: RetryMessageProps): ReactElement {
  return (
    <PlaceholderMessage
      illustration={<IconBadge icon={TriangleAlert} tone="warning" size="large" />}
      title={title}
      message={message}
    >
      <Button variant="secondary" label="Try again" onPress={onRetry} />
    </PlaceholderMessage>
  );
}
