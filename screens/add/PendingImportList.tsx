import { type ReactElement, useState } from 'react';
import { Card } from '../../components/Card';
import { TextButton } from '../../components/TextButton';
import { usePendingImportsQuery } from '../../hooks/useImports';
import { PendingImportRow } from './PendingImportRow';

const COLLAPSED_ROW_COUNT = 3;

/** The links that wait for a connection, a review or a retry. */
export function PendingImportList(): ReactElement | null {
  const pendingImports = usePendingImportsQuery().data ?? [];
  const [isExpanded, setIsExpanded] = useState(false);

  if (pendingImports.length === 0) {
    return null;
  }
  const visibleImports = isExpanded ? pendingImports : pendingImports.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <Card className="mx-gutter mb-3.5 mt-1">
      {visibleImports.map(pendingImport => (
        <PendingImportRow key={pendingImport.id} pendingImport={pendingImport} />
      ))}
      {pendingImports.length > COLLAPSED_ROW_COUNT && (
        <TextButton
          variant="secondary"
          label={isExpanded ? 'Show fewer' : `Show all ${pendingImports.length} links`}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Card>
  );
}
