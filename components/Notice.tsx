import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { TextButton } from './TextButton';
import { type Tone, TONES } from './tones';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
  className?: string;
}

export function Notice({
  message,
  tone = 'info',
  icon = Info,
  action,
  className,
}: NoticeProps): ReactElement {
  const { background, color } = TONES[tone];
  useAnnouncement(tone === 'danger' ? message : undefined);
  return (
    <View
      className={clsx(
        'min-h-touch flex-row items-center gap-2.5 rounded-input px-3.5',
        background,
        className,
      )}
    >
      <Icon icon={icon} size={18} color={color} />
      <AppText variant="secondary" weight="semibold" color={color} className="flex-1 py-3">
        {message}
      </AppText>
      {action && <TextButton variant="secondary" color={color} {...action} />}
    </View>
  );
}
