import type { Quantity, Unit } from '../types';

const COMMON_FRACTIONS: [value: number, glyph: string][] = [
  [0, ''],
  [1 / 8, '⅛'],
  [1 / 4, '¼'],
  [1 / 3, '⅓'],
  [1 / 2, '½'],
  [2 / 3, '⅔'],
  [3 / 4, '¾'],
  [1, ''],
];

// 0.02, widened by a rounding error so that 0.52 is within it of ½.
const FRACTION_TOLERANCE = 0.02 + 1e-9;

export function isCupOrSpoon(unit: Unit | undefined): boolean {
  return unit?.isSpoon === true || unit?.name === 'cup';
}

/** Returns the whole number or mixed number with a common fraction that is nearest to `value`. */
export function findNearestFraction(value: number): { value: number; text: string } {
  const whole = Math.floor(value);
  const [fraction, glyph] = COMMON_FRACTIONS.reduce((nearest, candidate) =>
    Math.abs(whole + candidate[0] - value) < Math.abs(whole + nearest[0] - value)
      ? candidate
      : nearest,
  );
  return {
    value: whole + fraction,
    text: glyph ? `${whole || ''}${glyph}` : String(whole + fraction),
  };
}

export function roundToDecimals(value: number, decimalCount: number): number {
  const factor = 10 ** decimalCount;
  // toPrecision removes the binary error that would round 1.005 down.
  return Math.round(Number((value * factor).toPrecision(12))) / factor;
}

function roundNumber(value: number, unit: Unit | undefined): { value: number; text: string } {
  const fraction = isCupOrSpoon(unit) ? findNearestFraction(value) : null;
  if (fraction && Math.abs(fraction.value - value) <= FRACTION_TOLERANCE) {
    return fraction;
  }
  const rounded = roundToDecimals(value, 2);
  return { value: rounded, text: String(rounded) };
}

export function isRoundedToZero(value: number, unit: Unit | undefined): boolean {
  return roundNumber(value, unit).value === 0;
}

function formatNumber(value: number, unit: Unit | undefined): string {
  if (!isRoundedToZero(value, unit)) {
    return roundNumber(value, unit).text;
  }
  const decimalsToFirstDigit = Math.ceil(-Math.log10(value));
  return value.toFixed(Math.min(decimalsToFirstDigit, 100));
}

/** Rounds to two decimals, or to a common fraction for cups and spoons, but never to 0. */
export function formatRoundedQuantity({ quantity, quantityMax }: Quantity, unit?: Unit): string {
  const lower = formatNumber(quantity, unit);
  const upper = quantityMax === null ? lower : formatNumber(quantityMax, unit);
  return lower === upper ? lower : `${lower}–${upper}`;
}

/** Whether the quantity, as it is shown, takes a plural noun. */
export function isPluralQuantity({ quantity, quantityMax }: Quantity, unit?: Unit): boolean {
  return roundNumber(quantityMax ?? quantity, unit).value > 1;
}
