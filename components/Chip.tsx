import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useHapticFeedback } from '../hooks/useHapticFeedback';
import { useWidthClass } from '../theme/widthClass';
import { ThemedText, type TextColor } from './ThemedText';
import { Icon } from './Icon';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Gives the chip the `selectionRole`. Without it the chip is a button. */
  isSelected?: boolean;
  selectionRole?: 'checkbox' | 'radio';
  icon?: LucideIcon;
  /** The colour of the label and the icon while the chip is not selected. */
  color?: TextColor;
}

/** A 36 pt pill inside a 44 pt touch target: rows of chips need no vertical gap. */
export function Chip({
  label,
  onPress,
  isSelected,
  selectionRole = 'checkbox',
  icon,
  color = 'textPrimary',
}: ChipProps): ReactElement {
  const triggerHaptic = useHapticFeedback();
  const isNarrow = useWidthClass() === 'narrow';
  const contentColor = isSelected ? 'background' : color;

  function handlePress(): void {
    triggerHaptic('selection');
    onPress();
  }

  return (
    <Pressable
      role={isSelected === undefined ? 'button' : selectionRole}
      aria-checked={isSelected}
      onPress={handlePress}
      className="max-w-full py-1 active:opacity-70"
    >
      <View
        className={clsx(
          'min-h-9 flex-row items-center gap-1.5 rounded-full border py-1',
          isNarrow ? 'px-2' : 'px-3.5',
          isSelected ? 'border-textPrimary bg-textPrimary' : 'border-border bg-surface',
        )}
      >
        {icon && <Icon icon={icon} size={15} color={contentColor} />}
        <ThemedText
          variant="secondary"
          weight="semibold"
          color={contentColor}
          numberOfLines={1}
          className="shrink"
        >
          {label}
        </ThemedText>
      </View>
    </Pressable>
  );
}
