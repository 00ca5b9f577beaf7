import { createWordSet } from './createWordSet';

/**
 * English nouns that agree with a count. A list, because a line has no language tag and English
 * rules would corrupt other words ("2 Zwiebels", "2 garlics").
 */
export const ENGLISH_NOUNS = createWordSet(`
  almond anchovy apple apricot artichoke aubergine avocado bag bagel baguette ball banana bap bar
  base bean beer beet beetroot berry bird biscuit blackberry blade block blueberry bone bottle bowl
  bratwurst breast brioche brisket brownie bulb bun bundle burger burrito butternut cabbage cake can
  candy cantaloupe caper capsicum capsule carcass carrot case cashew cauliflower chapati cheek cherry
  chestnut chicken chile chili chilli chip chipolata chipotle chop chorizo chunk ciabatta clam
  clementine clove cob coconut cone cookie core cornichon courgette crab cracker crepe croissant crown
  crumpet crust cube cucumber cutlet daikon date disc disk doughnut donut drumstick duck dumpling egg
  eggplant endive escalope eschalot fig filet fillet finger flatbread floret flower frankfurter gherkin
  gingersnap goose grape grapefruit guava habanero half ham head heart hen hock hotdog dog husk
  jalapeno jar joint kidney kipper kiwi kohlrabi kumquat ladyfinger leaf leek leg lemon lettuce lime
  link liver loaf lobster log loin lychee mandarin mango marrow marshmallow meatball medallion melon
  meringue muffin mushroom mussel naan nectarine nest nut nutmeg olive onion orange oyster packet
  pancake papaya parsnip partridge pastry patty peach pear pecan pepper peppercorn persimmon pheasant
  pickle pie piece pigeon pineapple pita pitta pizza plantain plum poblano pod pomegranate pomelo
  portion portobello pot potato poussin prawn pretzel prune pumpkin quail quarter quince rabbit rack
  radish ramp rasher raspberry recipe batch rib ribeye rind ring roast roll root roti round rutabaga
  sardine satsuma sausage scallion scallop scone bonnet seed segment serrano shallot shank sheet shell
  shoulder skewer slab slice spear sponge spoon spoonful sprig square stalk steak stem stick strawberry
  strip swede tablet taco tail tangerine teabag tenderloin thigh thread toast tomatillo tomato tortilla
  tostada truffle turkey turnip twist wafer waffle walnut watermelon wedge wheel white wing wrap
  wrapper yam yolk zucchini
`);

/** `singular/plural` pairs of German, French, Spanish and Italian nouns and adjectives. */
export const FOREIGN_WORD_FORMS = `
  Apfel/Äpfel Banane/Bananen Birne/Birnen Chilischote/Chilischoten Ei/Eiern Ei/Eier
  Frühlingszwiebel/Frühlingszwiebeln Gurke/Gurken Karotte/Karotten Kartoffel/Kartoffeln
  Knoblauchzehe/Knoblauchzehen Limette/Limetten Lorbeerblatt/Lorbeerblätter Möhre/Möhren
  Paprikaschote/Paprikaschoten Schalotte/Schalotten Tomate/Tomaten Zitrone/Zitronen Zwiebel/Zwiebeln
  avocat/avocats blanc/blancs carotte/carottes citron/citrons concombre/concombres échalote/échalotes
  jaune/jaunes oeuf/oeufs œuf/œufs oignon/oignons piment/piments poire/poires poireau/poireaux
  poivron/poivrons pomme/pommes rouge/rouges tomate/tomates vert/verts
  aguacate/aguacates cebolla/cebollas huevo/huevos limón/limones manzana/manzanas naranja/naranjas
  patata/patatas pechuga/pechugas pepino/pepinos pimiento/pimientos puerro/puerros roja/rojas
  rojo/rojos yema/yemas zanahoria/zanahorias
  arancia/arance carota/carote cipolla/cipolle limone/limoni mela/mele melanzana/melanzane
  peperone/peperoni pomodoro/pomodori rossa/rosse rosso/rossi scalogno/scalogni tuorlo/tuorli
  uovo/uova zucchina/zucchine
`;
