import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { PlaceholderMessage } from '../../components/PlaceholderMessage';
import { IconBadge } from '../../components/IconBadge';
import { useAnnouncement } from '../../hooks/useAnnouncement';

interface OutcomeHeaderProps {
  isSuccess: boolean;
  title: string;
  message: string;
}

export function OutcomeHeader({ isSuccess, title, message }: OutcomeHeaderProps): ReactElement {
  useAnnouncement(`${title}. ${message}`);
  const icon = isSuccess ? CircleCheck : TriangleAlert;
  return (
    <PlaceholderMessage
      illustration={<IconBadge size="large" icon={icon} tone={isSuccess ? 'success' : 'warning'} />}
      title={title}
      message={message}
    />
  );
}
