import { formatLastSynced } from './formatLastSynced';

const CURRENT_TIME = Date.parse('2027-01-10T12:00:00');

it.each([
  [null, 'Not yet'],
  ['2027-01-10T11:59:30', 'Just now'],
  ['2027-01-10T13:00:00', 'Just now'],
  ['2027-01-10T11:58:00', '2 min ago'],
  ['2027-01-10T08:30:00', '3 h ago'],
  ['2027-01-08T12:00:00', '8 Jan 2027'],
])('formats %s as %s', (lastSyncedAt, expected) => {
  expect(formatLastSynced(lastSyncedAt, CURRENT_TIME)).toBe(expected);
});
