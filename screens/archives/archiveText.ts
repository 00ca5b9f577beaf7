import pluralize from 'pluralize';

import { formatNumber } from '../../domain/textSchemas';
import type { ArchiveJob } from '../../services/archives/archiveJobs';
import type {
  ArchiveProgress,
  ArchiveStage,
  TaskFailure,
} from '../../services/archives/ArchiveTask';

export const TASK_FAILURE_MESSAGES: Record<TaskFailure, string> = {
  unreachable: 'We couldn’t reach Dogear. Check your connection and try again.',
  server_error: 'This stopped before it could finish. Please try again.',
  device_error: 'We couldn’t open the file. Check that this device has free space, then try again.',
  too_large: 'This file is larger than 4 GB. Export your recipes in a few smaller parts.',
  rate_limited: 'That’s a lot of imports and exports. Please try again in an hour.',
  import_running: 'Another import is still running. Try again when it has finished.',
};

export const JOB_FAILURE_MESSAGES: Record<NonNullable<ArchiveJob['error']>, string> = {
  unsupported_format: 'This file isn’t an export from Paprika, Mela or Dogear.',
  unsupported_version: 'This export comes from a newer version of Dogear than we can read.',
  nested_archive: 'This ZIP has another export inside it. Unzip it and choose that file.',
  corrupt_archive: 'This file is damaged or incomplete. Export it again from the other app.',
  too_many_entries: 'This export holds more than 50,000 files. Export it in a few smaller parts.',
  expanded_too_large: 'This export unpacks to more than 8 GB. Export it in a few smaller parts.',
  interrupted: 'The import stopped before the end. Choose the file again to add the rest.',
};

export const ENTRY_FAILURE_MESSAGES: Record<ArchiveJob['failures'][number]['reason'], string> = {
  corrupt_entry: 'Not imported: its file is damaged',
  entry_too_large: 'Not imported: it’s larger than 64 MB',
  nested_archive: 'Not imported: it’s another export. Unzip your file and import it on its own.',
  no_recipe: 'Not imported: there’s no recipe in it',
  invalid_photo: 'Imported without its photo, which we couldn’t read',
};

export const STAGE_TITLES: Record<ArchiveStage, string> = {
  preparing: 'Getting ready',
  uploading: 'Uploading your file',
  importing: 'Adding your recipes',
  exporting: 'Packing your recipes',
  downloading: 'Downloading your export',
};

export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${pluralize(noun, count)}`;
}

function formatMegabytes(bytes: number): string {
  return formatNumber(Math.ceil(bytes / 1024 ** 2));
}

export function describeProgress({ stage, completed, total }: ArchiveProgress): string {
  if (stage === 'preparing') {
    return 'Syncing your latest changes';
  }
  if (total === null) {
    return 'Starting';
  }
  return stage === 'uploading' || stage === 'downloading'
    ? `${formatMegabytes(completed)} of ${formatMegabytes(total)} MB`
    : `${formatNumber(completed)} of ${formatCount(total, 'recipe')}`;
}

export function describeImport(job: ArchiveJob): { title: string; message: string } {
  const { importedCount, duplicateCount } = job;
  const failedCount = job.processedCount - importedCount - duplicateCount;
  const sentences = [
    importedCount > 0 && `You’ll find ${importedCount === 1 ? 'it' : 'them'} in your library.`,
    duplicateCount > 0 && `We skipped ${formatCount(duplicateCount, 'recipe')} you already had.`,
    failedCount > 0 && `${formatCount(failedCount, 'recipe')} couldn’t be imported.`,
  ];
  return {
    title: importedCount > 0 ? `${formatCount(importedCount, 'recipe')} added` : 'No new recipes',
    message: sentences.filter(Boolean).join(' ') || 'There were no recipes in this file.',
  };
}
