import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useUnsavedEdits } from '../../hooks/useUnsavedEdits';

/** Reopens the editors that held unsaved changes when the app last stopped. */
export function useEditRestoration(): void {
  const navigation = useNavigation();
  const { listEdits } = useUnsavedEdits();

  useEffect(() => {
    let isMounted = true;
    void listEdits().then(edits => {
      if (isMounted) {
        edits.forEach(edit =>
          navigation.dispatch(StackActions.push('Editor', { mode: 'restore', edit })),
        );
      }
    });
    return () => {
      isMounted = false;
    };
  }, [listEdits, navigation]);
}
