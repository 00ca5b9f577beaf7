import { createWordSet } from '../ingredients/vocabulary/createWordSet';

/** Name the form or cut of a food, so "chicken" mentions "chicken thighs". */
export const FORM_WORDS = createWordSet(`
  breast thigh leg wing drumstick fillet filet steak chop loin shoulder belly chuck mince meat rib half
  leaf sprig stalk stem clove floret root seed pod flake powder extract essence paste puree sauce
  juice zest cheese noodle pasta bean nut chip piece slice cube stick sheet wedge kernel yolk white
`);

/** Too general to mention an ingredient alone: "the sauce" is seldom the soy sauce. */
export const GENERAL_WORDS = createWordSet(`
  sauce powder paste mix mixture piece slice cube sheet half white black red green yellow brown hot
  cold warm baking cooking ground fresh dried whole sweet plain
`);

/** Show that a step is in French, Spanish or Italian, where a name starts with its noun. */
export const ROMANCE_WORDS = createWordSet(
  'le les la el los las il gli nel della dans avec une una y et',
);

/** May stand between an amount and the ingredient: "2 tbsp of the remaining butter". */
export const FILLER_WORDS = createWordSet(`
  the your remaining reserved more additional other cold warm hot boiling lukewarm cool ice ground
  kosher sea fine coarse cooking each der des vom la le les l el los las il
`);

export const CLAUSE_ENDS = createWordSet('. ; ! ? then dann puis luego poi');

/** After "each" or "per", these do not make an amount that of one portion. */
export const NON_PORTION_WORDS = createWordSet(`
  side addition time other seite cote lado lato , .
  circa almeno qualche pochi alcuni altri ultimo un una il la lo le i gli l
`);

export const AT_A_TIME_PHRASES = new Set([
  'a time',
  'la fois',
  'la vez',
  'alla volta',
  'per volta',
]);

export const SECONDS_BY_UNIT = new Map([
  ...[
    ...createWordSet(
      'second seconds sec secs sekunde sekunden sek seconde secondes segundo segundos seg secondo secondi',
    ),
  ].map(word => [word, 1] as const),
  ...[...createWordSet('minute minutes min mins minuten mn minuto minutos minuti')].map(
    word => [word, 60] as const,
  ),
  ...[
    ...createWordSet('hour hours hr hrs h stunde stunden std heure heures hora horas ora ore'),
  ].map(word => [word, 3600] as const),
  ['viertelstunde', 900],
]);

/** May stand between a number and its unit of time: "5 more minutes", "a quarter of an hour". */
export const DURATION_FILLERS = createWordSet(
  "- ' more further additional extra full good of a an d de weitere bonnes",
);

/** Make the "and" of "between 3 and 4 hours" a range. */
export const RANGE_INTRODUCERS = createWordSet('between zwischen entre tra fra');
