import { DIARY_SCHEMA, type DiaryTables } from './diary';
import { IMPORT_SCHEMA, type ImportTables } from './imports';
import { MARK_SCHEMA, type MarkTables } from './marks';
import { PRODUCT_SCHEMA, type ProductTables } from './products';
import { RECIPE_SCHEMA, type RecipeTables } from './recipes';
import { SETTINGS_SCHEMA, type SettingsTables } from './settings';
import { SHOPPING_SCHEMA, type ShoppingTables } from './shopping';
import { STOCK_LEVEL_SCHEMA, type StockLevelTables } from './stock-levels';

/**
 * Money is only ever stored in a column whose name ends in "Minor", never inside JSON.
 * That is how a change of currency finds every amount.
 */
export type Tables = SettingsTables &
  ProductTables &
  RecipeTables &
  DiaryTables &
  ShoppingTables &
  StockLevelTables &
  ImportTables &
  MarkTables;

export const FIRST_SCHEMA: readonly string[] = [
  ...SETTINGS_SCHEMA,
  ...PRODUCT_SCHEMA,
  ...RECIPE_SCHEMA,
  ...DIARY_SCHEMA,
  ...SHOPPING_SCHEMA,
  ...IMPORT_SCHEMA,
  ...MARK_SCHEMA,
  // After the tables of events, so that a restore brings the levels in once their triggers have run.
  ...STOCK_LEVEL_SCHEMA,
];
