import { button, field, tab } from './diary';
import { expect } from './test';

export const sheet = (page, name) => page.getByRole('dialog', { name, exact: true });

/** `section` is "Shopping" or "At home". */
export async function openPlanSection(page, section) {
  await tab(page, 'Plan').click();
  await tab(page, section).click();
}

/** The checkbox of a line, with its name and quantity. */
export const listLine = (page, name) =>
  page.getByTestId('list-line').filter({ has: page.getByText(name, { exact: true }), visible: true });

/** The button of a line, with what it costs. */
export const linePrice = (page, name) => page.getByRole('button', { name: `Change ${name},` });

/** The row of a product at home, with its amount and worth. */
export const pantryRow = (page, name) =>
  page.getByTestId('pantry-row').filter({ has: page.getByText(name, { exact: true }) });

export async function tick(page, ...names) {
  for (const name of names) {
    await listLine(page, name).click();
    await expect(listLine(page, name)).toBeChecked();
  }
}

/** Fills the open sheet of a price or an item, and saves it. Every figure is text, and optional. */
export async function savePrice(page, name, { price, size, packages, amount, offer, seen, shop } = {}) {
  const form = sheet(page, name);
  if (price) await field(form, 'Price').fill(price);
  if (size) {
    await expect(field(form, 'Price')).toBeVisible();
    if (await button(form, 'Change size').isVisible()) await button(form, 'Change size').click();
    await field(form, 'Package size').fill(size);
  }
  if (packages) await field(form, 'Packages').fill(packages);
  if (amount) await field(form, 'Amount').fill(amount);
  if (offer) await form.getByRole('checkbox', { name: 'Offer' }).click();
  if (seen) await form.getByRole('checkbox', { name: 'Only seen' }).click();
  if (shop) await nameShop(form, shop);
  await button(form, 'Save').click();
  await expect(form).toBeHidden();
}

/** Types the shop's name, whether or not it is known. */
export async function nameShop(within, shop) {
  await within.getByRole('button', { name: /^(Add|Other) shop$/ }).click();
  await field(within, 'Shop').fill(shop);
}

/** Takes the figures of `savePrice`. It does not tick the line. */
export async function correctLine(page, name, figures) {
  await linePrice(page, name).click();
  await savePrice(page, name, figures);
}

/** Shows the list at a shop that has prices. */
export async function chooseShop(page, shop) {
  const chip = page.getByRole('radio', { name: shop });
  await chip.click();
  await expect(chip).toBeChecked();
}

export async function finishShopping(page, { shop, receipt } = {}) {
  await button(page, 'Finish shopping').click();
  const form = sheet(page, 'Finish shopping');
  if (shop) await nameShop(form, shop);
  if (receipt) await field(form, 'Receipt total').fill(receipt);
  await button(form, 'Record purchase').click();
  await expect(form).toBeHidden();
}

/** Picks one of the user's products in the open search. */
export async function pickProduct(page, name) {
  await field(page, 'Search foods').fill(name);
  await page
    .getByTestId('food-row')
    .filter({ has: page.getByText(name, { exact: true }) })
    .first()
    .click();
}

export async function addToList(page, ...names) {
  await button(page, 'Add item').click();
  for (const name of names) {
    await pickProduct(page, name);
    await expect(page.getByText(`Added to the list: ${name}`)).toBeVisible();
  }
  await button(page, 'Done').click();
}

/** On At home. `action` is "This much left", "Thrown away" or "Used up"; with no amount it is about all of it. */
export async function correctStock(page, name, action, amount) {
  await pantryRow(page, name).click();
  const form = sheet(page, name);
  if (amount) await field(form, 'Amount').fill(amount);
  await button(form, action).click();
  await expect(form).toBeHidden();
}

/** On At home: food that was never recorded as bought. */
export async function addAtHome(page, name, amount) {
  await button(page, 'Add food at home').click();
  await pickProduct(page, name);
  await field(sheet(page, name), 'Amount').fill(amount);
  await button(sheet(page, name), 'Add').click();
  await expect(pantryRow(page, name)).toBeVisible();
}
