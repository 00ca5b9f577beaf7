import { useDeviceServices } from '../contexts/DeviceServicesContext';
import type { HapticEffect } from '../services/deviceServices';

export function useHapticFeedback(): (effect: HapticEffect) => void {
  return useDeviceServices().haptics.playEffect;
}
