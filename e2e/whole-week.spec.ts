import { quantityOf } from '@/domain/amounts/quantity';
import { setBudget, setGoal } from '@/store/settings/targets';
import { addProduct, grams, logProduct } from '@test/support/foods';
import { addRecipe } from '@test/support/recipes';
import { button, foodRow, quickAdd, tab } from './support/diary';
import { calendarDay, planDay, planMeal } from './support/plan';
import { restorePrepared } from './support/prepared-diary';
import {
  addAtHome,
  correctLine,
  correctStock,
  finishShopping,
  linePrice,
  listLine,
  openPlanSection,
  pantryRow,
  tick,
} from './support/shopping';
import { expect, test } from './support/test';

// Every expected figure below is worked out from this table in the comment above it, not by the app's code.
const PRODUCTS = [
  // name, package, unit, price, kcal, protein
  ['Oats', 500, 'g', 200, 370, 13],
  ['Milk', 1000, 'ml', 110, 60, 3.5],
  ['Bread', 20, 'pc', 240, 90, 4],
  ['Cheese', 200, 'g', 300, 400, 25],
  ['Rice', 500, 'g', 120, 350, 7],
  ['Beans', 400, 'g', 90, 100, 7],
  ['Beef', 500, 'g', 600, 200, 20],
];

const USUAL_DAY = {
  breakfast: { Oats: 80, Milk: 300 }, // 0.32 + 0.33 = 0.65, 476 kcal, 20.9 g of protein
  lunch: { Bread: 4, Cheese: 55 }, // 0.48 + 0.83 = 1.31, 580 kcal, 29.75 g
  dinner: { Rice: 120, Beans: 200 }, // 0.29 + 0.45 = 0.74, 620 kcal, 22.4 g
};

/** A week of usual days, a recipe that was never cooked, goals and budgets. It is now Sunday evening. */
async function prepare(store, clock) {
  const own = {};
  for (const [name, size, unit, priceMinor, kcal, protein] of PRODUCTS) {
    const sizes = { unit, pack: quantityOf(size, unit), serving: quantityOf(1, unit) };
    own[name] = await addProduct(store, {
      name,
      priceMinor,
      ...sizes,
      nutrients: { kcal, protein, carbs: 0, fat: 0 },
    });
  }
  // The pot is 6.00 + 1.80 + 0.48 = 8.28, so a portion is 2.07, with 625 kcal and 42.5 g of protein.
  await addRecipe(
    store,
    [
      [own.Beef, grams(500)],
      [own.Beans, grams(800)],
      [own.Rice, grams(200)],
    ],
    { portions: 4 },
  );
  clock.set('2027-01-10T19:00');
  for (let date = 3; date <= 9; date++) {
    for (const [meal, plate] of Object.entries(USUAL_DAY)) {
      for (const [name, amount] of Object.entries(plate)) {
        await logProduct(store, own[name], quantityOf(amount, own[name].food.unit), {
          day: `2027-01-0${date}`,
          meal,
        });
      }
    }
  }
  await store.write(async (tx) => {
    await setBudget(tx, 'day', 500);
    await setBudget(tx, 'week', 4000);
    await setGoal(tx, 'kcal', 1700);
    await setGoal(tx, 'protein', 60);
  });
}

