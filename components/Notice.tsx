import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { ThemedText } from './ThemedText';
import { Icon } from './Icon';
import { TextButton } from './TextButton';
import { type Tone, TONES } from './tones';

/** With less room than this for the message, the action moves below it. */
const MIN_MESSAGE_WIDTH = 140;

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
  icon = tone === 'danger' ? TriangleAlert : Info,
  action,
  className,
}: NoticeProps): ReactElement {
  const { background, color } = TONES[tone];
  const { fontScale } = useWindowDimensions();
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
      <View className="flex-1 flex-row flex-wrap items-center gap-2.5 py-3">
        <View className="shrink grow" style={{ flexBasis: MIN_MESSAGE_WIDTH * fontScale }}>
          <ThemedText variant="secondary" weight="semibold" color={color}>
            {message}
          </ThemedText>
        </View>
        {action && <TextButton variant="secondary" color={color} className="-my-2.5" {...action} />}
      </View>
    </View>
  );
}
