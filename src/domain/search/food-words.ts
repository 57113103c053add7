const listed = (text: string): string[] => text.trim().split(/\s+/);

// Single words that name one food in different places.
const SAME_FOOD = listed(`
  aubergine/eggplant courgette/zucchini prawn/shrimp rocket/arugula coriander/cilantro swede/rutabaga
  beetroot/beet yogurt/yoghurt/yoghourt/joghurt mince/minced/ground chickpea/garbanzo biscuit/cookie
  crisps/chips donut/doughnut chili/chilli/chile omelet/omelette hummus/houmous/humous skim/skimmed
  wholemeal/wholewheat/wholegrain tinned/canned pita/pitta ketchup/catsup mayo/mayonnaise whisky/whiskey
  lasagna/lasagne fillet/filet licorice/liquorice flaxseed/linseed porridge/oatmeal bbq/barbecue
  veg/veggie/vegetable soy/soya roast/roasted dry/dried light/lite filo/phyllo
`).map((group) => group.split('/'));

const SYNONYMS = new Map(
  SAME_FOOD.flatMap((group) => group.map((word) => [word, group.filter((other) => other !== word)])),
);

// These go one way: grilled chicken is cooked, but cooked chicken need not be grilled.
const STAND_INS = new Map(
  listed(`
    grilled/cooked baked/cooked roast/cooked roasted/cooked fried/cooked boiled/cooked steamed/cooked
    sauteed/cooked broiled/cooked cooked/boiled/roasted/baked uncooked/raw/dry
  `)
    .map((group) => group.split('/'))
    .map(([word, ...others]) => [word, others]),
);

/** Words that will do where no name has the word itself. */
export function standInsFor(word: string): readonly string[] {
  return STAND_INS.get(word) ?? [];
}

export function synonymsOf(word: string): readonly string[] {
  return SYNONYMS.get(word) ?? [];
}

/** Each is one slip away from another food, and is far more often meant than mistyped. */
export const NEVER_TYPOS: ReadonlySet<string> = new Set(
  listed(`
    batter bean beef beer beet bitter bran bread brie butter cake carp cherry chip chop coke cola cookie corn
    crab cream custard date kale lager lamb lard leek lime malt meat milk mint mousse mustard oats pasta paste
    pate peach pear peas pita pork port rice roast roll sage sake salt sherry soda soup spice steak taco
    toast tuna veal wafer water wine bun cod egg gin ham jam nut oil pea pie tea
  `),
);

/** A name need not have these: "a glass of milk" is milk. */
export const FILLERS: ReadonlySet<string> = new Set(
  listed(`
    a an and the of with in on my some slice slices piece pieces glass bowl cup mug can tin bottle handful
    packet pack bag serving portion scoop
    und mit ein eine de du des d l la le au aux et un une con y el del al
  `),
);

/** Nor these, but a name that has one comes first: "frozen mango" is mango, and "frozen yogurt" is itself. */
export const DETAILS: ReadonlySet<string> = new Set(
  listed(`
    fresh frozen raw ripe organic homemade plain regular large medium small
    sliced chopped diced grated shredded peeled boneless skinless salted unsalted unsweetened
  `),
);
