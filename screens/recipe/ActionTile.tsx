import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, useWindowDimensions } from 'react-native';

import { ThemedText } from '../../components/ThemedText';
import { Icon } from '../../components/Icon';
import { shadows } from '../../theme/shadows';

/** The narrowest window that fits four tiles at the default text size. Below it a row has two. */
const MIN_SINGLE_ROW_WIDTH = 360;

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
  const { width, fontScale } = useWindowDimensions();
  const isSingleRow = width >= MIN_SINGLE_ROW_WIDTH * fontScale;
  const color = isDone ? 'success' : 'textPrimary';
  return (
    <Pressable
      role="button"
      aria-label={accessibleLabel ?? label}
      onPress={onPress}
      className={clsx(
        'min-h-[60px] grow items-center justify-center gap-1 rounded-input px-0.5 py-2 active:opacity-70',
        isDone ? 'bg-successMuted' : 'bg-surface',
        isSingleRow ? 'basis-1/5' : 'basis-2/5',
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
