import { useSyncExternalStore } from 'react';
import { useDeviceServices } from '../contexts/DeviceServicesContext';

export function useIsOnline(): boolean {
  const { networkMonitor } = useDeviceServices();
  return useSyncExternalStore(networkMonitor.subscribe, networkMonitor.isOnline);
}
