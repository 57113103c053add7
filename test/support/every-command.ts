import { countOf } from '@/domain/amounts/count';
import { quantityOf } from '@/domain/amounts/quantity';
import { addDays, weekOf } from '@/domain/days/day';
import { productChoice, productDetails } from '@/domain/food/product';
import { importReading, undoImport } from '@/store/csv/import-commands';
import { setMark } from '@/store/db/marks';
import * as entries from '@/store/diary/entry-commands';
import { deleteSavedMeal, saveMeal } from '@/store/diary/saved-meals';
import { loadCurrentFoods } from '@/store/foods/current-foods';
import { planHelpings, repeatWeek } from '@/store/planning/plan-commands';
import { addPrice, undoAddPrice } from '@/store/prices/add-price';
import { recordPrices } from '@/store/prices/price-commands';
import { correctPrice, deletePrice, restorePrice } from '@/store/prices/price-corrections';
import { confirmItemPart } from '@/store/products/barcode-matches';
import { deleteProduct } from '@/store/products/delete-product';
import { mendEntries } from '@/store/products/past-entries';
import { adoptFood, setRegular } from '@/store/products/product-commands';
import { loadProduct } from '@/store/products/product-queries';
import { saveProduct } from '@/store/products/save-product';
import { cookBatch, endBatch, reopenBatch, uncookBatch } from '@/store/recipes/batch-commands';
import { priceBatch, undoPriceBatch } from '@/store/recipes/batch-pricing';
import { deleteRecipe, saveRecipe } from '@/store/recipes/recipe-commands';
import { changeCurrency } from '@/store/settings/currency-change';
import { updateSettings } from '@/store/settings/settings';
import { setBudget, setGoal } from '@/store/settings/targets';
import { finishShopping, undoFinishShopping } from '@/store/shopping/finish-shopping';
import { priceEntriesOf } from '@/store/shopping/first-prices';
import * as list from '@/store/shopping/list-commands';
import { deleteTrip, restoreTrip, saveTrip } from '@/store/shopping/trip-commands';
import { markUsedUp, setAmountLeft, throwAway, undoStockCorrection } from '@/store/stock/stock-commands';
import { storeStockLevels } from '@/store/stock/stock-levels';
import { fillIn, undoFillingIn } from '@/store/trends/missing-figures';
import { readCsv, unwatched } from './csv';
import { grams, testFood } from './foods';
import { portions } from './recipes';
import { packs, purchaseOf } from './shopping';

const PASTA = productDetails(testFood({ portions: [{ name: 'nest', size: grams(62.5) }] }), {
  barcode: '04006381333931',
  photoFile: 'pasta.jpg',
});
const sauce = (priceMinor) => productDetails(testFood({ name: 'Crème 🍅 "sauce"', priceMinor }));
const lunch = (day) => ({ day, meal: 'lunch' });
const idsOf = ({ after }) => after.map(({ id }) => id);

/**
 * Runs every command that a screen calls, as one story that leaves rows in every table.
 * `run(command, ...arguments)` must run a command in a transaction of its own, and give its result.
 */
