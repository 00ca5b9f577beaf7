export function formatServings(servings: number): string {
  return servings === 1 ? '1 serving' : `${servings} servings`;
}
