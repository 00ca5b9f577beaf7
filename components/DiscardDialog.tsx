import type { ReactElement } from 'react';
import { ConfirmDialog } from './ConfirmDialog';

interface DiscardDialogProps {
  isOpen: boolean;
  title?: string;
  message: string;
  onConfirm: () => void;
  onCancel: () => void;
}

export function DiscardDialog({
  title = 'Discard changes?',
  ...dialogProps
}: DiscardDialogProps): ReactElement {
  return (
    <ConfirmDialog
      title={title}
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      {...dialogProps}
    />
  );
}
