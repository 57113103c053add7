import { foldText } from '../text/fold';
import type { Measure, MeasureSystem } from './measures';

type Regional = Measure | Record<MeasureSystem, Measure>;

// Folded spellings in the app's languages, as people type them and as other apps export them.
const SPELLINGS: readonly (readonly [Regional, string])[] = [
  ['g', 'g,gr,gram,grams,gramm,gramme,grammes,gramo,gramos'],
  ['kg', 'kg,kilo,kilos,kilogram,kilograms,kilogramm'],
  ['oz', 'oz,ounce,ounces'],
  ['lb', 'lb,lbs,pound,pounds'],
  ['ml', 'ml,milliliter,milliliters,millilitre,millilitres'],
  ['l', 'l,liter,liters,litre,litres,litro,litros'],
  [{ us: 'flOzUs', metric: 'flOzUk' }, 'fl oz,floz,fluid ounce,fluid ounces'],
  [{ us: 'cupUs', metric: 'cupMetric' }, 'cup,cups,tasse,tassen,tasses,taza,tazas'],
  [
    { us: 'tbspUs', metric: 'tbspMetric' },
    'tbsp,tbs,tablespoon,tablespoons,el,essloffel,cas,cda,cucharada,cucharadas',
  ],
  [
    { us: 'tspUs', metric: 'tspMetric' },
    'tsp,teaspoon,teaspoons,tl,teeloffel,cac,cdta,cucharadita,cucharaditas',
  ],
  ['pc', 'pc,pcs,piece,pieces,each,ea,ct,x,stk,stuck,ud,uds,unidad,unidades'],
  ['serving', 'serving,servings,portion,portions,portionen,racion,raciones'],
  ['package', 'package,packages,pack,packs,pkg,packung,packungen,paquet,paquets,paquete,paquetes'],
];

const BY_WORD = new Map(
  SPELLINGS.flatMap(([measure, words]) => words.split(',').map((word) => [word, measure])),
);

/** The measure that a word such as "Tbsp." means in this region. */
export function measureOfWord(word: string, system: MeasureSystem): Measure | null {
  const found = BY_WORD.get(foldText(word).replace(/\./g, '').trim());
  if (found === undefined) return null;
  return typeof found === 'string' ? found : found[system];
}
