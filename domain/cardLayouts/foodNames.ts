import type { CatalogueAllergen } from '../allergens/catalogue';

/** Spanish, French, German, Italian, Portuguese and Dutch, in the order of `CARD_LANGUAGES`. */
export type InSixLanguages = readonly [string, string, string, string, string, string];

/**
 * Model-written; no native speaker has reviewed them. These are a cook's words, which are not always a label's:
 * German "Schalenfrüchte" is too near the word for shellfish, and "seeds" would leave out sesame oil and paste.
 * Where countries differ, both words are given.
 */
// prettier-ignore
export const FOOD_NAMES: Record<CatalogueAllergen, InSixLanguages> = {
  Milk: ['Leche', 'Lait', 'Milch', 'Latte', 'Leite', 'Melk'],
  Egg: ['Huevo', 'Œuf', 'Eier', 'Uova', 'Ovo', 'Eieren'],
  Peanut: ['Cacahuete / maní', 'Arachide / cacahuète', 'Erdnüsse', 'Arachidi / noccioline', 'Amendoim', 'Pinda’s / aardnoten'],
  'Tree nuts': ['Frutos secos', 'Fruits à coque', 'Nüsse', 'Frutta a guscio', 'Frutos de casca rija', 'Noten'],
  Soy: ['Soja / soya', 'Soja', 'Soja', 'Soia', 'Soja', 'Soja'],
  Wheat: ['Trigo', 'Blé / froment', 'Weizen', 'Grano / frumento', 'Trigo', 'Tarwe'],
  Sesame: ['Sésamo / ajonjolí', 'Sésame', 'Sesam', 'Sesamo', 'Sésamo / gergelim', 'Sesam'],
  Fish: ['Pescado', 'Poisson', 'Fisch', 'Pesce', 'Peixe', 'Vis'],
  Crustaceans: ['Crustáceos', 'Crustacés', 'Krebstiere', 'Crostacei', 'Crustáceos', 'Schaaldieren'],
  Almond: ['Almendras', 'Amandes', 'Mandeln', 'Mandorle', 'Amêndoas', 'Amandelen'],
  'Brazil nut': ['Nueces de Brasil', 'Noix du Brésil', 'Paranüsse', 'Noci del Brasile', 'Castanha-do-brasil / castanha-do-pará', 'Paranoten'],
  Cashew: ['Anacardos / castañas de cajú', 'Noix de cajou', 'Cashewkerne', 'Anacardi', 'Castanha de caju', 'Cashewnoten'],
  Chestnut: ['Castañas', 'Châtaignes / marrons', 'Esskastanien / Maronen', 'Castagne', 'Castanha portuguesa', 'Kastanjes'],
  Coconut: ['Coco', 'Noix de coco', 'Kokosnuss', 'Cocco', 'Coco', 'Kokos'],
  Hazelnut: ['Avellanas', 'Noisettes', 'Haselnüsse', 'Nocciole', 'Avelãs', 'Hazelnoten'],
  Macadamia: ['Nueces de macadamia', 'Noix de macadamia', 'Macadamianüsse', 'Noci macadamia', 'Nozes de macadâmia', 'Macadamianoten'],
  Pecan: ['Pacanas / nueces pecanas', 'Noix de pécan', 'Pekannüsse', 'Noci di pecan', 'Nozes-pecã', 'Pecannoten'],
  'Pine nut': ['Piñones', 'Pignons de pin', 'Pinienkerne', 'Pinoli', 'Pinhões / pinoli', 'Pijnboompitten'],
  Pistachio: ['Pistachos', 'Pistaches', 'Pistazien', 'Pistacchi', 'Pistácios / pistache', 'Pistachenoten'],
  Walnut: ['Nueces', 'Noix', 'Walnüsse', 'Noci', 'Nozes', 'Walnoten'],
  Gluten: ['Gluten', 'Gluten', 'Gluten', 'Glutine', 'Glúten', 'Gluten'],
  Barley: ['Cebada', 'Orge', 'Gerste', 'Orzo', 'Cevada', 'Gerst'],
  Buckwheat: ['Alforfón / trigo sarraceno', 'Sarrasin / blé noir', 'Buchweizen', 'Grano saraceno', 'Trigo-sarraceno', 'Boekweit'],
  Corn: ['Maíz', 'Maïs', 'Mais', 'Mais', 'Milho', 'Maïs'],
  Oat: ['Avena', 'Avoine', 'Hafer', 'Avena', 'Aveia', 'Haver'],
  Rice: ['Arroz', 'Riz', 'Reis', 'Riso', 'Arroz', 'Rijst'],
  Rye: ['Centeno', 'Seigle', 'Roggen', 'Segale', 'Centeio', 'Rogge'],
  Chickpea: ['Garbanzos', 'Pois chiches', 'Kichererbsen', 'Ceci', 'Grão-de-bico', 'Kikkererwten'],
  Lentil: ['Lentejas', 'Lentilles', 'Linsen', 'Lenticchie', 'Lentilhas', 'Linzen'],
  Lupin: ['Altramuces / lupino', 'Lupin', 'Lupinen', 'Lupini', 'Tremoço', 'Lupine'],
  Mustard: ['Mostaza', 'Moutarde', 'Senf', 'Senape', 'Mostarda', 'Mosterd'],
  Pea: ['Guisantes / arvejas / chícharos', 'Pois / petits pois', 'Erbsen', 'Piselli', 'Ervilhas', 'Erwten'],
  Molluscs: ['Moluscos', 'Mollusques', 'Weichtiere', 'Molluschi', 'Moluscos', 'Weekdieren'],
  Shrimp: ['Gambas / camarones / langostinos', 'Crevettes', 'Garnelen / Shrimps', 'Gamberi / gamberetti', 'Camarão', 'Garnalen'],
  Crab: ['Cangrejo', 'Crabe', 'Krabben / Taschenkrebs', 'Granchio', 'Caranguejo', 'Krab'],
  Lobster: ['Langosta / bogavante', 'Homard / langouste', 'Hummer / Languste', 'Astice / aragosta', 'Lagosta / lavagante', 'Kreeft'],
  Beef: ['Ternera / carne de res', 'Bœuf', 'Rindfleisch', 'Manzo', 'Carne de vaca / bovina', 'Rundvlees'],
  Chicken: ['Pollo', 'Poulet', 'Huhn / Hähnchen', 'Pollo', 'Frango / galinha', 'Kip'],
  Pork: ['Cerdo', 'Porc', 'Schweinefleisch', 'Maiale', 'Carne de porco', 'Varkensvlees'],
  Turkey: ['Pavo', 'Dinde', 'Pute / Truthahn', 'Tacchino', 'Peru', 'Kalkoen'],
  Apple: ['Manzana', 'Pomme', 'Apfel', 'Mela', 'Maçã', 'Appel'],
  Avocado: ['Aguacate / palta', 'Avocat', 'Avocado', 'Avocado', 'Abacate', 'Avocado'],
  Banana: ['Plátano / banana', 'Banane', 'Banane', 'Banana', 'Banana', 'Banaan'],
  Carrot: ['Zanahoria', 'Carotte', 'Karotten / Möhren', 'Carota', 'Cenoura', 'Wortel'],
  Celery: ['Apio', 'Céleri', 'Sellerie', 'Sedano', 'Aipo / salsão', 'Selderij'],
  Kiwi: ['Kiwi', 'Kiwi', 'Kiwi', 'Kiwi', 'Kiwi', 'Kiwi'],
  Peach: ['Melocotón / durazno', 'Pêche (fruit)', 'Pfirsich', 'Pesca (frutto)', 'Pêssego', 'Perzik'],
  Potato: ['Patata / papa', 'Pomme de terre', 'Kartoffeln', 'Patate', 'Batata', 'Aardappel'],
  Strawberry: ['Fresa / frutilla', 'Fraise', 'Erdbeeren', 'Fragole', 'Morango', 'Aardbei'],
  'Sweet potato': ['Boniato / batata / camote', 'Patate douce', 'Süßkartoffeln', 'Patata dolce', 'Batata-doce', 'Zoete aardappel'],
  Tomato: ['Tomate / jitomate', 'Tomate', 'Tomaten', 'Pomodoro', 'Tomate', 'Tomaat'],
  Sulphites: ['Sulfitos', 'Sulfites', 'Sulfite', 'Solfiti', 'Sulfitos', 'Sulfiet'],
  Gelatin: ['Gelatina', 'Gélatine', 'Gelatine', 'Gelatina', 'Gelatina', 'Gelatine'],
};
