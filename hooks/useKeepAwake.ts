import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useDeviceServices } from '../contexts/DeviceServicesContext';

/** Keeps the display on while the calling screen is focused. */
export function useKeepAwake(): void {
  const { keepAwake } = useDeviceServices();
  useFocusEffect(
    useCallback(() => {
      keepAwake.activate();
      return () => keepAwake.deactivate();
    }, [keepAwake]),
  );
}
