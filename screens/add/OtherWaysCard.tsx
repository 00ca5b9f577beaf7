import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconBadge } from '../../components/IconBadge';
import { ListRow } from '../../components/ListRow';
import type { RecipeDraft } from '../../domain/recipes/recipeDraft';
import type { AddFlow } from './useAddFlow';

interface OtherWaysCardProps {
  flow: AddFlow;
  /** What a failed import found; both options start from it. */
  failedDraft?: RecipeDraft;
  pendingImportId?: string;
}

/** The two ways to add a recipe without importing a link. */
export function OtherWaysCard({
  flow,
  failedDraft,
  pendingImportId,
}: OtherWaysCardProps): ReactElement {
  const chevron = <Icon icon={ChevronRight} size={18} color="textSecondary" />;
  return (
    <Card>
      <ListRow
        title="Paste recipe text"
        subtitle="From a caption, a note or a message"
        leading={<IconBadge icon={ClipboardList} />}
        trailing={chevron}
        onPress={() => flow.showView({ name: 'text', failedDraft, pendingImportId })}
      />
      <ListRow
        title={failedDraft ? 'Enter manually' : 'Add manually'}
        subtitle={failedDraft ? 'The link stays with the recipe' : 'Type a family favourite'}
        leading={<IconBadge icon={Pencil} />}
        trailing={chevron}
        onPress={() => flow.openEditor({ mode: 'create', draft: failedDraft, pendingImportId })}
      />
    </Card>
  );
}
