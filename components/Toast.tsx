import { type ReactElement, use } from 'react';
import { View } from 'react-native';
import { CurrentToastContext, useToast } from '../contexts/ToastContext';
import { shadows } from '../theme/shadows';
import { ThemedText } from './ThemedText';
import { TextButton } from './TextButton';

/** Renders the current toast, if there is one, in its parent's layout. */
export function Toast(): ReactElement | null {
  const content = use(CurrentToastContext);
  const showToast = useToast();
  if (!content) {
    return null;
  }
  const { message, action } = content;

  function runAction(): void {
    showToast(null);
    action?.onPress();
  }

  return (
    <View
      role="status"
      className="mb-3 min-h-control w-full max-w-form flex-row items-center gap-3 self-center rounded-card bg-textPrimary px-4"
      style={shadows.floating}
    >
      <ThemedText weight="medium" color="background" numberOfLines={3} className="my-3 flex-1">
        {message}
      </ThemedText>
      {action && <TextButton label={action.label} color="primaryMuted" onPress={runAction} />}
    </View>
  );
}
