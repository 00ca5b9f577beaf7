import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BAR_MAX_FONT_SCALE } from '../theme/layout';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** The large title of a tab, with the Settings button. */
export function TabHeader({ title }: { title: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <View className="flex-row items-center justify-between px-gutter py-3.5">
      <AppText role="heading" variant="screen" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
        {title}
      </AppText>
      <IconButton
        icon={Settings}
        label="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}
