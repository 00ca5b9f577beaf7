import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { ThemedText, type TextColor } from './ThemedText';
import { Icon } from './Icon';

interface ListRowProps {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  trailing?: ReactNode;
  color?: TextColor;
  /** Without it the row is static. */
  onPress?: () => void;
  isDisabled?: boolean;
}

const ROW_CLASSES = 'min-h-[50px] flex-row items-center gap-3 px-4 py-3';

/** One row of a `Card`. */
export function ListRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  color = 'textPrimary',
  onPress,
  isDisabled = false,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      {icon && <Icon icon={icon} color={color} />}
      <View className="flex-1">
        <ThemedText weight={subtitle ? 'semibold' : 'medium'} color={color}>
          {title}
        </ThemedText>
        {subtitle ? (
          <ThemedText variant="secondary" color="textSecondary">
            {subtitle}
          </ThemedText>
        ) : null}
      </View>
      {value ? (
        <ThemedText variant="secondary" color="textSecondary" className="max-w-[50%] text-right">
          {value}
        </ThemedText>
      ) : null}
      {trailing}
    </>
  );

  if (!onPress) {
    return (
      <View accessible={!trailing} className={ROW_CLASSES}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={onPress}
      className={`${ROW_CLASSES} active:bg-surfaceMuted`}
    >
      {content}
    </Pressable>
  );
}
