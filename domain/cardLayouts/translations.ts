// The Restaurant card's fixed words. They are model-written, and no native speaker has reviewed them.
import type { CatalogueAllergen } from '../allergens/catalogue';
import { CARD_LANGUAGES, type CardLanguage } from '../records/card';
import { FOOD_NAMES } from './foodNames';

export type KitchenLanguage = CardLanguage | 'en';

type Sentence =
  'heading' | 'lead' | 'ingredients' | 'utensils' | 'unsure' | 'note' | 'asTyped' | 'allPages' | 'updated';

/** "This person" suits a child, or an adult who carries their own card. */
export const SENTENCES: Record<KitchenLanguage, Record<Sentence, string>> = {
  en: {
    heading: 'Food allergy',
    lead: 'This person must not eat anything with:',
    ingredients: 'Please check every ingredient, including oils, sauces and garnishes.',
    utensils: 'Use clean utensils, pans and surfaces, and no shared frying oil.',
    unsure: 'If you are not sure, please say so. Thank you.',
    note: 'Note:',
    asTyped: '',
    allPages: 'Please read every page.',
    updated: 'Updated',
  },
  es: {
    heading: 'Alergia alimentaria',
    lead: 'Esta persona no debe comer nada que contenga:',
    ingredients: 'Por favor, revise todos los ingredientes, incluidos aceites, salsas y guarniciones.',
    utensils: 'Use utensilios, sartenes y superficies limpios. No use aceite en el que se hayan frito otros alimentos.',
    unsure: 'Si tiene dudas, por favor, avise. Gracias.',
    note: 'Nota (sin traducir):',
    asTyped: '(sin traducir)',
    allPages: 'Lea todas las páginas.',
    updated: 'Actualizada el',
  },
  fr: {
    heading: 'Allergie alimentaire',
    lead: 'Cette personne ne doit rien manger qui contienne\u00a0:',
    ingredients: 'Veuillez vérifier tous les ingrédients, y compris les huiles, sauces et garnitures.',
    utensils:
      'Utilisez des ustensiles, poêles et surfaces propres, et pas d’huile ayant servi à frire d’autres aliments.',
    unsure: 'En cas de doute, veuillez le signaler. Merci.',
    note: 'Note (non traduite)\u00a0:',
    asTyped: '(non traduit)',
    allPages: 'Veuillez lire toutes les pages.',
    updated: 'Mise à jour le',
  },
  de: {
    heading: 'Lebensmittelallergie',
    lead: 'Diese Person darf nichts essen, was Folgendes enthält:',
    ingredients: 'Bitte prüfen Sie alle Zutaten, auch Öle, Soßen und Garnituren.',
    utensils:
      'Verwenden Sie saubere Küchengeräte, Pfannen und Arbeitsflächen und kein Öl, in dem anderes frittiert wurde.',
    unsure: 'Wenn Sie unsicher sind, sagen Sie es bitte. Danke.',
    note: 'Hinweis (nicht übersetzt):',
    asTyped: '(nicht übersetzt)',
    allPages: 'Bitte alle Seiten lesen.',
    updated: 'Stand:',
  },
  it: {
    heading: 'Allergia alimentare',
    lead: 'Questa persona non deve mangiare nulla che contenga:',
    ingredients: 'Per favore, controllate tutti gli ingredienti, compresi oli, salse e guarnizioni.',
    utensils: 'Usate utensili, padelle e superfici puliti. Non usate olio in cui sono stati fritti altri alimenti.',
    unsure: 'In caso di dubbio, per favore avvisate. Grazie.',
    note: 'Nota (non tradotta):',
    asTyped: '(non tradotto)',
    allPages: 'Leggete tutte le pagine.',
    updated: 'Aggiornamento:',
  },
  pt: {
    heading: 'Alergia alimentar',
    lead: 'Esta pessoa não pode comer nada que contenha:',
    ingredients: 'Por favor, verifique todos os ingredientes, incluindo óleos, molhos e guarnições.',
    utensils: 'Use utensílios, panelas e superfícies limpos. Não use óleo em que se fritaram outros alimentos.',
    unsure: 'Em caso de dúvida, por favor avise. Agradecemos.',
    note: 'Nota (sem tradução):',
    asTyped: '(sem tradução)',
    allPages: 'Leia todas as páginas.',
    updated: 'Atualizado em',
  },
  nl: {
    heading: 'Voedselallergie',
    lead: 'Deze persoon mag niets eten met:',
    ingredients: 'Controleer alstublieft alle ingrediënten, ook oliën, sauzen en garneringen.',
    utensils: 'Gebruik schoon keukengerei, schone pannen en werkbladen, en geen olie waarin iets anders is gefrituurd.',
    unsure: 'Twijfelt u? Zeg het dan alstublieft. Dank u wel.',
    note: 'Opmerking (niet vertaald):',
    asTyped: '(niet vertaald)',
    allPages: 'Lees alle pagina’s.',
    updated: 'Bijgewerkt op',
  },
};

