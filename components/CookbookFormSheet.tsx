import { type ComponentProps, type ReactElement, useState } from 'react';
import { CookbookForm } from './CookbookForm';
import { DiscardDialog } from './DiscardDialog';
import { Sheet } from './Sheet';

type CookbookFormSheetProps = Omit<ComponentProps<typeof CookbookForm>, 'onDirtyChange'> & {
  isOpen: boolean;
  onClose: () => void;
  title: string;
};

/** The sheet that creates or edits a cookbook. Dismissing it with changes asks first. */
export function CookbookFormSheet({
  isOpen,
  onClose,
  title,
  ...formProps
}: CookbookFormSheetProps): ReactElement {
  const [isDirty, setIsDirty] = useState(false);
  const [isAsking, setIsAsking] = useState(false);

  function confirmDiscard(): void {
    setIsAsking(false);
    onClose();
  }

  return (
    <>
      <Sheet isOpen={isOpen} onClose={isDirty ? () => setIsAsking(true) : onClose} title={title}>
        <CookbookForm {...formProps} onDirtyChange={setIsDirty} />
      </Sheet>
      <DiscardDialog
        isOpen={isAsking}
        message="What you’ve entered hasn’t been saved."
        onConfirm={confirmDiscard}
        onCancel={() => setIsAsking(false)}
      />
    </>
  );
}
