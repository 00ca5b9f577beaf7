import type { AmountOptions, ParsedIngredientLine, TextSegment } from './types';

const LEADING_QUANTITY = /^[\d\s./¼-¾⅐-⅞–-]*[\d¼-¾⅐-⅞]/;

export function formatIngredientSegments(
  { rawText, quantity }: ParsedIngredientLine,
  { scaleFactor }: AmountOptions,
): TextSegment[] {
  const writtenQuantity = LEADING_QUANTITY.exec(rawText)?.[0];
  if (quantity === null || writtenQuantity === undefined) {
    return [{ text: rawText, isAmount: false }];
  }
  const scaledQuantity = String(Math.round(quantity * scaleFactor * 100) / 100);
  return [
    { text: scaleFactor === 1 ? writtenQuantity : scaledQuantity, isAmount: true },
    { text: rawText.slice(writtenQuantity.length), isAmount: false },
  ];
}

export function formatIngredientLine(line: ParsedIngredientLine, options: AmountOptions): string {
  return formatIngredientSegments(line, options)
    .map(segment => segment.text)
    .join('');
}
