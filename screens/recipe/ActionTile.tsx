import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { ThemedText } from '../../components/ThemedText';
import { Icon } from '../../components/Icon';
import { shadows } from '../../theme/shadows';
import { useWidthClass } from '../../theme/widthClass';

interface ActionTileProps {
  icon: LucideIcon;
  label: string;
  /** Replaces `label` for a screen reader. */
  accessibleLabel?: string;
  isDone?: boolean;
  onPress: () => void;
}

export function ActionTile({
  icon,
  label,
  accessibleLabel,
  isDone = false,
  onPress,
}: ActionTileProps): ReactElement {
  const isNarrow = useWidthClass() === 'narrow';
  const color = isDone ? 'success' : 'textPrimary';
  return (
    <Pressable
      role="button"
      aria-label={accessibleLabel ?? label}
      onPress={onPress}
      className={clsx(
        'grow items-center justify-center gap-x-2 gap-y-1 rounded-input px-0.5 py-2 active:opacity-70',
        isDone ? 'bg-successMuted' : 'bg-surface',
        isNarrow
          ? 'min-h-touch basis-2/5 flex-row flex-wrap content-center'
          : 'min-h-[60px] basis-1/5',
      )}
      style={shadows.card}
    >
      <Icon icon={icon} color={color} />
      <ThemedText variant="secondary" weight="semibold" color={color} className="text-center">
        {label}
      </ThemedText>
    </Pressable>
  );
}
