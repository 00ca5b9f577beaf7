/** Returns the fields of `edited` whose JSON value differs from the same field of `original`. */
export function getChangedFields<Fields extends object>(
  original: object,
  edited: Fields,
): Partial<Fields> {
  const changedEntries = Object.entries(edited).filter(
    ([field, value]) =>
      JSON.stringify(value) !== JSON.stringify((original as Record<string, unknown>)[field]),
  );
  return Object.fromEntries(changedEntries) as Partial<Fields>;
}
