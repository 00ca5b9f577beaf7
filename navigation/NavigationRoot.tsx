import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { OverlayHost } from '../components/OverlayHost';
import { useDeviceServices } from '../contexts/DeviceServicesContext';
import { useColors } from '../theme/colors';

export function NavigationRoot({ children }: { children: ReactNode }): ReactElement {
  const { splashScreen } = useDeviceServices();
  const { background } = useColors();
  const theme = useMemo<Theme>(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );

  return (
    <NavigationContainer theme={theme} onReady={() => splashScreen.hide()}>
      <OverlayHost>{children}</OverlayHost>
    </NavigationContainer>
  );
}
