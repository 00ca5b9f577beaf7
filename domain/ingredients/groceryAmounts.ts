import { convertMeasure, formatMeasure } from './formatting/convertMeasure';
import { formatAmount } from './formatting/formatAmount';
import { formatRoundedQuantity, isPluralQuantity } from './formatting/formatRoundedQuantity';
import { inflectWord } from './formatting/inflectWord';
import { choosePreferredAmount } from './formatting/rewriteAmounts';
import { getTotalQuantity, isMeasured, scaleQuantity } from './measures';
import { findCountedWords } from './parsing/findCountedWords';
import { tokenize } from './parsing/tokenize';
import type {
  AmountOptions,
  ParsedIngredientLine,
  Quantity,
  TextSegment,
  WrittenUnit,
} from './types';

export interface GroceryAmount extends Quantity {
  name: string;
  writtenUnit: WrittenUnit | null;
  /** The size of one counted item, such as "14 oz". */
  sizeText: string | null;
  /** Two amounts of an ingredient can be added if this is equal. */
  additionKey: string;
}

/** Returns the scaled amount to buy, or null if the line has no scaled amount or no name. */
export function readGroceryAmount(
  line: ParsedIngredientLine,
  { scaleFactor, unitPref }: AmountOptions,
): GroceryAmount | null {
  const { rawText, name, primaryGroup, groups } = line;
  if (!primaryGroup?.isScaled || name === null) {
    return null;
  }
  const amount = choosePreferredAmount(primaryGroup, unitPref);
  const writtenUnit = amount.term.writtenUnit ?? line.writtenUnit;
  const quantity = scaleQuantity(getTotalQuantity(amount), scaleFactor);
  if (writtenUnit && writtenUnit.unit.dimension !== 'count') {
    return {
      ...quantity,
      name,
      writtenUnit,
      sizeText: null,
      additionKey: writtenUnit.unit.dimension,
    };
  }
  // A length is the item's size before its name, and an instruction after it: "cut into 1-inch cubes".
  const sizeGroup = groups.find(
    group =>
      !group.isScaled &&
      (isMeasured(group.amount) ||
        (group.amount.term.writtenUnit !== null && group.amount.start < rawText.indexOf(name))),
  );
  const size = sizeGroup && choosePreferredAmount(sizeGroup, unitPref);
  return {
    ...quantity,
    name,
    writtenUnit,
    sizeText: size ? formatAmount(rawText, size, { scaleFactor: 1, unitPref }) : null,
    additionKey: [
      writtenUnit?.unit.name,
      size?.term.quantity,
      size?.term.writtenUnit?.unit.name,
    ].join('|'),
  };
}

/** Adds two amounts with one `additionKey`, in the larger of their units. */
export function sumGroceryAmounts(first: GroceryAmount, second: GroceryAmount): GroceryAmount {
  const getUnitSize = ({ writtenUnit }: GroceryAmount): number => writtenUnit?.unit.size ?? 1;
  const [larger, smaller] =
    getUnitSize(second) > getUnitSize(first) ? [second, first] : [first, second];
  const addend = scaleQuantity(smaller, getUnitSize(smaller) / getUnitSize(larger));
  const isRange = larger.quantityMax !== null || addend.quantityMax !== null;
  return {
    ...larger,
    name: first.name,
    quantity: larger.quantity + addend.quantity,
    quantityMax: isRange
      ? (larger.quantityMax ?? larger.quantity) + (addend.quantityMax ?? addend.quantity)
      : null,
  };
}

function inflectName(name: string, isPlural: boolean): string {
  return findCountedWords(tokenize(name), 0).reduceRight(
    (text, word) =>
      text.slice(0, word.start) + inflectWord(text, word, isPlural) + text.slice(word.end),
    name,
  );
}

export function formatGroceryAmount(
  amount: GroceryAmount,
  unitPref: AmountOptions['unitPref'],
): TextSegment[] {
  const { name, writtenUnit, sizeText } = amount;
  if (writtenUnit && writtenUnit.unit.dimension !== 'count') {
    const measure = { ...amount, unit: writtenUnit.unit };
    return [
      { text: formatMeasure(convertMeasure(measure, unitPref) ?? measure), isAmount: true },
      { text: ` ${name}`, isAmount: false },
    ];
  }
  const isPlural = isPluralQuantity(amount);
  const item = writtenUnit
    ? `${isPlural ? writtenUnit.plural : writtenUnit.singular} ${name}`
    : inflectName(name, isPlural);
  return [
    { text: formatRoundedQuantity(amount), isAmount: true },
    { text: sizeText === null ? ` ${item}` : ` (${sizeText}) ${item}`, isAmount: false },
  ];
}
