import { createWordSet } from './createWordSet';

export const OPENING_BRACKETS = createWordSet('( [');

export const CLOSING_BRACKETS = createWordSet(') ]');

export const MULTIPLICATION_SIGNS = createWordSet('x ×');

export const APPROXIMATION_WORDS = createWordSet(`
  ~ ≈ about approx approximately around roughly circa ca etwa environ env aprox unos unas weighing
  scant generous heaping heaped ample
`);

export const ADDITION_WORDS = createWordSet('+ & plus and und et y e');

export const SUBTRACTION_WORDS = createWordSet('minus less');

export const ALTERNATIVE_WORDS = createWordSet('or oder ou o oppure');

/** Mark an amount as that of one item or portion. */
export const PER_ITEM_WORDS = createWordSet(
  'each ea apiece per every je jeweils pro chacun chacune chaque cada ciascuno ciascuna ogni',
);

/** Mean "per" before one of `SERVING_WORDS`, and have other meanings elsewhere. */
export const RATE_WORDS = createWordSet('per pro je par por a');

export const SERVING_WORDS = createWordSet(`
  person serving portion guest batch personne convive ramequin assiette verrine persona comensal
  racion porcion porzione
`);

export const TOTAL_WORDS = createWordSet('total altogether combined insgesamt totale');

/** Join a unit to a name: "a pinch of salt", "200 g de farine". */
export const PARTITIVE_WORDS = createWordSet("of de d di du des del della '");

const SIZES = `
  large lg lge medium med md small sm big little tiny jumbo extra size sized thin thick fat plump
  heaped heaping level rounded scant generous good full packed firmly lightly loosely tightly thumb long wide
  gross grosse grosser grosses kl klein kleine kleiner kleines mittelgrosse dunne dicke gehaufte gehaufter geh
  gestrichene gestrichener gestr gros petit petite petits petites grand grande grandes belle belles bonne
  pequeno pequena buen buena piccolo piccola
`;

const PREPARATIONS = `
  chopped grated peeled melted softened sifted beaten rinsed drained trimmed
  finely roughly coarsely thinly thickly freshly very
`;

/** Trailing words that are not part of an ingredient's name: "1 onion finely chopped". */
export const PREPARATION_WORDS = createWordSet(
  `${PREPARATIONS} sliced diced minced crushed halved quartered cubed mixed dissolved`,
);

/** Keep the modifier before them in the name: "extra virgin", "long grain". */
export const COMPOUND_ENDINGS = createWordSet('virgin fat grain gem firm cream cut');

/** Name the product when it is sold in a container: "1 can chopped tomatoes". */
export const PRODUCT_PREPARATIONS = createWordSet('chopped peeled grated');

/** Leading words that are not part of an ingredient's name. */
export const NAME_MODIFIERS = createWordSet(
  `${SIZES} ${PREPARATIONS} each ea few some several couple optional`,
);

/** May stand between a quantity and its unit: "2 large cloves", "3 fresh sprigs". */
export const UNIT_MODIFIERS = createWordSet(
  `${SIZES} ${PREPARATIONS} fresh whole minced crushed us metric imperial`,
);

/** End an ingredient's name: what follows is a comment. */
export const COMMENT_WORDS = createWordSet(`
  for to plus as at from such if about approx approximately cut divided optional preferably q qb
  zum zur nach fur pour para per al da
`);

/** End the noun phrase that a count agrees with: "1 lemon with its zest". */
export const PREPOSITIONS = createWordSet(
  'of with without in on into or and de d di du a au aux con mit ou o et y e und oder',
);

/** A weight before one of these is the size of a portion: "50 g balls". */
export const PORTION_WORDS = createWordSet(
  'portion portions patties patty mounds rounds batches increments servings',
);

/** Ingredients that are measured by length. */
export const LENGTH_MEASURED_FOODS = createWordSet(
  'ginger galangal turmeric cinnamon cucumber ingwer gingembre jengibre zenzero',
);
