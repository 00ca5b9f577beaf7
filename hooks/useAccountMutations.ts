import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useAccount } from '../contexts/AccountContext';
import { useSessionManager } from '../contexts/SessionContext';
import { deleteAccount, flushBeforeSignOut, signOut } from '../services/account/accountActions';

/** Tries to sync, and resolves to the number of changes that are still only on this device. */
export function useFlushChangesMutation(): UseMutationResult<number, Error, void> {
  const account = useAccount();
  return useMutation({ mutationFn: () => flushBeforeSignOut(account) });
}

export function useSignOutMutation(): UseMutationResult<void, Error, void> {
  const account = useAccount();
  const sessionManager = useSessionManager();
  return useMutation({ mutationFn: () => signOut(account, sessionManager) });
}

export function useDeleteAccountMutation(): UseMutationResult<void, Error, void> {
  const account = useAccount();
  const sessionManager = useSessionManager();
  return useMutation({
    meta: { hasInlineError: true },
    mutationFn: () => deleteAccount(account, sessionManager),
  });
}
