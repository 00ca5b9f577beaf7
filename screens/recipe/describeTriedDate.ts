import { format } from 'date-fns/format';

export function describeTriedDate(triedAt: string): string {
  return `Last cooked ${format(new Date(triedAt), 'd MMM yyyy')}`;
}
