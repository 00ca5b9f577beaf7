import clsx from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useHapticFeedback } from '../hooks/useHapticFeedback';
import { ThemedText } from './ThemedText';

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** `compact` is as wide as its labels; `regular` fills its row. */
  size?: 'regular' | 'compact';
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  size = 'regular',
}: SegmentedControlProps<Value>): ReactElement {
  const triggerHaptic = useHapticFeedback();
  const isCompact = size === 'compact';

  function selectValue(selectedValue: Value): void {
    triggerHaptic('selection');
    onChange(selectedValue);
  }

  return (
    <View role="radiogroup" aria-label={label} className="max-w-full flex-row px-[3px]">
      <View
        className={clsx(
          'absolute inset-x-0 rounded-full bg-surfaceMuted dark:bg-surface',
          isCompact ? 'inset-y-[5px]' : 'inset-y-0',
        )}
      />
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => selectValue(option.value)}
            className={clsx(
              'min-h-touch active:opacity-70',
              isCompact ? 'shrink py-2' : 'flex-1 py-[3px]',
            )}
          >
            <View
              className={clsx(
                'grow items-center justify-center rounded-full px-3',
                isSelected ? 'bg-surface dark:bg-border' : 'bg-transparent',
              )}
            >
              <ThemedText
                variant="secondary"
                weight="semibold"
                color={isSelected ? 'textPrimary' : 'textSecondary'}
                className="text-center"
              >
                {option.label}
              </ThemedText>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
