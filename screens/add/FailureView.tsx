import type { ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import { SheetScrollView } from '../../components/SheetScrollView';
import { TextButton } from '../../components/TextButton';
import { getImportUrl } from '../../domain/imports/importJob';
import { FailedLinkSummary } from './FailedLinkSummary';
import { FAILURE_MESSAGES } from './failureMessages';
import { OtherWaysCard } from './OtherWaysCard';
import type { AddFlow, OutcomeView } from './useAddFlow';

interface FailureViewProps {
  flow: AddFlow;
  view: OutcomeView<'failed'>;
}

export function FailureView({ flow, view: { job, outcome } }: FailureViewProps): ReactElement {
  const { explanation, isRetryable } = FAILURE_MESSAGES[outcome.reason];
  const url = getImportUrl(job.source);

  function retryImport(): void {
    flow.startImport({ ...job, source: { type: 'link', url } });
  }

  return (
    <SheetScrollView>
      <Notice
        tone="danger"

        message={explanation}
        action={isRetryable ? { label: 'Try again', onPress: retryImport } : undefined}
      />
      {outcome.pendingImportId ? <FailedLinkSummary url={url} title={outcome.draft.title} /> : null}
      <OtherWaysCard
        flow={flow}
        failedDraft={outcome.draft}
        pendingImportId={outcome.pendingImportId}
      />
      <TextButton label="Try another link" onPress={() => flow.showView({ name: 'link' })} />
    </SheetScrollView>
  );
}