test('a whole week: plan, list, two shops, cook, eat and throw away', async ({ page }) => {
  const figure = (testId) => page.getByTestId(testId).filter({ visible: true });
  await restorePrepared(page, prepare);
  await page.goto('/plan');

  await test.step('plan chili for three evenings, and have the rest filled in', async () => {
    await button(page, 'Add to dinner, Tomorrow').click();
    await foodRow(page, 'Chili').click();
    await button(page, 'Add').click();
    await planMeal(page, '2027-01-11', 'Dinner').click();
    await button(page, 'Copy or move').click();
    await calendarDay(page, 'January 12').click();
    await calendarDay(page, 'January 14').click();
    await button(page, 'Copy to 2 days').click();
    await expect(figure('week-cost')).toHaveText('$6.21');

    // 7 × (0.65 + 1.31) + 4 × 0.74
    await button(page, 'Fill my plan').click();
    await expect(figure('proposal-cost')).toHaveText('$16.68');
    await expect(figure('plan-verdict')).toHaveText('Meets your goals at the lowest cost found.');
    await button(page, 'Add 18 meals to my plan').click();

    await expect(figure('week-cost')).toHaveText('$22.89');
    await expect(figure('week-status')).toHaveText('$17.11 left of $40.00');
    const figuresOf = (day) => planDay(page, day).getByTestId(/^plan-(cost|kcal|protein)$/);
    await expect(figuresOf('2027-01-10')).toHaveText([
      '$2.70$2.30 left',
      '1,676of 1,700 kcal',
      '73 gof 60 g protein',
    ]);
    await expect(figuresOf('2027-01-11')).toHaveText([
      '$4.03$0.97 left',
      '1,681of 1,700 kcal',
      '93 gof 60 g protein',
    ]);
    await tab(page, 'Day').click();
    await expect(figure('day-spend')).toHaveText('$0.00');
  });

  await test.step('the list is what the plan needs, less what is at home', async () => {
    await openPlanSection(page, 'At home');
    await addAtHome(page, 'Rice', '300');
    await tab(page, 'Shopping').click();
    const lines = [
      ['Oats', '2 × 500 g', '$4.00'], // 560 g
      ['Milk', '3 × 1000 ml', '$3.30'], // 2,100 ml
      ['Bread', '2 × 20 pieces', '$4.80'], // 28 slices
      ['Cheese', '2 × 200 g', '$6.00'], // 385 g
      ['Rice', '1 × 500 g', '$1.20'], // 480 g + 150 g for the chili - 300 g at home
      ['Beans', '4 × 400 g', '$3.60'], // 800 g + 600 g for the chili
      ['Beef', '1 × 500 g', '$6.00'], // 375 g
    ];
    for (const [name, packs, price] of lines) {
      await expect(listLine(page, name)).toContainText(packs);
      await expect(linePrice(page, name)).toHaveText(price);
    }
    await expect(figure('list-total')).toHaveText('$28.90');
  });

  await test.step('shop at two shops, where two prices have changed', async () => {
    await correctLine(page, 'Oats', { price: '1.80' });
    await tick(page, 'Oats', 'Bread', 'Rice', 'Beans');
    // 3.60 + 4.80 + 1.20 + 3.60
    await expect(figure('basket-total')).toHaveText('$13.20');
    await finishShopping(page, { shop: 'Valley Foods' });
    await expect(figure('list-total')).toHaveText('$15.30');

    await correctLine(page, 'Beef', { price: '6.80' });
    await tick(page, 'Milk', 'Cheese', 'Beef');
    // 3.30 + 6.00 + 6.80
    await expect(figure('basket-total')).toHaveText('$16.10');
    await finishShopping(page, { shop: 'Corner Market' });
    await expect(page.getByText('Everything that your plan needs is at home.')).toBeVisible();
  });

  await test.step('cook: the planned portions come from the pot, and nothing is needed twice', async () => {
    await tab(page, 'Foods').click();
    await tab(page, 'Recipes').click();
    await page.getByRole('button', { name: /^Chili/ }).click();
    await button(page, 'Cook').click();
    // (6.80 + 1.80 + 0.48) / 4
    await expect(figure('batch-row')).toContainText(/1 portion left.*3 portions planned.*\$2\.27/);
    await button(page, 'Back').click();
    await openPlanSection(page, 'Shopping');
    await expect(page.getByText('Everything that your plan needs is at home.')).toBeVisible();
  });

  await test.step('eat for seven days at the prices paid, with one dinner out', async () => {
    // Oats are now 0.29, so breakfast is 0.62. A usual day is 2.67, and one with chili 4.20.
    // What is left of 40.00 is shared among the days to come, with the day itself among them.
    const days = [
      ['$2.67', '$2.67 of $40.00 · $5.33 a day for 7 days'],
      ['$4.20', '$6.87 of $40.00 · $5.52 a day for 6 days'],
      ['$4.20', '$11.07 of $40.00 · $5.78 a day for 5 days'],
      ['$11.43', '$22.50 of $40.00 · $4.37 a day for 4 days'], // 0.62 + 1.31 + 9.50 out
      ['$4.20', '$26.70 of $40.00 · $4.43 a day for 3 days'],
      ['$2.67', '$29.37 of $40.00 · $5.31 a day for 2 days'],
      ['$2.67', '$32.04 of $40.00 · $7.96 left for today'],
    ];
    await tab(page, 'Week').click();
    await planMeal(page, '2027-01-13', 'Dinner').click();
    await button(page, 'Remove what is planned').click();
    await tab(page, 'Day').click();
    for (const [index, [spend, week]] of days.entries()) {
      if (index > 0) await page.clock.fastForward('24:00:00');
      await expect(figure('day-spend')).toHaveText('$0.00');
      if (index === 3) await quickAdd(page, { cost: '9.50', name: 'Pizzeria' });
      await button(page, 'Mark the day as eaten').click();
      await expect(figure('day-spend')).toHaveText(spend);
      await expect(figure('week-budget')).toHaveText(`This week ${week}`);
    }
  });

  await test.step('throw away the last portion and the milk, and see what is left', async () => {
    await tab(page, 'Foods').click();
    await tab(page, 'Recipes').click();
    await figure('batch-row').click();
    await button(page, 'Throw the rest away').click();
    await openPlanSection(page, 'At home');
    await expect(pantryRow(page, 'Milk')).toContainText('900 ml$0.99');
    await correctStock(page, 'Milk', 'Thrown away');
    await expect(figure('pantry-row')).toHaveText([
      'Beans200 g$0.45', // 1,600 - 800 cooked - 3 × 200
      'Bread12 pieces$1.44', // 40 - 28
      'Cheese15 g$0.23', // 400 - 385
      'Oats440 g$1.58', // 1,000 - 560
      'Rice240 g$0.58', // 300 + 500 - 200 cooked - 3 × 120
    ]);
    await expect(figure('pantry-total')).toHaveText('$4.28');
  });

  await test.step('paid, eaten, thrown away and at home are four figures', async () => {
    await tab(page, 'History').click();
    await tab(page, 'Trends').click();
    await button(page, 'Week').click();
    await expect(figure('trend-total')).toHaveText('$32.04');
    // 13.20 + 16.10 paid; 32.04 - 9.50 eaten at home; 2.27 + 0.99 thrown away
    for (const row of [
      /Paid in shops[^$]*\$29\.30/,
      /Eaten at home.*\$22\.54.*Thrown/,
      /Thrown away[^$]*\$3\.26/,
      /Still at home[^$]*\$4\.28/,
    ]) {
      await expect(figure('trend-paid')).toContainText(row);
    }
  });
});
