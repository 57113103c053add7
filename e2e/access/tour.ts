import { chooseCsv } from '../support/csv';
import { button, field } from '../support/diary';

const front = async (page) =>
  (await page.getByRole('dialog').count()) ? page.getByRole('dialog').last() : page;

const press =
  (name, role = 'button') =>
  async (page) =>
    (await front(page)).getByRole(role, { name, exact: true }).first().click();
const row =
  (testId, text = '') =>
  async (page) =>
    (await front(page)).getByTestId(testId).filter({ hasText: text, visible: true }).first().click();
const type = (name, text) => async (page) => field(await front(page), name).fill(text);
export const until = (text) => (page) => page.getByText(text).filter({ visible: true }).first().waitFor();
const csv = (text) => (page) => chooseCsv(page, text);

async function chooseOwnBackup(page) {
  const download = page.waitForEvent('download');
  await button(page, 'Back up').click();
  const file = await (await download).path();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose file').click();
  await (await chooser).setFiles(file);
}

const DIARY_CSV = `date,meal,name,cost\n2027-01-02,lunch,Soup,2.50\n${'never,lunch,Soup,1\n'.repeat(9)}`;

/**
 * Every screen by its route's name, with a text that it shows once it has loaded, and the steps from it to each dialog. A dialog is named after the file that
 * draws it, and after a space comes which of its forms this is. `:ids` in a path come from the diary.
 */
export const TOURS = {
  logging: {
    Day: {
      path: '/',
      shows: 'Aaa',
      dialogs: {
        'calendar-sheet': [press(/pick a date/)],
        'quick-add-sheet': [press('Quick add')],
        'entry-frame': [row('entry', 'Aaa')],
        'meal-options-sheet': [press('Options for Breakfast')],
        'copy-sheet': [press('Options for Breakfast'), press('Copy or move')],
        'save-meal-sheet': [press('Options for Breakfast'), press('Save as a meal')],
      },
    },
    AddEntry: {
      path: '/add?meal=breakfast',
      shows: 'Regulars',
      dialogs: {
        'amount-sheet': [type('Search foods', 'Aaa'), row('food-row', 'Aaa')],
        'saved-meal-sheet': [type('Search foods', 'Mealabc'), row('food-row', 'Mealabc')],
      },
    },
    'AddEntry scanning': { path: '/add?tab=scan', shows: 'Camera access is off' },
    History: {
      path: '/history',
      shows: 'Yesterday',
      dialogs: { 'food-history': [type('Search history', 'Aaa'), row('history-food'), until('Breakfast')] },
    },
    Trends: {
      path: '/trends',
      shows: 'Paid against eaten',
      dialogs: { 'bar-list-sheet': [press('Show costs as a list')], 'list-sheet': [press(/^Show all/)] },
    },
    MissingFigures: { path: '/trends/missing/cost/2026-01-01/2027-01-06', shows: 'Basil' },
  },
  foods: {
    Products: { path: '/products', shows: 'Aaa' },
    NewProduct: {
      path: '/products/new',
      shows: 'Package size',
      dialogs: {
        'size-field': [press(/^Package unit/)],
        'barcode-field': [press('Scan the code'), until('Camera access is off')],
        'photo-field': [press('Add photo')],
        'use-discard-guard': [type('Name', 'Oats'), press('Back')],
      },
    },
    'NewProduct in full': {
      path: '/products/new',
      shows: 'Package size',
      steps: [press(/^More options/), press('Add a portion'), press('Save')],
    },
    EditProduct: {
      path: '/products/:productId',
      shows: 'Price history',
      dialogs: { 'delete-product': [press('Delete product')] },
    },
    Prices: {
      path: '/products/:productId/prices',
      shows: 'Entries are costed at',
      dialogs: { 'price-sheet': [row('price-row')] },
    },
    'Prices empty': {
      path: '/products/:unpricedId/prices',
      shows: 'No prices yet',
      dialogs: {
        'mend-offers': [press('Add price'), type('Price', '2'), press('Save'), until('Leave as logged')],
      },
    },
    Recipes: { path: '/recipes', shows: 'Stew' },
    NewRecipe: { path: '/recipes/new', shows: 'Portions' },
    EditRecipe: {
      path: '/recipes/:recipeId/edit',
      shows: 'Basil',
      dialogs: { 'ingredient-picker': [press('Add ingredients'), until('Regulars')] },
    },
    Recipe: {
      path: '/recipes/:recipeId',
      shows: '6 portions left',
      dialogs: { 'batch-sheet': [row('batch-row')], 'delete-recipe-sheet': [press('Delete recipe')] },
    },
  },
  planning: {
    Week: {
      path: '/plan',
      shows: 'Spread Stew',
      dialogs: {
        'repeat-sheet': [press('Repeat a week')],
        'spread-sheet': [press(/^Spread Stew/)],
        'plan-sheet': [press(/^More for/)],
      },
    },
    FillPlan: {
      path: '/plan/fill?from=2027-01-10&to=2027-01-11',
      shows: 'lowest cost found',
      dialogs: { 'swap-sheet': [row('proposed-meal', 'Dinner')] },
    },
    Shopping: {
      path: '/shopping',
      shows: 'In the basket',
      dialogs: {
        'purchase-sheet': [press(/^Change Aaa/)],
        'add-item-sheet': [press('Add item'), until('Regulars')],
        'finish-sheet': [row('list-line', 'Aaa'), press('Finish shopping')],
      },
    },
    ShopScan: { path: '/shopping/scan', shows: 'In the basket' },
    Trips: { path: '/shopping/trips', shows: 'Shopabc' },
    Trip: {
      path: '/shopping/trip/:tripId',
      shows: 'Aaa',
      dialogs: { 'trip-items': [press('Add item'), until('Regulars')] },
    },
    Pantry: {
      path: '/pantry',
      shows: 'Aaa',
      dialogs: {
        'stock-sheet': [row('pantry-row')],
        'pantry-screen': [press('Add food at home'), until('Regulars')],
      },
    },
  },
  settings: {
    Settings: {
      path: '/settings',
      shows: 'Daily budget',
      dialogs: {
        'erase-row': [press('Erase all data')],
        'currency-sheet': [press(/^Currency/)],
        'currency-sheet rounding': [
          press(/^Currency/),
          type('Search currencies', 'JPY'),
          (page) => page.getByText(/JPY/).last().click(),
        ],
      },
    },
    Data: {
      path: '/settings/data',
      shows: 'Restore or import',
      dialogs: {
        'restore-sheet': [chooseOwnBackup],
        'import-sheet refusal': [csv('nothing,known\n1,2'), until('cannot be imported')],
        'import-sheet': [csv(DIARY_CSV), until('The first rows')],
        'row-problems': [csv(DIARY_CSV), press('Show them all')],
        'recent-imports': [
          csv(DIARY_CSV),
          press('Import'),
          until('Imported 1 entry'),
          (page) => page.reload(),
          press('Undo diary.csv'),
        ],
      },
    },
    Widgets: { path: '/settings/widgets', shows: 'Lock Screen' },
    Privacy: { path: '/settings/privacy', shows: 'Nothing is sent' },
    About: { path: '/settings/about', shows: 'Public domain' },
  },
};

/** What shows only with no diary, or with a damaged one. */
export const FIRST_DAY = {
  path: '/',
  shows: 'Set a daily food budget',
  dialogs: { 'budget-sheet': [press('Choose an amount')] },
};
export const DAMAGED = {
  path: '/',
  shows: 'Your diary will not open',
  dialogs: { 'broken-diary': [press('Start with an empty diary')] },
};
