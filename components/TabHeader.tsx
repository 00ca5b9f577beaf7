import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { BAR_MAX_FONT_SCALE } from '../theme/layout';
import { ThemedText } from './ThemedText';
import { IconButton } from './IconButton';

interface TabHeaderProps {
  title: string;
  /** A control before the Settings button. */
  children?: ReactNode;
}

/** The large title of a tab, with the Settings button. */
export function TabHeader({ title, children }: TabHeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <View className="flex-row items-center gap-2 px-gutter py-3.5">
      <ThemedText
        role="heading"
        variant="screen"
        className="grow"
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
      >
        {title}
      </ThemedText>
      {children && <View className="shrink">{children}</View>}
      <IconButton
        icon={Settings}
        label="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}
