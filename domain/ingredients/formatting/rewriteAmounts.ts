import { isMeasured, scaleQuantity } from '../measures';
import type { Amount, AmountGroup, AmountOptions, Span, TextSegment } from '../types';
import { formatAmount } from './formatAmount';
import { isPluralQuantity } from './formatRoundedQuantity';
import { inflectWord } from './inflectWord';

type Replacement = Span & TextSegment;

/** Matches the gap between a count and a size, which could be misread as one number: "1 400 g can". */
const GAP_BEFORE_SIZE = /^[\s-]+(?=[\d¼-¾])/;

/** Returns the amount of the group to show first: one in the user's system, or else a weight. */
export function choosePreferredAmount(
  { amount, equivalents }: AmountGroup,
  unitPref: AmountOptions['unitPref'],
): Amount {
  if (unitPref === 'original') {
    return amount;
  }
  const amounts = [amount, ...equivalents];
  return (
    amounts.find(({ term }) => term.writtenUnit?.unit.system === unitPref) ??
    amounts.find(({ term }) => term.writtenUnit?.unit.dimension === 'mass') ??
    amount
  );
}

function replaceMeasure(text: string, group: AmountGroup, options: AmountOptions): Replacement[] {
  const { amount, equivalents, equivalentSpans, isScaled } = group;
  const replace = (
    { start, end }: Span,
    source: Amount,
    unitPref: AmountOptions['unitPref'],
  ): Replacement => ({
    start,
    end,
    text: formatAmount(text, source, { ...options, unitPref }),
    isAmount: isScaled,
  });
  const preferred = choosePreferredAmount(group, options.unitPref);
  const leading = replace(amount, preferred, options.unitPref);
  const hasOtherSystem =
    options.unitPref !== 'original' &&
    isMeasured(amount) &&
    [amount, ...equivalents].some(({ term }) => term.writtenUnit?.unit.system !== options.unitPref);
  if (hasOtherSystem && equivalentSpans) {
    return [leading, ...equivalentSpans.map(span => ({ ...span, text: '', isAmount: false }))];
  }
  return [
    leading,
    ...equivalents.map(equivalent =>
      replace(equivalent, equivalent === preferred ? amount : equivalent, 'original'),
    ),
  ];
}

function replaceCount(
  text: string,
  { amount, countedWords, isScaled }: AmountGroup,
  options: AmountOptions,
): Replacement[] {
  const { start, end, term } = amount;
  if (options.scaleFactor === 1) {
    return [{ start, end, text: text.slice(start, end), isAmount: isScaled }];
  }
  const isPlural = isPluralQuantity(scaleQuantity(term, options.scaleFactor));
  const gapLength = GAP_BEFORE_SIZE.exec(text.slice(end))?.[0].length ?? 0;
  const isBeforeSize = start === end || gapLength > 0;
  return [
    {
      start,
      end: end + gapLength,
      text: formatAmount(text, amount, options) + (isBeforeSize ? ' × ' : ''),
      isAmount: true,
    },
    ...countedWords.map(word => ({
      start: word.start,
      end: word.end,
      text: inflectWord(text, word, isPlural),
      isAmount: false,
    })),
  ];
}

function applyReplacements(text: string, replacements: Replacement[]): TextSegment[] {
  const segments: TextSegment[] = [];
  const append = (segmentText: string, isAmount: boolean): void => {
    const lastSegment = segments[segments.length - 1];
    if (lastSegment?.isAmount === isAmount) {
      lastSegment.text += segmentText;
    } else if (segmentText) {
      segments.push({ text: segmentText, isAmount });
    }
  };
  let offset = 0;
  for (const replacement of replacements.sort((first, second) => first.start - second.start)) {
    // Two counts can claim one noun, as in "2 large or 3 small onions". The first one applies.
    if (replacement.start >= offset) {
      append(text.slice(offset, replacement.start), false);
      append(replacement.text, replacement.isAmount);
      offset = replacement.end;
    }
  }
  append(text.slice(offset), false);
  return segments;
}

/** Returns `text` with the amounts of `groups` scaled, converted and marked. The rest is untouched. */
export function rewriteAmounts(
  text: string,
  groups: AmountGroup[],
  options: AmountOptions,
): TextSegment[] {
  const replacements = groups.flatMap(group => {
    const groupOptions = group.isScaled ? options : { ...options, scaleFactor: 1 };
    return group.amount.term.writtenUnit
      ? replaceMeasure(text, group, groupOptions)
      : replaceCount(text, group, groupOptions);
  });
  return applyReplacements(text, replacements);
}
