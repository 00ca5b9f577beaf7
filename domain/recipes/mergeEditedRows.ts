import { getChangedFields } from '../getChangedFields';
import { assignPositions } from '../positions';

interface Row {
  id: string;
  position: number;
  deletedAt: string | null;
}

interface RowVersions<Stored, Draft> {
  /** The rows, in order, as the editor opened them. */
  original: readonly Stored[];
  /** The rows as they are now, deleted ones included. */
  stored: readonly Stored[];
  drafts: readonly Draft[];
}

interface MergedRows<Stored, Draft> {
  /** The full draft content and position of each new, edited or moved row. */
  writes: { content: Draft & { position: number }; storedRow: Stored | undefined }[];
  deletedIds: string[];
}

/**
 * A three-way merge of ingredient or step rows: applies to `stored` only what differs between
 * `original` and `drafts`. An edit brings back a row that another device deleted; a move does not.
 */
export function mergeEditedRows<Stored extends Row & Draft, Draft extends { id: string }>({
  original,
  stored,
  drafts,
}: RowVersions<Stored, Draft>): MergedRows<Stored, Draft> {
  const originalById = new Map(original.map(row => [row.id, row]));
  const storedById = new Map(stored.map(row => [row.id, row]));
  const draftIds = drafts.map(draft => draft.id);
  const positions = assignPositions(original, draftIds);
  const isStored = (id: string) => storedById.get(id)?.deletedAt === null;

  const writes = drafts.flatMap((draft, index) => {
    const content = { ...draft, position: positions[index]! };
    const changes = getChangedFields(originalById.get(draft.id) ?? {}, content);
    const isEdited = Object.keys(changes).some(field => field !== 'position');
    if (!isEdited && !('position' in changes && isStored(draft.id))) {
      return [];
    }
    const storedRow = storedById.get(draft.id);
    return [{ content: { ...content, ...storedRow, ...changes }, storedRow }];
  });

  const keptIds = new Set(draftIds);
  const deletedIds = original.map(row => row.id).filter(id => !keptIds.has(id) && isStored(id));
  return { writes, deletedIds };
}
