import { fold, spellingKey } from '../fold';

/**
 * Each allergen's label, which is also its stored value, with its other everyday names.
 * A synonym means the same food: never a part of it (whey), a dish made from it (tahini) or its group.
 */
const CATALOGUE = {
  common: {
    Milk: [
      "cow's milk",
      'cow milk',
      "cow's milk protein",
      'cow milk protein',
      'milk protein',
      'dairy',
      'dairy products',
      'CMPA',
      'CMA',
    ],
    Egg: ['eggs', "hen's egg", "hen's eggs", 'chicken egg', 'chicken eggs'],
    Peanut: ['peanuts', 'groundnut', 'groundnuts', 'monkey nut', 'monkey nuts', 'arachis'],
    'Tree nuts': ['tree nut'],
    Soy: ['soya', 'soybean', 'soybeans', 'soya bean', 'soya beans', 'soja', 'soy protein', 'soya protein'],
    Wheat: [],
    Sesame: ['sesame seed', 'sesame seeds'],
    Fish: ['finned fish', 'finfish'],
    Crustaceans: ['crustacean', 'crustacea', 'crustacean shellfish'],
  },
  nuts: {
    Almond: ['almonds'],
    'Brazil nut': ['brazil nuts'],
    Cashew: ['cashews', 'cashew nut', 'cashew nuts'],
    Chestnut: ['chestnuts', 'sweet chestnut'],
    Coconut: ['coconuts'],
    Hazelnut: ['hazelnuts', 'filbert', 'filberts', 'cobnut', 'cobnuts'],
    Macadamia: ['macadamias', 'macadamia nut', 'macadamia nuts', 'queensland nut'],
    Pecan: ['pecans', 'pecan nut', 'pecan nuts'],
    'Pine nut': ['pine nuts', 'pine kernel', 'pine kernels', 'pignoli'],
    Pistachio: ['pistachios', 'pistachio nut', 'pistachio nuts'],
    Walnut: ['walnuts'],
  },
  grains: {
    Gluten: ['cereals containing gluten', 'gluten cereals'],
    Barley: [],
    Buckwheat: [],
    Corn: ['maize', 'sweetcorn'],
    Oat: ['oats'],
    Rice: [],
    Rye: [],
  },
  legumes: {
    Chickpea: ['chickpeas', 'garbanzo', 'garbanzo beans'],
    Lentil: ['lentils'],
    Lupin: ['lupine', 'lupins', 'lupini'],
    Mustard: ['mustard seed', 'mustard seeds'],
    Pea: ['peas', 'green pea', 'green peas', 'garden peas'],
  },
  meats: {
    Molluscs: ['mollusc', 'mollusk', 'mollusks'],
    Shrimp: ['shrimps', 'prawn', 'prawns'],
    Crab: ['crabs'],
    Lobster: ['lobsters'],
    Beef: [],
    Chicken: [],
    Pork: [],
    Turkey: [],
  },
  produce: {
    Apple: ['apples'],
    Avocado: ['avocados'],
    Banana: ['bananas'],
    Carrot: ['carrots'],
    Celery: [],
    Kiwi: ['kiwis', 'kiwifruit'],
    Peach: ['peaches'],
    Potato: ['potatoes'],
    Strawberry: ['strawberries'],
    'Sweet potato': ['sweet potatoes', 'kumara'],
    Tomato: ['tomatoes'],
  },
  additives: {
    Sulphites: ['sulphite', 'sulfite', 'sulfites', 'sulphur dioxide', 'sulfur dioxide'],
    Gelatin: ['gelatine'],
  },
} satisfies Record<string, Record<string, string[]>>;

export type AllergenGroup = keyof typeof CATALOGUE;
export type CatalogueAllergen = { [Group in AllergenGroup]: keyof (typeof CATALOGUE)[Group] }[AllergenGroup];

export const ALLERGEN_GROUPS = Object.keys(CATALOGUE) as AllergenGroup[];

export const allergensIn = (group: AllergenGroup) => Object.keys(CATALOGUE[group]) as CatalogueAllergen[];

export const ALLERGENS = ALLERGEN_GROUPS.flatMap(allergensIn);

/** A name as it is compared: "Cow’s-milk." and "cows milk" are the same. */
export const nameKey = (text: string): string => fold(text).replace(/[\s'.\u00ad\u200b-\u200f\u2010-\u2015-]/g, '');

/** Every label and synonym, with the label that it stands for. */
export const NAMES = Object.values(CATALOGUE)
  .flatMap((group) => Object.entries(group) as [CatalogueAllergen, string[]][])
  .flatMap(([label, synonyms]) => [label, ...synonyms].map((name) => [name, label] as const));

const BY_NAME = new Map(NAMES.map(([name, label]) => [nameKey(name), label]));

/** The catalogue allergen that the whole text names. A part never matches: "oat milk" is neither Oat nor Milk. */
export const findAllergen = (text: string): CatalogueAllergen | undefined => BY_NAME.get(nameKey(text));

/** Equal for two spellings of one allergen. */
export const allergenKey = (text: string): string => findAllergen(text) ?? spellingKey(text);

export const sameAllergen = (one: string, other: string): boolean => allergenKey(one) === allergenKey(other);

/** Each allergen once, in its first spelling and place. */
export function uniqueAllergens(allergens: string[]): string[] {
  const seen = new Set<string>();
  return allergens.filter((allergen) => {
    const key = allergenKey(allergen);
    return !seen.has(key) && seen.add(key);
  });
}

/** Catalogue allergens with a name that starts with the text, for the user to pick from. */
export function suggestAllergens(text: string): CatalogueAllergen[] {
  const start = nameKey(text);
  if (!start) return [];
  const byLabel = ALLERGENS.filter((label) => nameKey(label).startsWith(start));
  const bySynonym = [...BY_NAME].filter(([name]) => name.startsWith(start)).map(([, label]) => label);
  return [...new Set([...byLabel, ...bySynonym])];
}
