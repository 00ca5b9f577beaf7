import { isDeepStrictEqual } from 'node:util';

import type { Database } from '../../services/database/database';
import { formatRecordPath, readDeviceRecords, type RecordMap } from './readRecords';

type Version = Record<string, unknown>;

interface Write {
  path: string;
  version: Version;
  /** The version that the device had when it wrote this one. */
  parent: Version | undefined;
}

/** Removes the suffix that the server adds to a duplicate cookbook name. */
function toVersion(record: object): Version {
  const version: Version = { ...record };
  if ('coverUrl' in version) {
    version.name = String(version.name).replace(/( \(\d+\))+$/, '');
  }
  return version;
}

function hasSameContent(first: Version, second: Version): boolean {
  const getContent = (version: Version) => ({
    ...version,
    updatedAt: null,
    deletedAt: version.deletedAt !== null,
  });
  return isDeepStrictEqual(getContent(first), getContent(second));
}

function listLosingVersions(records: RecordMap): Pick<Write, 'path' | 'version'>[] {
  return [...records.values()].flatMap(record =>
    'losingVersion' in record
      ? {
          path: formatRecordPath(record.recordType, record.recordKey),
          version: toVersion(record.losingVersion),
        }
      : [],
  );
}

/** Every version that any device wrote, observed from outside the sync code. */
export class WriteHistory {
  readonly writes: Write[] = [];

  async recordWrites(database: Database, edit: () => Promise<unknown>): Promise<void> {
    const previousRecords = await readDeviceRecords(database);
    await edit();
    for (const [path, record] of await readDeviceRecords(database)) {
      const parent = previousRecords.get(path);
      if (parent?.updatedAt !== record.updatedAt && !('losingVersion' in record)) {
        this.writes.push({ path, version: toVersion(record), parent: parent && toVersion(parent) });
      }
    }
  }

  /** Returns the writes that are not stored, not edited further and not kept as a conflict. */
  findLostWrites(records: RecordMap): Write[] {
    const losingVersions = listLosingVersions(records);
    const isAccountedFor = ({ path, version }: Write) =>
      [
        toVersion(records.get(path) ?? {}),
        ...this.getWrites(path).map(write => write.parent),
        ...losingVersions.filter(loser => loser.path === path).map(loser => loser.version),
      ].some(candidate => isDeepStrictEqual(candidate, version));
    // Two devices that make the same change concurrently lose nothing if one version is dropped.
    const hasAccountedDuplicate = (write: Write) =>
      this.getWrites(write.path).some(
        other =>
          hasSameContent(other.version, write.version) &&
          !this.descendsFrom(write, other.version) &&
          isAccountedFor(other),
      );
    return this.writes.filter(write => !isAccountedFor(write) && !hasAccountedDuplicate(write));
  }

  /** Returns the writes that are newer than the stored version of their record. */
  findNewerWrites(records: RecordMap): Write[] {
    return this.writes.filter(
      ({ path, version }) => String(version.updatedAt) > (records.get(path)?.updatedAt ?? ''),
    );
  }

  /** Returns the conflicts of records that no two devices changed concurrently. */
  findSpuriousConflicts(records: RecordMap): Pick<Write, 'path' | 'version'>[] {
    return listLosingVersions(records).filter(({ path }) => {
      const parents = this.getWrites(path).map(write => JSON.stringify(write.parent));
      return new Set(parents).size === parents.length;
    });
  }

  private getWrites(path: string): Write[] {
    return this.writes.filter(write => write.path === path);
  }

  private descendsFrom({ path, parent }: Write, ancestor: Version): boolean {
    const parentWrite = this.getWrites(path).find(({ version }) =>
      isDeepStrictEqual(version, parent),
    );
    return (
      parentWrite !== undefined &&
      (isDeepStrictEqual(parent, ancestor) || this.descendsFrom(parentWrite, ancestor))
    );
  }
}
