// Each value lists the spellings of a unit, in the format of `UnitDefinition.words`.

/** Units that are sold in a fixed size, so a weight beside one is not scaled. */
export const CONTAINER_UNITS = {
  bag: 'bag/bags, Beutel, bolsa/bolsas',
  block: 'block/blocks, brick/bricks',
  bottle:
    'bottle/bottles, Flasche/Flaschen, bouteille/bouteilles, botella/botellas, bottiglia/bottiglie',
  box: 'box/boxes',
  can: 'can/cans, tin/tins, Dose/Dosen, boîte/boîtes, lata/latas, lattina/lattine, scatola/scatole',
  carton: 'carton/cartons, brique/briques',
  container: 'container/containers',
  envelope: 'envelope/envelopes',
  jar: 'jar/jars, Glas/Gläser, bocal/bocaux, frasco/frascos, bote/botes, barattolo/barattoli, vasetto/vasetti',
  pack: 'pack/packs',
  package:
    'package/packages, pkg/pkgs, Packung/Packungen, paquet/paquets, paquete/paquetes, confezione/confezioni',
  packet: 'packet/packets, pkt/pkts, Päckchen, Pck, sobre/sobres, bustina/bustine',
  pouch: 'pouch/pouches',
  punnet: 'punnet/punnets',
  sachet: 'sachet/sachets',
  tub: 'tub/tubs, Becher',
  tube: 'tube/tubes',
};

export const PIECE_UNITS = {
  ball: 'ball/balls, Kugel/Kugeln, boule/boules',
  bar: 'bar/bars, Tafel/Tafeln',
  bulb: 'bulb/bulbs, Knolle/Knollen',
  bunch:
    'bunch/bunches, Bund, botte/bottes, bouquet/bouquets, manojo/manojos, mazzetto/mazzetti, mazzo/mazzi',
  chunk: 'chunk/chunks',
  clove: 'clove/cloves, Zehe/Zehen, gousse/gousses, diente/dientes, spicchio/spicchi',
  cube: 'cube/cubes, Würfel',
  dash: 'dash/dashes, Spritzer, trait/traits',
  dollop: 'dollop/dollops',
  dozen: 'dozen, Dutzend, douzaine/douzaines, docena/docenas, dozzina/dozzine',
  drizzle: 'drizzle/drizzles',
  drop: 'drop/drops, Tropfen, goutte/gouttes, gota/gotas, goccia/gocce',
  ear: 'ear/ears',
  glass: 'glass/glasses, verre/verres, vaso/vasos, bicchiere/bicchieri',
  handful: 'handful/handfuls, Handvoll, poignée/poignées, puñado/puñados, manciata/manciate',
  head: 'head/heads, Kopf/Köpfe, tête/têtes, cabeza/cabezas',
  knob: 'knob/knobs',
  ladle: 'ladle/ladles, ladleful/ladlefuls, louche/louches, mestolo/mestoli',
  leaf: 'leaf/leaves, Blatt/Blätter, feuille/feuilles, hoja/hojas, foglia/foglie',
  link: 'link/links',
  loaf: 'loaf/loaves',
  piece:
    'piece/pieces, pc/pcs, Stück, Stk, morceau/morceaux, trozo/trozos, pieza/piezas, pezzo/pezzi',
  pinch:
    'pinch/pinches, Prise/Prisen, Messerspitze/Messerspitzen, Msp, pincée/pincées, pizca/pizcas, pizzico/pizzichi',
  pod: 'pod/pods',
  rasher: 'rasher/rashers',
  rib: 'rib/ribs, costa/coste',
  scoop: 'scoop/scoops',
  sheet: 'sheet/sheets, foglio/fogli',
  shot: 'shot/shots',
  slice:
    'slice/slices, Scheibe/Scheiben, tranche/tranches, rebanada/rebanadas, loncha/lonchas, rodaja/rodajas, fetta/fette',
  spear: 'spear/spears',
  splash: 'splash/splashes, Schuss, chorrito/chorritos, chorro/chorros',
  sprig: 'sprig/sprigs, Zweig/Zweige, brin/brins, ramita/ramitas, rametto/rametti',
  square: 'square/squares',
  stalk: 'stalk/stalks, Stange/Stangen, Stiel/Stiele, branche/branches, tallo/tallos, gambo/gambi',
  stick: 'stick/sticks, bâton/bâtons',
  strip: 'strip/strips',
  wedge: 'wedge/wedges',
};

/** Units that also count when they follow the name, as in "2 fennel bulbs". */
export const TRAILING_UNITS = new Set([
  'bulb',
  'head',
  'rasher',
  'slice',
  'spear',
  'sprig',
  'stalk',
]);

/** Units that follow only certain names: "garlic cloves" but not "whole cloves". */
export const TRAILING_UNIT_PHRASES = new Set([
  'garlic clove',
  'celery rib',
  'celery stick',
  'lemongrass stick',
  'grass stick',
]);

/** Spellings that are ingredients themselves when no name follows, as in "4 cloves". */
export const UNITS_REQUIRING_NAME = new Set(['clove', 'leaf', 'rib']);
