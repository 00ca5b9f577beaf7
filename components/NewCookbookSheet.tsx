import type { ReactElement } from 'react';
import type { CookbookDraft } from '../domain/cookbooks/cookbookDraft';
import { useCreateCookbookMutation } from '../hooks/useCookbooks';
import { CookbookFormSheet } from './CookbookFormSheet';

interface NewCookbookSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onCreated: (cookbookId: string) => void;
}

export function NewCookbookSheet({
  isOpen,
  onClose,
  onCreated,
}: NewCookbookSheetProps): ReactElement {
  const createCookbook = useCreateCookbookMutation();

  async function submitDraft(draft: CookbookDraft): Promise<void> {
    const cookbookId = await createCookbook.mutateAsync(draft);
    onClose();
    onCreated(cookbookId);
  }

  return (
    <CookbookFormSheet
      isOpen={isOpen}
      onClose={onClose}
      title="New cookbook"
      submitLabel="Create cookbook"
      onSubmit={submitDraft}
    />
  );
}
