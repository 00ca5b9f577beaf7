import { type ReactElement, useState } from 'react';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { SheetFooter } from '../../components/SheetFooter';
import { SheetScrollView } from '../../components/SheetScrollView';
import { TextButton } from '../../components/TextButton';
import type { ArchiveJob } from '../../services/archives/archiveJobs';
import { describeImport, ENTRY_FAILURE_MESSAGES, JOB_FAILURE_MESSAGES } from './archiveText';
import { OutcomeHeader } from './OutcomeHeader';

const PAGE_SIZE = 50;

interface ImportResultViewProps {
  job: ArchiveJob;
  onDone: () => void;
}

export function ImportResultView({ job, onDone }: ImportResultViewProps): ReactElement {
  const { error, failures, importedCount } = job;
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const isSuccess = error === null && (importedCount > 0 || failures.length === 0);
  return (
    <>
      <SheetScrollView>
        <OutcomeHeader isSuccess={isSuccess} {...describeImport(job)} />
        {error && <Notice tone="danger" message={JOB_FAILURE_MESSAGES[error]} />}
        {failures.length > 0 && (
          <Card>
            {failures.slice(0, visibleCount).map(({ name, reason }, index) => (
              <ListRow key={index} title={name} subtitle={ENTRY_FAILURE_MESSAGES[reason]} />
            ))}
          </Card>
        )}
        {failures.length > visibleCount && (
          <TextButton label="Show more" onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)} />
        )}
      </SheetScrollView>
      <SheetFooter>
        <Button label="Done" onPress={onDone} />
      </SheetFooter>
    </>
  );
}
