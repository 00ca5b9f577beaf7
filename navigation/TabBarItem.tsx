import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { ThemedText } from '../components/ThemedText';
import { Icon } from '../components/Icon';

interface TabBarItemProps {
  label: string;
  icon: LucideIcon;
  isSelected: boolean;
  onPress: () => void;
}

export function TabBarItem({ label, icon, isSelected, onPress }: TabBarItemProps): ReactElement {
  const color = isSelected ? 'primary' : 'textSecondary';
  return (
    <Pressable
      role="tab"
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      className={clsx(
        'shrink grow items-center justify-center gap-px rounded-full active:opacity-60',
        isSelected ? 'bg-primaryMuted' : 'bg-transparent',
      )}
    >
      <Icon icon={icon} size={21} color={color} />
      <ThemedText
        variant="tag"
        color={color}
        numberOfLines={1}
        allowFontScaling={false}
        className="min-w-touch text-center"
      >
        {label}
      </ThemedText>
    </Pressable>
  );
}
