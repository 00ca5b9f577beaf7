import { createWordSet } from './createWordSet';

export const WHOLE_NUMBER_WORDS = new Map(
  Object.entries({
    one: 1,
    two: 2,
    three: 3,
    four: 4,
    five: 5,
    six: 6,
    seven: 7,
    eight: 8,
    nine: 9,
    ten: 10,
    eleven: 11,
    twelve: 12,
    fifteen: 15,
    twenty: 20,
    thirty: 30,
    forty: 40,
    fifty: 50,
    sixty: 60,
    ninety: 90,
    zwei: 2,
    drei: 3,
    vier: 4,
    funf: 5,
    zehn: 10,
    zwanzig: 20,
    anderthalb: 1.5,
    eineinhalb: 1.5,
    deux: 2,
    trois: 3,
    quatre: 4,
    cinq: 5,
    dix: 10,
    quinze: 15,
    vingt: 20,
    dos: 2,
    tres: 3,
    cuatro: 4,
    cinco: 5,
    diez: 10,
    veinte: 20,
    due: 2,
    tre: 3,
    quattro: 4,
    cinque: 5,
    dieci: 10,
    venti: 20,
  }),
);

export const FRACTION_WORDS = new Map(
  Object.entries({
    half: 1 / 2,
    third: 1 / 3,
    thirds: 1 / 3,
    quarter: 1 / 4,
    quarters: 1 / 4,
    halbe: 1 / 2,
    halber: 1 / 2,
    halbes: 1 / 2,
    halben: 1 / 2,
    viertel: 1 / 4,
    cuarto: 1 / 4,
    cuartos: 1 / 4,
    quarto: 1 / 4,
    demi: 1 / 2,
    demie: 1 / 2,
    medio: 1 / 2,
    media: 1 / 2,
    mezzo: 1 / 2,
    mezza: 1 / 2,
    mezz: 1 / 2,
  }),
);

/** Mean 1 before a unit or a countable noun. */
export const ARTICLES = createWordSet('a an ein eine einen un une uno una');

export const FRACTION_JOINERS = createWordSet('- and & + und et y e');

export const RANGE_JOINERS = createWordSet('- ~ to or bis oder a ou o');

/** A number before one of these is not an amount of an ingredient. */
export const NON_AMOUNT_SUFFIXES = createWordSet(`
  % ° º ˚ ℃ ℉ € percent degree degrees deg f grad degres grados gradi proof count ct
  second seconds sec secs minute minutes min mins minuten minutos minuti h hr hrs hour hours
  stunde stunden std heure heures hora horas ora ore day days week weeks month months year years
  serving servings portion portions people person persons personen personnes personas persone
  part parts times kcal cal calories st nd rd th
`);

/** A number after one of these is a label or a price. */
export const NON_AMOUNT_PREFIXES = createWordSet(`
  # $ £ € ° no nr number note notes tip step day page type typ tipo size grade mark omega serves makes
`);

/** Products whose name starts with a number. */
export const NUMBERED_NAME =
  /^(?:(?:5|five|7|seven) spice|(?:7|seven) up|1000 island|10 x (?:sugar|powdered|confectioner)|half (?:and|&|n) half|(?:4|quatre) epices|(?:3|4|three|four) cheese (?:blend|mix)|(?:5|7|9|12|seven) grain|demi (?:glace|sel|ecreme))/;
