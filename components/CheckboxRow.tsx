import clsx from 'clsx';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useHapticFeedback } from '../hooks/useHapticFeedback';
import { Icon } from './Icon';

interface CheckboxRowProps {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  isDisabled?: boolean;
  children: ReactNode;
}

export function CheckboxRow({
  isChecked,
  onChange,
  isDisabled = false,
  children,
}: CheckboxRowProps): ReactElement {
  const triggerHaptic = useHapticFeedback();

  function toggleChecked(): void {
    triggerHaptic('selection');
    onChange(!isChecked);
  }

  return (
    <Pressable
      role="checkbox"
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={toggleChecked}
      className="min-h-control flex-row items-center gap-3 px-4 py-2.5 active:bg-surfaceMuted"
    >
      <View
        className={clsx(
          'size-6 items-center justify-center rounded-lg border',
          isChecked ? 'border-primary bg-primary' : 'border-textSecondary bg-transparent',
          isDisabled && 'opacity-40',
        )}
      >
        {isChecked && <Icon icon={Check} size={16} color="onPrimary" strokeWidth={3} />}
      </View>
      <View className="flex-1">{children}</View>
    </Pressable>
  );
}
