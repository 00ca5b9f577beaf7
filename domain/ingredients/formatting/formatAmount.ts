import { changeUnit, getTotalQuantity, scaleQuantity } from '../measures';
import type { Amount, AmountOptions, Measure, Term } from '../types';
import { moveToMeasurableUnit, convertMeasure, formatMeasure } from './convertMeasure';
import { formatRoundedQuantity, isPluralQuantity, roundToDecimals } from './formatRoundedQuantity';
import { inflectWord } from './inflectWord';

const DECIMAL_COMMA = /^0,|\d,\d{1,2}(?!\d)/;

/** Formats a term with a new quantity in the way that `text` writes it: spacing, unit and comma. */
function formatTerm(text: string, term: Term): string {
  const { writtenUnit } = term;
  const writtenQuantity = text.slice(term.start, term.quantityEnd);
  const applyDecimalMark = (formatted: string): string =>
    DECIMAL_COMMA.test(writtenQuantity) ? formatted.replace(/\./g, ',') : formatted;
  if (!writtenUnit) {
    return applyDecimalMark(formatRoundedQuantity(term));
  }
  const { unit } = writtenUnit;
  const measure = moveToMeasurableUnit({
    quantity: term.quantity,
    quantityMax: term.quantityMax,
    unit,
  });
  if (measure.unit !== unit) {
    return applyDecimalMark(formatMeasure(measure));
  }
  if (writtenUnit.start === term.start) {
    const unitText = text.slice(writtenUnit.start, writtenUnit.end);
    return `${unitText} ${applyDecimalMark(formatRoundedQuantity(term, unit))}`;
  }
  const infix = text.slice(term.quantityEnd, writtenUnit.start);
  // A hyphenated unit is an adjective, which has no plural: "6-pound chicken".
  const isPlural = isPluralQuantity(term, unit) && infix !== '-';
  return (
    applyDecimalMark(formatRoundedQuantity(term, unit)) +
    infix +
    inflectWord(text, writtenUnit, isPlural)
  );
}

/** Splits a total between the two units of "1 lb 2 oz". */
function formatWithSubunit(text: string, term: Term, subterm: Term, total: Measure): string {
  const subunit = subterm.writtenUnit?.unit ?? total.unit;
  const wholeCount = Math.floor(roundToDecimals(total.quantity, 4));
  const rest = changeUnit({ ...total, quantity: total.quantity - wholeCount }, subunit).quantity;
  const wholeText = formatTerm(text, { ...term, quantity: wholeCount || 1 });
  if (wholeCount > 0 && roundToDecimals(rest, 2) <= 0) {
    return wholeText;
  }
  const restText = formatTerm(text, { ...subterm, quantity: rest });
  return wholeCount === 0 ? restText : wholeText + text.slice(term.end, subterm.start) + restText;
}

/** Returns the text of an amount after scaling and conversion. */
export function formatAmount(
  text: string,
  amount: Amount,
  { scaleFactor, unitPref }: AmountOptions,
): string {
  const { term, remainder } = amount;
  const total = term.writtenUnit && {
    ...scaleQuantity(getTotalQuantity(amount), scaleFactor),
    unit: term.writtenUnit.unit,
  };
  // "3 tbsp plus ½ cup" converts like cups, although spoons alone do not.
  const convertedUnit = total?.unit.isSpoon ? remainder?.term.writtenUnit?.unit : undefined;
  const converted =
    total && convertMeasure(changeUnit(total, convertedUnit ?? total.unit), unitPref);
  if (converted) {
    return formatMeasure(converted);
  }
  if (scaleFactor === 1) {
    return text.slice(amount.start, amount.end);
  }
  if (total && remainder?.operator === 'subunit') {
    return formatWithSubunit(text, term, remainder.term, total);
  }
  const termText = formatTerm(text, scaleQuantity(term, scaleFactor));
  return remainder
    ? termText +
        text.slice(term.end, remainder.term.start) +
        formatTerm(text, scaleQuantity(remainder.term, scaleFactor))
    : termText;
}
