import { type ReactElement, useCallback, useMemo, useRef } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { type AnimatedRef, useDerivedValue } from 'react-native-reanimated';

import { SortableList } from '../../components/SortableList';
import { ThemedText } from '../../components/ThemedText';
import { TextButton } from '../../components/TextButton';
import type { RowListName } from '../../domain/editor/editorForm';
import type { EditorRow } from '../../domain/editor/rowList';
import { shadows } from '../../theme/shadows';
import { AddRowButton } from './AddRowButton';
import { RowField } from './RowField';
import { ROW_LIST_LABELS } from './rowListLabels';
import type { EditorForm } from './types';
import { useBatchedRows } from './useBatchedRows';
import { useRowListActions } from './useRowListActions';

interface RowListFieldProps {
  form: EditorForm;
  listName: RowListName;
  scrollViewRef: AnimatedRef<KeyboardAwareScrollViewRef>;
}

interface NumberedRow {
  key: string;
  row: EditorRow;
  ordinal: number;
  headingKey: string | null;
}

function numberRows(rows: EditorRow[]): NumberedRow[] {
  let headingCount = 0;
  let lineCount = 0;
  let headingKey: string | null = null;
  return rows.map(row => {
    if (row.isHeading) {
      headingKey = row.key;
      return { key: row.key, row, ordinal: ++headingCount, headingKey: null };
    }
    return { key: row.key, row, ordinal: ++lineCount, headingKey };
  });
}

export function RowListField({ form, listName, scrollViewRef }: RowListFieldProps): ReactElement {
  const { control } = form;
  const { value: rows, onChange: setRows } = useController({
    control,
    name: `${listName}.rows`,
  }).field;
  const batchedRows = useBatchedRows(useMemo(() => numberRows(rows), [rows]));
  const areAllRowsMounted = batchedRows.length === rows.length;
  // A shared value, because a changed boolean prop makes Sortable render every handle again.
  const isSortEnabled = useDerivedValue(() => areAllRowsMounted);
  const actions = useRowListActions(form, listName, setRows);
  const labels = ROW_LIST_LABELS[listName];

  // Sortable keeps a new row off screen until it has measured it, which then resizes the list.
  const keyToFocus = useRef<string | null>(null);
  const cancelPendingFocus = useCallback(() => {
    keyToFocus.current = null;
  }, []);

  const renderRow = useCallback(
    ({ item: { row, ordinal, headingKey } }: { item: NumberedRow }) => (
      <RowField
        control={control}
        listName={listName}
        rowKey={row.key}
        isHeading={row.isHeading}
        ordinal={ordinal}
        headingKey={headingKey}
        actions={actions}
        onFocus={cancelPendingFocus}
      />
    ),
    [actions, cancelPendingFocus, control, listName],
  );

  function appendRow(isHeading: boolean): void {
    keyToFocus.current = actions.appendRow(isHeading);
  }

  function handleListLayout(): void {
    if (keyToFocus.current) {
      form.setFocus(`${listName}.texts.${keyToFocus.current}`);
    } else {
      scrollViewRef.current?.assureFocusedInputVisible();
    }
  }

  return (
    <View>
      <View className="flex-row flex-wrap items-center justify-between">
        <ThemedText role="heading" variant="section">
          {labels.title}
        </ThemedText>
        <TextButton variant="secondary" label="Add heading" onPress={() => appendRow(true)} />
      </View>
      <View className="overflow-hidden rounded-card bg-surface" style={shadows.card}>
        <View onLayout={handleListLayout}>
          <SortableList
            data={batchedRows}
            renderItem={renderRow}
            sortEnabled={isSortEnabled}
            overDrag="none"
            activeItemScale={1}
            inactiveItemOpacity={0.6}
            itemEntering={null}
            itemExiting={null}
            itemsLayoutTransitionMode="reorder"
            scrollableRef={scrollViewRef}
            onDragEnd={({ data }) => setRows(data.map(item => item.row))}
          />
        </View>
        <AddRowButton label={`Add ${labels.line.toLowerCase()}`} onPress={() => appendRow(false)} />
      </View>
    </View>
  );
}
