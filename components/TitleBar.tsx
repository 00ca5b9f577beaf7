import { useNavigation } from '@react-navigation/native';
import clsx from 'clsx';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { BAR_MAX_FONT_SCALE } from '../theme/layout';
import { ThemedText } from './ThemedText';
import { IconButton } from './IconButton';

interface TitleBarProps {
  title?: string;
  /** Replaces the Back button. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The top bar of a pushed screen. */
export function TitleBar({ title, leading, trailing }: TitleBarProps): ReactElement {
  const navigation = useNavigation();
  // Equal widths centre the title. A custom `leading` pairs with a compact `Button`.
  const sideClassName = leading ? 'min-w-[72px]' : 'min-w-touch';
  return (
    <View className="flex-row items-center gap-2 px-gutter pb-2.5 pt-1.5">
      <View className={clsx('items-start', sideClassName)}>
        {leading ?? <IconButton icon={ChevronLeft} label="Back" onPress={navigation.goBack} />}
      </View>
      <View className="flex-1">
        {title ? (
          <ThemedText
            role="heading"
            variant="large"
            weight="bold"
            numberOfLines={1}
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            className="text-center"
          >
            {title}
          </ThemedText>
        ) : null}
      </View>
      <View className={clsx('flex-row justify-end gap-2', sideClassName)}>{trailing}</View>
    </View>
  );
}
