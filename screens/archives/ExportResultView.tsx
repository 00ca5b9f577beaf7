import CloudOff from 'lucide-react-native/icons/cloud-off';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { SheetFooter } from '../../components/SheetFooter';
import { SheetScrollView } from '../../components/SheetScrollView';
import { TextButton } from '../../components/TextButton';
import { useShareFileMutation } from '../../hooks/useArchives';
import type { ExportResult } from '../../services/archives/archiveService';
import { formatCount } from './archiveText';
import { OutcomeHeader } from './OutcomeHeader';

interface ExportResultViewProps {
  result: ExportResult;
  onDone: () => void;
}

export function ExportResultView({ result, onDone }: ExportResultViewProps): ReactElement {
  const { file, recipeCount, pendingCount } = result;
  const shareFile = useShareFileMutation();
  return (
    <>
      <SheetScrollView>
        <OutcomeHeader
          isSuccess
          title="Your export is ready"
          message={`${formatCount(recipeCount, 'recipe')} in ${file.name}`}
        />
        {pendingCount > 0 && (
          <Notice
            tone="warning"
            icon={CloudOff}
            message={`It leaves out ${formatCount(pendingCount, 'change')} on this device that couldn’t be synced.`}
          />
        )}
      </SheetScrollView>
      <SheetFooter>
        <Button
          label="Save or share"
          icon={Share}
          isLoading={shareFile.isPending}
          onPress={() => shareFile.mutate(file)}
        />
        <TextButton label="Done" onPress={onDone} />
      </SheetFooter>
    </>
  );
}