/** A group's name alone is easily misread, so each comes with examples. */
const EXAMPLES: Partial<Record<CatalogueAllergen, Record<KitchenLanguage, string>>> = {
  Milk: {
    en: 'including butter, cream, cheese, yogurt',
    es: 'también mantequilla, nata / crema, queso, yogur',
    fr: 'y compris beurre, crème, fromage, yaourt',
    de: 'auch Butter, Sahne, Käse, Joghurt',
    it: 'compresi burro, panna, formaggio, yogurt',
    pt: 'incluindo manteiga, natas / creme de leite, queijo, iogurte',
    nl: 'ook boter, room, kaas, yoghurt',
  },
  'Tree nuts': {
    en: 'such as almond, hazelnut, walnut, cashew, pecan, Brazil nut, pistachio, macadamia',
    es: 'como almendras, avellanas, nueces, anacardos, pacanas, nueces de Brasil, pistachos, macadamias',
    fr: 'par exemple amandes, noisettes, noix, noix de cajou, de pécan, du Brésil, pistaches, macadamias',
    de: 'zum Beispiel Mandeln, Haselnüsse, Walnüsse, Cashewkerne, Pekannüsse, Paranüsse, Pistazien, Macadamianüsse',
    it: 'come mandorle, nocciole, noci, anacardi, noci di pecan, noci del Brasile, pistacchi, noci macadamia',
    pt: 'como amêndoas, avelãs, nozes, castanha de caju, nozes-pecã, castanha-do-brasil, pistácios, macadâmias',
    nl: 'zoals amandelen, hazelnoten, walnoten, cashewnoten, pecannoten, paranoten, pistachenoten, macadamianoten',
  },
  Crustaceans: {
    en: 'such as shrimp, crab, lobster',
    es: 'como gambas / camarones, cangrejo, langosta',
    fr: 'par exemple crevettes, crabe, homard',
    de: 'zum Beispiel Garnelen, Krabben, Hummer',
    it: 'come gamberi, granchio, aragosta',
    pt: 'como camarão, caranguejo, lagosta',
    nl: 'zoals garnalen, krab, kreeft',
  },
  Molluscs: {
    en: 'such as mussels, oysters, squid, octopus, snails',
    es: 'como mejillones, ostras, calamar, pulpo, caracoles',
    fr: 'par exemple moules, huîtres, calmar, poulpe, escargots',
    de: 'zum Beispiel Muscheln, Austern, Tintenfisch, Oktopus, Schnecken',
    it: 'come cozze, ostriche, calamari, polpo, lumache',
    pt: 'como mexilhões, ostras, lulas, polvo, caracóis',
    nl: 'zoals mosselen, oesters, inktvis, octopus, slakken',
  },
  Gluten: {
    en: 'cereals such as wheat, rye, barley, oats, spelt',
    es: 'cereales como trigo, centeno, cebada, avena, espelta',
    fr: 'céréales comme le blé, le seigle, l’orge, l’avoine, l’épeautre',
    de: 'Getreide wie Weizen, Roggen, Gerste, Hafer, Dinkel',
    it: 'cereali come grano, segale, orzo, avena, farro',
    pt: 'cereais como trigo, centeio, cevada, aveia, espelta',
    nl: 'granen zoals tarwe, rogge, gerst, haver, spelt',
  },
};

export const foodName = (allergen: CatalogueAllergen, language: KitchenLanguage): string =>
  language === 'en' ? allergen : (FOOD_NAMES[allergen][CARD_LANGUAGES.indexOf(language)] ?? allergen);

export const examplesOf = (allergen: CatalogueAllergen, language: KitchenLanguage): string | undefined =>
  EXAMPLES[allergen]?.[language];
