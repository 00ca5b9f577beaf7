import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

interface DiscardGuard {
  isAsking: boolean;
  confirmDiscard: () => void;
  cancelDiscard: () => void;
}

/**
 * Holds back Cancel, Back and the swipe while `hasChanges`. Calls `onLeave` when the user leaves
 * the screen, but not when an expired session unmounts it.
 */
export function useDiscardGuard(hasChanges: boolean, onLeave: () => void): DiscardGuard {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data }) => {
    Keyboard.dismiss();
    setPendingAction(data.action);
  });

  useEffect(
    () => (hasChanges ? undefined : navigation.addListener('beforeRemove', onLeave)),
    [hasChanges, navigation, onLeave],
  );

  function confirmDiscard(): void {
    if (pendingAction) {
      setPendingAction(null);
      onLeave();
      navigation.dispatch(pendingAction);
    }
  }

  return {
    isAsking: pendingAction !== null,
    confirmDiscard,
    cancelDiscard: () => setPendingAction(null),
  };
}