export async function runEveryCommand(
  { store, clock },
  run = (command, ...args) => store.write((tx) => command(tx, ...args)),
) {
  const today = clock.today();
  const product = ({ id }) => store.read((db) => loadProduct(db, id));
  const choice = async (origin) => ({
    origin,
    food: (await store.read((db) => loadCurrentFoods(db, [origin])))(origin),
  });

  await run(updateSettings, { language: 'en', energyUnit: 'kJ' });
  await run(setBudget, 'day', 1000);
  await run(setGoal, 'protein', 80.5);
  await run(setMark, 'reminderDismissed');

  const pasta = await product(await run(saveProduct, null, PASTA, null));
  const unpriced = await product(await run(saveProduct, null, sauce(null), null));
  await run(setRegular, pasta.id, true);
  await run(confirmItemPart, pasta.id);
  const apple = await run(adoptFood, {
    origin: { kind: 'builtIn', id: 'apple' },
    food: testFood({ name: 'Apple' }),
  });

  const logged = await run(entries.logFood, lunch(today), productChoice(pasta), quantityOf(2, 'named:nest'));
  await run(entries.logFood, lunch(today), productChoice(unpriced), { count: '1 1/2', measure: 'serving' });
  await run(entries.logFood, lunch(today), await choice(apple), grams(150));
  await run(entries.logInSlot, lunch(addDays(today, -1)), logged.after);
  await run(saveMeal, 'Usual lunch', logged.after);
  await run(deleteSavedMeal, await run(saveMeal, 'Once only', logged.after));
  await run(entries.updateEntry, { ...logged.after[0], eatingOut: true });
  const copied = await run(entries.copyEntries, idsOf(logged), [
    { day: addDays(today, 1) },
    { day: addDays(today, 2) },
  ]);
  await run(entries.moveEntries, idsOf(copied).slice(1), { day: today });
  await run(entries.markEaten, idsOf(copied));
  await run(entries.undoEntryChange, await run(entries.deleteEntries, idsOf(logged)));
  await run(saveProduct, unpriced.id, sauce(205), null);
  await run(undoFillingIn, await run(fillIn, { kind: 'product', id: unpriced.id }, 'cost'));
  await run(entries.undoEntryChange, await run(priceEntriesOf, [unpriced.id]));
  await run(mendEntries, unpriced.id, 'price');

  const recipeOf = (name, ...parts) => ({
    name,
    makes: { portions: countOf(4), weight: grams(900) },
    photoFile: null,
    notes: 'Line one\nline two',
    ingredients: parts.map((part) => ({ ...part, quantity: grams(200) })),
  });
  const bake = {
    kind: 'recipe',
    id: await run(saveRecipe, recipeOf('Bake', productChoice(pasta), await choice(apple))),
  };
  const feast = await run(saveRecipe, recipeOf('Feast', await choice(bake)));
  await run(uncookBatch, await run(cookBatch, bake.id));
  const batch = { kind: 'batch', id: await run(cookBatch, bake.id) };
  await run(entries.logFood, lunch(addDays(today, 1)), await choice(batch), portions(1));
  await run(entries.logFood, lunch(today), await choice(bake), portions(1));
  const pot = (await choice(batch)).food;
  await run(
    undoPriceBatch,
    await run(priceBatch, { id: batch.id, cooked: pot, priced: { ...pot, priceMinor: 2 * pot.priceMinor } }),
  );
  await run(reopenBatch, batch.id, await run(endBatch, batch.id, 'thrownAway'));
  await run(deleteRecipe, feast);
  await run(planHelpings, [{ ...logged.after[0], meal: 'dinner' }]);
  await run(repeatWeek, weekOf(today, 1), 1);

  const seen = {
    priceMinor: 379,
    pack: grams(500),
    kind: 'seen',
    day: today,
    shop: 'Market',
    isOffer: false,
  };
  const [priceId] = await run(recordPrices, [{ ...seen, productId: pasta.id }]);
  await run(undoAddPrice, await run(addPrice, { ...seen, productId: unpriced.id }));
  await run(correctPrice, { ...seen, id: priceId, priceMinor: 359 });
  await run(restorePrice, await run(deletePrice, priceId));

  await run(list.chooseForList, { shop: 'Corner shop' });
  await run(list.addTextToList, 'Napkins');
  await run(list.addProductToList, unpriced.id);
  const line = await run(list.putInBasket, pasta.id);
  await run(list.tickLine, line, false);
  await run(list.editLine, line, { ...line, quantity: packs(3), priceMinor: 399 });
  await run(list.tickAll, [line]);
  await run(list.restoreItems, await run(list.removeLine, unpriced.id));
  await run(undoFinishShopping, await run(finishShopping, { shop: 'Market', receiptMinor: 1250 }));
  const trip = await run(saveTrip, {
    day: today,
    shop: 'Market',
    receiptMinor: null,
    purchases: [purchaseOf(pasta)],
  });
  await run(restoreTrip, await run(deleteTrip, trip));

  await run(list.coverAtHome, { ...line, plannedMilli: 900_000 });
  await run(setAmountLeft, pasta.id, grams(300));
  await run(throwAway, pasta.id, grams(50));
  await run(undoStockCorrection, await run(markUsedUp, pasta.id));

  const imported = async (text) => run(importReading, 'food.csv', await readCsv(text), unwatched);
  await run(undoImport, await imported('name,package size,unit,price\nRice,1000,g,1.99'));
  await imported(`date,meal,name,quantity,unit,cost,kcal\n${addDays(today, -2)},dinner,Soup,350,ml,2.20,310`);

  await run(deleteProduct, apple.id);
  await run(changeCurrency, { code: 'KWD', decimals: 3, symbol: 'KD' });
  await run(storeStockLevels, today);
}
