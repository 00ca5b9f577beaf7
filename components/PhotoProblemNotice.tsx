import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';

import { useDeviceServices } from '../contexts/DeviceServicesContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import type { PhotoProblem } from '../hooks/usePhotoPicker';
import { Notice } from './Notice';

const MESSAGES: Record<PhotoProblem, string> = {
  denied: 'To add a photo, allow Dogear to access your photos.',
  unreadable: 'Couldn’t open that photo. Try again, or choose another.',
  too_large: 'This photo is too large to sync (over 20 MB or 100 megapixels). Choose another.',
  invalid_image: 'This photo can’t be synced. Choose a JPEG, PNG, WebP or HEIC photo.',
};

interface PhotoProblemNoticeProps {
  problem: PhotoProblem | null;
  className?: string;
}

export function PhotoProblemNotice({
  problem,
  className,
}: PhotoProblemNoticeProps): ReactElement | null {
  const { linkOpener } = useDeviceServices();
  useAnnouncement(problem ? MESSAGES[problem] : undefined);
  if (!problem) {
    return null;
  }
  const settingsAction = { label: 'Open settings', onPress: () => linkOpener.openSettings() };
  return (
    <Notice
      tone="warning"
      icon={ImageOff}
      message={MESSAGES[problem]}
      action={problem === 'denied' ? settingsAction : undefined}
      className={className}
    />
  );
}
