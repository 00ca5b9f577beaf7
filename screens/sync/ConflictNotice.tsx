import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import { type ReactElement, useState } from 'react';

import { Notice } from '../../components/Notice';
import { useConflictsQuery } from '../../hooks/useConflicts';
import { ConflictSheet } from './ConflictSheet';

interface ConflictNoticeProps {
  recipeId: string;
  className?: string;
}

export function ConflictNotice({ recipeId, className }: ConflictNoticeProps): ReactElement {
  const { data: conflicts = [] } = useConflictsQuery(recipeId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      {conflicts.length > 0 && (
        <Notice
          icon={GitCompareArrows}
          message="Also edited on another device"
          action={{ label: 'Compare', onPress: () => setIsSheetOpen(true) }}
          className={className}
        />
      )}
      <ConflictSheet
        recipeId={recipeId}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
