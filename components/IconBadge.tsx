import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { type Tone, TONES } from './tones';

const SIZES = {
  regular: { container: 'size-touch', iconSize: 20, strokeWidth: 2 },
  large: { container: 'size-[104px]', iconSize: 44, strokeWidth: 1.5 },
};

interface IconBadgeProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: keyof typeof SIZES;
}

export function IconBadge({
  icon,
  tone = 'primary',
  size = 'regular',
}: IconBadgeProps): ReactElement {
  const { background, color } = TONES[tone];
  const { container, iconSize, strokeWidth } = SIZES[size];
  return (
    <View className={clsx('items-center justify-center rounded-full', background, container)}>
      <Icon icon={icon} color={color} size={iconSize} strokeWidth={strokeWidth} />
    </View>
  );
}
