import clsx from 'clsx';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement, useMemo } from 'react';
import { useController } from 'react-hook-form';
import { type TextInputKeyPressEvent, View } from 'react-native';

import { ThemedText } from '../../components/ThemedText';
import { ThemedTextInput } from '../../components/ThemedTextInput';
import { DragHandle } from '../../components/DragHandle';
import { FieldError } from '../../components/FieldError';
import { IconButton } from '../../components/IconButton';
import type { RowListName } from '../../domain/editor/editorForm';
import { countLineBreaks } from '../../domain/editor/rowList';
import { IngredientReading } from './IngredientReading';
import { ROW_LIST_LABELS } from './rowListLabels';
import type { EditorControl } from './types';
import type { RowListActions } from './useRowListActions';

const MAX_EXCERPT_LENGTH = 60;

interface RowFieldProps {
  control: EditorControl;
  listName: RowListName;
  rowKey: string;
  isHeading: boolean;
  /** Counts from 1, lines and headings separately. */
  ordinal: number;
  /** The heading above this line, which is invalid while its lines are blank. */
  headingKey: string | null;
  actions: RowListActions;
  onFocus: () => void;
}

export const RowField = memo(function RowFieldView({
  control,
  listName,
  rowKey,
  isHeading,
  ordinal,
  headingKey,
  actions,
  onFocus,
}: RowFieldProps): ReactElement {
  const { field, fieldState } = useController({
    control,
    name: `${listName}.texts.${rowKey}`,
    rules: { deps: headingKey ? `${listName}.texts.${headingKey}` : undefined },
  });
  const text = field.value;
  const labels = ROW_LIST_LABELS[listName];
  const label = isHeading ? `${labels.line} heading ${ordinal}` : `${labels.line} ${ordinal}`;
  const isIngredient = listName === 'ingredients' && !isHeading;
  const isStep = listName === 'steps' && !isHeading;
  const hasReading = isIngredient && text.trim() !== '';

  // An insertion renumbers every later row. These do not use `ordinal`, so they skip that render.
  const excerpt = text.trim().slice(0, MAX_EXCERPT_LENGTH) || 'blank line';
  const dragHandle = useMemo(
    () => (
      <DragHandle label={`Reorder ${excerpt}`} onMove={offset => actions.moveRow(rowKey, offset)} />
    ),
    [actions, excerpt, rowKey],
  );
  const removeButton = useMemo(
    () => (
      <IconButton
        variant="plain"
        icon={X}
        color="textSecondary"
        label={`Remove ${excerpt}`}
        onPress={() => actions.removeRow(rowKey)}
      />
    ),
    [actions, excerpt, rowKey],
  );

  function handleChangeText(changedText: string): void {
    // An imported step can hold line breaks of its own; only added ones split it.
    if (countLineBreaks(changedText) <= countLineBreaks(text)) {
      field.onChange(changedText);
    } else if (changedText === `${text}\n`) {
      actions.submitRow(rowKey);
    } else {
      actions.splitText(rowKey, changedText);
    }
  }

  function handleKeyPress(event: TextInputKeyPressEvent): void {
    if (event.nativeEvent.key === 'Backspace' && text === '') {
      event.preventDefault();
      actions.joinWithPrevious(rowKey);
    }
  }

  return (
    <View
      className={clsx(
        'flex-row items-center border-b border-border pr-1',
        isHeading ? 'bg-surfaceMuted' : 'bg-surface',
      )}
    >
      {dragHandle}
      {isStep && (
        <View
          aria-hidden
          className="mr-2.5 mt-2.5 min-h-7 min-w-7 items-center justify-center self-start rounded-full bg-primaryMuted px-1"
        >
          <ThemedText variant="secondary" weight="bold" color="primary">
            {ordinal}
          </ThemedText>
        </View>
      )}
      <View className="flex-1">
        <ThemedTextInput
          ref={field.ref}
          aria-label={label}
          value={text}
          placeholder={isHeading ? labels.headingPlaceholder : labels.placeholder}
          multiline
          scrollEnabled={false}
          // In a step, Return inserts a line break, which splits the step at the cursor.
          returnKeyType={isStep ? 'default' : 'next'}
          submitBehavior={isStep ? 'newline' : 'submit'}
          autoCapitalize={isIngredient ? 'none' : 'sentences'}
          fontClassName={clsx('text-body', isHeading ? 'font-bold' : 'font-regular')}
          className="px-0 py-[13px]"
          onChangeText={handleChangeText}
          onKeyPress={handleKeyPress}
          onSubmitEditing={() => actions.submitRow(rowKey)}
          onFocus={onFocus}
        />
        {(hasReading || fieldState.error) && (
          <View pointerEvents="none" className="-mt-2.5 pb-3">
            {hasReading && <IngredientReading rawText={text} />}
            <FieldError message={fieldState.error?.message} />
          </View>
        )}
      </View>
      {removeButton}
    </View>
  );
});
