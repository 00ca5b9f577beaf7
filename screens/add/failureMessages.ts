import type { ImportFailureReason } from '../../services/imports/requestImport';

interface FailureMessage {
  /** Fits a list row. */
  summary: string;
  explanation: string;
  isRetryable: boolean;
}

export const FAILURE_MESSAGES: Record<ImportFailureReason, FailureMessage> = {
  blocked: {
    summary: 'Blocked by the site',
    explanation: 'The site blocked Dogear from reading this page.',
    isRetryable: true,
  },
  private_or_removed: {
    summary: 'Private or removed',
    explanation: 'This page or post is private or has been removed.',
    isRetryable: false,
  },
  no_recipe: {
    summary: 'No recipe found',
    explanation: 'We couldn’t find a recipe at this link.',
    isRetryable: false,
  },
  timed_out: {
    summary: 'Timed out',
    explanation: 'The site took too long to answer.',
    isRetryable: true,
  },
  unreachable: {
    summary: 'Site not reachable',
    explanation: 'We couldn’t reach the site. Check the link, or try again later.',
    isRetryable: true,
  },
  too_large: {
    summary: 'Page too large',
    explanation: 'This page is too large to import (over 10 MB).',
    isRetryable: false,
  },
  address_not_public: {
    summary: 'Not a public link',
    explanation: 'This link points to a private network, not a public website.',
    isRetryable: false,
  },
  invalid_url: {
    summary: 'Link not valid',
    explanation: 'This link isn’t a valid web address.',
    isRetryable: false,
  },
};
