import LogOut from 'lucide-react-native/icons/log-out';
import pluralize from 'pluralize';
import type { ReactElement } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ListRow } from '../../components/ListRow';
import { Spinner } from '../../components/Spinner';
import { useFlushChangesMutation, useSignOutMutation } from '../../hooks/useAccountMutations';

function getMessage(pendingCount: number): string {
  if (pendingCount === 0) {
    return 'Everything is synced. Your recipes leave this device and come back when you sign in.';
  }
  return `${pluralize('change', pendingCount, true)} couldn’t be synced and will be lost if you sign out now.`;
}

export function SignOutRow(): ReactElement {
  const flushChanges = useFlushChangesMutation();
  const signOut = useSignOutMutation();
  const pendingCount = flushChanges.data ?? 0;

  return (
    <>
      <ListRow
        title="Sign out"
        icon={LogOut}
        isDisabled={flushChanges.isPending}
        trailing={flushChanges.isPending && <Spinner label="Syncing" />}
        onPress={() => flushChanges.mutate()}
      />
      <ConfirmDialog
        isOpen={flushChanges.isSuccess}
        title="Sign out?"
        message={getMessage(pendingCount)}
        confirmLabel={pendingCount > 0 ? 'Sign out anyway' : 'Sign out'}
        isDestructive={pendingCount > 0}
        isLoading={signOut.isPending}
        onConfirm={() => signOut.mutate()}
        onCancel={flushChanges.reset}
      />
    </>
  );
}
