import { trigger } from 'react-native-haptic-feedback';

import type { Haptics } from '../deviceServices';

const FEEDBACK_TYPES = {
  selection: 'selection',
  impact: 'impactLight',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
} as const;

export const haptics: Haptics = {
  playEffect: effect => trigger(FEEDBACK_TYPES[effect]),
};
