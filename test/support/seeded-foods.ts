import { quantityOf } from '@/domain/amounts/quantity';
import { productDetails } from '@/domain/food/product';

// Test data with round figures, not a food table. Meals are b(reakfast), l(unch), d(inner) and s(nack).
// Name, meals, unit, package, price, serving, kcal, protein, carbohydrates, fat.
const STAPLES = [
  ['Rolled oats', 'b', 'g', 1000, 260, 60, 370, 13, 60, 7],
  ['Chicken thighs', 'd', 'g', 900, 690, 150, 180, 19, 0, 11],
  ['Wholemeal bread', 'bl', 'g', 800, 240, 80, 250, 10, 42, 3],
  ['Apples', 's', 'pc', 6, 270, 1, 80, 0.4, 20, 0.2],
  ['Whole milk', 'b', 'ml', 1000, 115, 200, 62, 3.3, 4.8, 3.4],
  ['Rice', 'ld', 'g', 1000, 210, 80, 355, 7, 78, 1],
  ['Cheddar', 'l', 'g', 400, 420, 40, 410, 25, 0, 34],
  ['Greek yogurt', 'bs', 'g', 500, 230, 150, 95, 9, 4, 5],
  ['Eggs', 'bl', 'pc', 12, 290, 2, 72, 6.3, 0.4, 5],
  ['Spaghetti', 'd', 'g', 500, 110, 100, 360, 12, 72, 1.5],
  ['Bananas', 'bs', 'pc', 5, 135, 1, 105, 1.3, 27, 0.4],
  ['Tinned tuna', 'l', 'g', 140, 130, 100, 110, 25, 0, 1],
  ['Broccoli', 'd', 'g', 400, 150, 150, 35, 3, 5, 0.4],
  ['Ground beef', 'd', 'g', 500, 480, 125, 250, 18, 0, 20],
  ['Kidney beans', 'ld', 'g', 400, 90, 130, 100, 7.5, 15, 0.5],
  ['Chopped tomatoes', 'd', 'g', 400, 70, 200, 22, 1, 4, 0.2],
  ['Onions', 'd', 'g', 1000, 130, 80, 40, 1, 9, 0.1],
  ['Red lentils', 'ld', 'g', 500, 160, 70, 340, 24, 56, 1.5],
  ['Olive oil', 'ld', 'ml', 750, 720, 15, 820, 0, 0, 91],
  ['Peanuts', 's', 'g', 400, 240, 35, 590, 26, 12, 49],
  ['Dark chocolate', 's', 'g', 100, 170, 25, 560, 8, 36, 41],
  ['Salmon', 'd', 'g', 260, 520, 130, 205, 20, 0, 13],
  ['Potatoes', 'd', 'g', 2000, 250, 300, 77, 2, 17, 0.1],
  ['Hummus', 'ls', 'g', 200, 150, 50, 290, 7, 11, 24],
  ['Orange juice', 'b', 'ml', 1000, 220, 200, 45, 0.7, 10, 0.1],
  ['Tofu', 'ld', 'g', 400, 240, 150, 125, 13, 2, 7],
];

export const DISHES = [
  [
    'Chili',
    6,
    { 'Ground beef': 750, 'Kidney beans': 800, 'Chopped tomatoes': 800, Onions: 300, 'Olive oil': 30 },
  ],
  ['Lentil dal', 4, { 'Red lentils': 400, 'Chopped tomatoes': 400, Onions: 200, 'Olive oil': 30 }],
  ['Egg fried rice', 2, { Rice: 160, Eggs: 3, Broccoli: 200, 'Olive oil': 15 }],
];

export const MEALS_OUT = ['Pizza', 'Canteen lunch', 'Noodle bar', 'Burrito', ''];

const STYLES = [
  '',
  'organic',
  'value',
  'family pack',
  'finest',
  'local',
  'light',
  'classic',
  'select',
  'farm',
];
const BRANDS = ['Northfield', 'Harvest', 'Blue Hill', 'Corner Market', 'Valley', 'Sunny', 'Oak Lane'];

/** The staples first, and then variations on them. About one in 25 of those lacks a price, or a nutrient. */
export function seededProduct(index, random) {
  const [staple, meals, unit, pack, price, serving, kcal, protein, carbs, fat] =
    STAPLES[index % STAPLES.length];
  const variation = Math.floor(index / STAPLES.length);
  const series = Math.floor(variation / STYLES.length);
  const style = [STYLES[variation % STYLES.length], series > 0 ? `no. ${series + 1}` : ''].join(' ').trim();
  const lacks = () => variation > 0 && random() < 0.04;
  const food = {
    name: style ? `${staple}, ${style}` : staple,
    unit,
    pack: quantityOf(pack, unit),
    priceMinor: lacks() ? null : Math.round(price * (0.85 + 0.4 * random())),
    serving: quantityOf(serving, unit),
    nutrients: { kcal: lacks() ? null : kcal, protein: lacks() ? null : protein, carbs, fat },
  };
  const brand = variation > 0 ? BRANDS[index % BRANDS.length] : null;
  return { meals, details: productDetails(food, { brand, isRegular: index < 5 }) };
}
