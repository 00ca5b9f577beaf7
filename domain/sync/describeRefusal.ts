const FIELD_NAMES: Record<string, string> = {
  title: 'The title',
  imageUrl: 'The photo',
  sourceUrl: 'The link',
  url: 'The link',
  servings: 'The number of servings',
  notes: 'The text of the notes',
  rawText: 'An ingredient',
  text: 'A step',
  section: 'A heading',
  name: 'The name',
  description: 'The description',
  coverUrl: 'The cover',
  createdAt: 'This device’s date',
  updatedAt: 'This device’s date',
};

/** Rewords the server's `field: message`. An error that names no field is already for the user. */
export function describeRefusal(error: string): string {
  const field = /^(\w+): /.exec(error)?.[1];
  return field ? `${FIELD_NAMES[field] ?? 'One of its details'} wasn’t accepted.` : error;
}
