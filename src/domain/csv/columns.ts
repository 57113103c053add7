import { bySpelling, plainWords } from './words';

// The export's own heading comes first, then those of other apps and of lists that people keep.
const HEADINGS = {
  date: 'date,day,datum,tag,jour,fecha,dia',
  time: 'time,uhrzeit,heure,hora',
  meal: 'meal,group,mahlzeit,repas,comida',
  type: 'type',
  name: 'name,food name,food,item,product,product name,produkt,lebensmittel,nom,aliment,produit,nombre,alimento,producto',
  quantity: 'quantity,qty,amount,menge,quantite,cantidad',
  unit: 'unit,units,einheit,unite,unidad',
  cost: 'cost,kosten,cout,coste,costo',
  price: 'price,package price,preis,prix,precio',
  currency: 'currency,wahrung,devise,moneda',
  kcal: 'kcal,calories,cal,energy kcal,kalorien,calorias,energie kcal,energia kcal',
  kJ: 'kj,kilojoules,energy kj,energie kj,energia kj,calories kj',
  protein: 'protein,proteins,eiweiss,proteines,proteinas',
  carbs: 'carbs,carbohydrates,carbohydrate,kohlenhydrate,glucides,carbohidratos,hidratos de carbono',
  fat: 'fat,total fat,fett,lipides,grasa,grasas',
  planned: 'planned',
  eatingOut: 'eating out',
  deleted: 'deleted',
  brand: 'brand,marke,marque,marca',
  barcode: 'barcode,ean,upc,gtin,code barres,codigo de barras',
  packCount: 'package size,pack size,size,packungsgrosse,taille du paquet,tamano del paquete',
  shop: 'shop,store,geschaft,laden,magasin,tienda',
  servingCount: 'serving size,portionsgrosse',
  servingUnit: 'serving unit',
  nutrientsPer: 'nutrients per',
  pieceGrams: 'grams per piece',
  density: 'grams per ml',
  cookedYield: 'cooked yield',
  soldLoose: 'sold loose',
  isRegular: 'regular,favourite,favorite',
};

export type Field = keyof typeof HEADINGS;

export interface Column {
  readonly field: Field;
  readonly index: number;
  /** As the file spells it. */
  readonly heading: string;
  /** What the heading says of the currency, as in "Cost (€)". */
  readonly sign?: string;
  readonly isPer100?: boolean;
}

const FIELD_OF = bySpelling(HEADINGS);
const PER_100 = /(?: g)? (?:(?:per|pro|je|pour|por) )?100 ?(?:g|ml)?$/;

export function headingOf(field: Field): string {
  return HEADINGS[field].split(',')[0] ?? field;
}

/** Null for a column that the app has no use for. A unit it does not expect, as in "Fat (%)", makes it one. */
export function columnOf(heading: string, index: number): Column | null {
  const words = plainWords(heading);
  const whole = FIELD_OF.get(words);
  if (whole) return { field: whole, index, heading };

  const nutrient = FIELD_OF.get(
    words.replace(PER_100, '').replace(/(?: in)? (?:g|grams)$|(calories) kcal$/, '$1'),
  );
  if (nutrient && ['kcal', 'kJ', 'protein', 'carbs', 'fat'].includes(nutrient)) {
    return { field: nutrient, index, heading, isPer100: PER_100.test(words) };
  }

  const [, first = '', sign] =
    /^(\S+?) ?(?:in )?\(?([A-Z]{3}|[A-Z]{0,2}[$£¥\u20a0-\u20cf])\)?$/.exec(
      heading.normalize('NFKC').trim(),
    ) ?? [];
  const money = FIELD_OF.get(plainWords(first));
  return money === 'cost' || money === 'price' ? { field: money, index, heading, sign } : null;
}
