import UserX from 'lucide-react-native/icons/user-x';
import { type ReactElement, useState } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ListRow } from '../../components/ListRow';
import { useDeleteAccountMutation } from '../../hooks/useAccountMutations';

const FAILURE_MESSAGE = 'Couldn’t reach Dogear. Deleting your account needs a connection.';

export function DeleteAccountRow(): ReactElement {
  const deleteAccount = useDeleteAccountMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  function closeDialog(): void {
    setIsConfirming(false);
    deleteAccount.reset();
  }

  return (
    <>
      <ListRow
        title="Delete account"
        icon={UserX}
        color="danger"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        isDestructive
        title="Delete your account?"
        message="This erases all your recipes, cookbooks and photos, on every device. It can’t be undone."
        confirmLabel="Delete everything"
        isLoading={deleteAccount.isPending}
        errorMessage={deleteAccount.isError ? FAILURE_MESSAGE : undefined}
        onConfirm={() => deleteAccount.mutate()}
        onCancel={closeDialog}
      />
    </>
  );
}
