import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useEffect } from 'react';
import { useController, useForm } from 'react-hook-form';
import {
  type CookbookDraft,
  cookbookDraftSchema,
  DuplicateCookbookNameError,
} from '../domain/cookbooks/cookbookDraft';
import { Button } from './Button';
import { CookbookCoverField } from './CookbookCoverField';
import { FieldError } from './FieldError';
import { SheetFooter } from './SheetFooter';
import { SheetScrollView } from './SheetScrollView';
import { TextField } from './TextField';

const EMPTY_DRAFT: CookbookDraft = { name: '', description: null, coverUrl: null };

interface CookbookFormProps {
  initialDraft?: CookbookDraft;
  submitLabel: string;
  /** Receives the draft, and the draft that the form opened with. */
  onSubmit: (draft: CookbookDraft, initialDraft: CookbookDraft) => Promise<void>;
  onDirtyChange: (isDirty: boolean) => void;
}

export function CookbookForm({
  initialDraft = EMPTY_DRAFT,
  submitLabel,
  onSubmit,
  onDirtyChange,
}: CookbookFormProps): ReactElement {
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(cookbookDraftSchema),
    defaultValues: initialDraft,
  });
  const name = useController({ control, name: 'name' }).field;
  const description = useController({ control, name: 'description' }).field;
  const cover = useController({ control, name: 'coverUrl' }).field;
  const { isDirty } = formState;

  useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange]);

  const submitForm = handleSubmit(async draft => {
    try {
      await onSubmit(draft, formState.defaultValues as CookbookDraft);
    } catch (error) {
      if (error instanceof DuplicateCookbookNameError) {
        setError('name', { message: error.message });
      } else {
        setError('root', { message: 'Couldn’t save the cookbook. Please try again.' });
      }
    }
  });

  return (
    <>
      <SheetScrollView>
        <TextField
          label="Name"
          placeholder="Weeknights"
          autoCapitalize="words"
          enterKeyHint="done"
          value={name.value}
          onChangeText={name.onChange}
          errorMessage={formState.errors.name?.message}
        />
        <TextField
          label="Description (optional)"
          placeholder="What goes in it?"
          multiline
          className="max-h-32"
          value={description.value ?? ''}
          onChangeText={text => description.onChange(text || null)}
          errorMessage={formState.errors.description?.message}
        />
        <CookbookCoverField coverUrl={cover.value} onChange={cover.onChange} />
      </SheetScrollView>
      <SheetFooter>
        <FieldError message={formState.errors.root?.message} />
        <Button label={submitLabel} isLoading={formState.isSubmitting} onPress={submitForm} />
      </SheetFooter>
    </>
  );
}
