import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useStatusBarStyle } from '../../theme/statusBar';

/** Makes this screen's status bar light while `isEnabled`, whatever the system's scheme. */
export function useLightStatusBar(isEnabled: boolean): void {
  const navigation = useNavigation();
  const defaultStyle = useStatusBarStyle();

  useEffect(() => {
    navigation.setOptions({ statusBarStyle: isEnabled ? 'light' : defaultStyle });
    return () => navigation.setOptions({ statusBarStyle: defaultStyle });
  }, [defaultStyle, isEnabled, navigation]);
}
