import { useMemo } from 'react';

import { useAccount } from '../contexts/AccountContext';
import {
  createUnsavedEditStore,
  type UnsavedEditStore,
} from '../services/editor/createUnsavedEditStore';

export function useUnsavedEdits(): UnsavedEditStore {
  const { storage } = useAccount();
  return useMemo(() => createUnsavedEditStore(storage), [storage]);
}
