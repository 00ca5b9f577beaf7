import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ThemedText } from './ThemedText';
import { Icon } from './Icon';
import { type Tone, TONES } from './tones';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Tag({ label, tone = 'neutral', icon }: TagProps): ReactElement {
  const { background, color } = TONES[tone];
  return (
    <View
      className={clsx('shrink flex-row items-center gap-1 rounded-full px-2 py-[3px]', background)}
    >
      {icon && <Icon icon={icon} size={13} color={color} strokeWidth={2.5} />}
      <ThemedText variant="tag" color={color} numberOfLines={1} className="shrink">
        {label}
      </ThemedText>
    </View>
  );
}
