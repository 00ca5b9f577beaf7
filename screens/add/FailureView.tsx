import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import { SheetScrollView } from '../../components/SheetScrollView';
import { TextButton } from '../../components/TextButton';
import { FAILURE_MESSAGES } from './failureMessages';
import { OtherWaysCard } from './OtherWaysCard';
import { type AddFlow, getPendingImportId, type OutcomeView } from './useAddFlow';

interface FailureViewProps {
  flow: AddFlow;
  view: OutcomeView<'failed'>;
}

export function FailureView({ flow, view: { job, outcome } }: FailureViewProps): ReactElement {
  const { explanation, isRetryable } = FAILURE_MESSAGES[outcome.reason];
  // A pending import has its own Retry in Library.
  const canRetry = isRetryable && job.source.type === 'link';
  return (
    <SheetScrollView>
      <Notice
        tone="danger"
        icon={TriangleAlert}
        message={explanation}
        action={canRetry ? { label: 'Try again', onPress: () => flow.startImport(job) } : undefined}
      />
      <OtherWaysCard
        flow={flow}
        failedDraft={outcome.draft}
        pendingImportId={getPendingImportId(job)}
      />
      <TextButton label="Try another link" onPress={() => flow.showView({ name: 'link' })} />
    </SheetScrollView>
  );
}
