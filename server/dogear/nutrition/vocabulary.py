"""Word lists that decide when the other words of a name still leave it the same food."""

from dogear.nutrition.words import split_stems


def create_stem_set(text: str) -> frozenset[str]:
    return frozenset(split_stems(text))


# Size, colour, quality, cut and preparation: none of them makes it a different food.
DESCRIPTORS = create_stem_set(
    """
    a an the of and or any your some more extra additional optional about approx each per total
    favorite favourite choice preferred desired needed taste type kind style variety brand
    baby big jumbo king large little long medium mini regular short size sized small thick thin tiny
    black blue brown dark golden green light orange pink purple red white yellow
    best good great high quality premium organic natural pure real plain simple classic original
    homemade home made store bought shop prepared ready premade bottled jarred packaged packed
    fresh freshly frozen thawed defrosted canned dried raw uncooked cooked leftover reserved
    ripe overripe unripe young mature aged stale day old firm soft hard tender crisp crispy crunchy
    cold chilled cool cooled warm lukewarm hot boiling room temperature ice iced very
    mild sharp spicy sweet sour strong smoked unsmoked cured salted unsalted seasoned unseasoned
    sweetened unsweetened flavored flavoured unflavored bleached unbleached refined unrefined virgin
    full whole half low lower reduced less no non added free fat nonfat lowfat sodium salt lean
    gluten dairy lactose range grass fed wild farmed sustainable pasteurized cultured unwaxed
    boneless skinless bone skin in on off less seedless pitted stoned shelled hulled peeled unpeeled
    deveined tail trimmed cleaned washed rinsed drained cored seeded deseeded stemmed
    chopped diced minced sliced grated shredded crushed cracked ground cubed crumbled shaved torn
    halved quartered julienned mashed pureed beaten whisked melted softened sifted squeezed cut
    tm tepid still farm seasonal crinkle branch button link patty spiral julienne meal breast
    browned dice toasted roasted blanched steamed boiled grilled baked soaked split rolled flaked
    fine finely coarse coarsely rough roughly thinly thickly lightly loosely firmly well
    heaped heaping level rounded scant generous smooth creamy runny liquid mixed assorted other
    all purpose instant quick cooking baking eating table grain round flat center centre
    american asian australian british chinese english european french greek indian irish italian
    japanese korean mexican spanish thai
    ball block bulb bunch chop chunk clove crumb crumble cube curl cutlet fillet flake floret flesh
    frond head heart joint kernel leaf loaf loin meat part piece pod portion pulp rasher rib ribbon
    ring roast root segment shaving sheet shred slice spear sprig stalk steak stem stick strand
    strip thread tip top wedge garnish topping serving serve
    """
)

# After an unknown word these usually name another food: apple butter, cauliflower rice.
AMBIGUOUS_NAMES = create_stem_set(
    """
    bean berry butter cream curd fat fry green ice mash milk mince noodle nut
    pepper rice roll salad seed sprout starter steak tea toast vegetable water wing wrap
    """
)

# A name ends before these: "tomatoes in juice" are tomatoes.
CLAUSE_WORDS = create_stem_set("in on with without from for plus such like or to as at into")

# These only classify the food before them: "stilton cheese", "pita bread".
CATEGORY_WORDS = create_stem_set("bread cheese cookie macaroni meat pasta sausage")

# At the end of a meat's or a fish's name these are not its flesh: "beef bones", "fish balls".
NON_FLESH_WORDS = create_stem_set("ball bone head heart skin")

MEAT_SUBSTITUTE_WORDS = create_stem_set(
    "imitation jackfruit meatless mock plant quorn seitan soy soya tofu vegan vegetarian veggie"
)
# These change the energy of any food: "diet cola", "chocolate covered raisins".
ALTERING_WORDS = create_stem_set(
    "carb coated covered diet keto konjac shirataki sugarfree sugarless"
)
