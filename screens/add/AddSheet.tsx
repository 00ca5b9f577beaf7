import { type ReactElement, useRef } from 'react';
import { Sheet } from '../../components/Sheet';
import { DuplicateView } from './DuplicateView';
import { FailureView } from './FailureView';
import { ImportingView } from './ImportingView';
import { LinkForm } from './LinkForm';
import { TextForm } from './TextForm';
import type { AddFlow, AddView } from './useAddFlow';

const TITLES: Record<AddView['name'], string> = {
  link: 'Add a recipe',
  importing: 'Add a recipe',
  text: 'Paste recipe text',
  failed: 'Couldn’t import that',
  duplicate: 'Already saved — open it?',
};

export function AddSheet({ flow }: { flow: AddFlow }): ReactElement {
  const { view } = flow;
  const unsentTextRef = useRef('');

  function renderView(): ReactElement {
    switch (view.name) {
      case 'link':
        return <LinkForm flow={flow} />;
      case 'importing':
        return <ImportingView url={view.url} onCancel={() => flow.cancelImport(view.url)} />;
      case 'text':
        return (
          <TextForm key={view.sharedText} flow={flow} view={view} unsentTextRef={unsentTextRef} />
        );
      case 'failed':
        return <FailureView flow={flow} view={view} />;
      case 'duplicate':
        return <DuplicateView flow={flow} view={view} />;
    }
  }

  return (
    <Sheet
      isOpen={flow.isOpen}
      onClose={flow.dismissSheet}
      title={TITLES[view.name]}
      subtitle={view.name === 'link' ? 'From TikTok, Instagram or any website' : undefined}
    >
      {renderView()}
    </Sheet>
  );
}
