import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ToastContent } from '../contexts/ToastContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useTabBarInset } from '../hooks/useTabBarInset';
import { shadows } from '../theme/shadows';
import { AppText } from './AppText';
import { TextButton } from './TextButton';

interface ToastProps extends ToastContent {
  onDismiss: () => void;
}

export function Toast({ message, action, onDismiss }: ToastProps): ReactElement {
  const bottom = useTabBarInset();
  useAnnouncement(message);

  function runAction(): void {
    onDismiss();
    action?.onPress();
  }

  return (
    <View className="absolute inset-x-0 items-center px-gutter" style={{ bottom }}>
      <View
        role="status"
        className="min-h-control w-full max-w-form flex-row items-center gap-3 rounded-card bg-textPrimary px-4"
        style={shadows.floating}
      >
        <AppText weight="medium" color="background" numberOfLines={3} className="my-3 flex-1">
          {message}
        </AppText>
        {action && <TextButton label={action.label} color="primaryMuted" onPress={runAction} />}
      </View>
    </View>
  );
}
