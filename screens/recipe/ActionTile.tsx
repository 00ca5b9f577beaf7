import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, useWindowDimensions } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { shadows } from '../../theme/shadows';

/** Fits the longest label at the default text size. With larger text the row of tiles wraps. */
const MIN_TILE_WIDTH = 78;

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
  const { fontScale } = useWindowDimensions();
  const color = isDone ? 'success' : 'textPrimary';
  return (
    <Pressable
      role="button"
      aria-label={accessibleLabel ?? label}
      onPress={onPress}
      className={clsx(
        'min-h-[60px] grow items-center justify-center gap-1 rounded-input px-0.5 py-2 active:opacity-70',
        isDone ? 'bg-successMuted' : 'bg-surface',
      )}
      style={[shadows.card, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
    >
      <Icon icon={icon} color={color} />
      <AppText variant="secondary" weight="semibold" color={color} className="text-center">
        {label}
      </AppText>
    </Pressable>
  );
}
