import { common, measures, problems } from './common';
import { csv } from './csv';
import { diary } from './diary';
import { foodData } from './food-data';
import { phone } from './phone';
import { plan } from './plan';
import { products } from './products';
import { recipes } from './recipes';
import { scanner } from './scanner';
import { settings } from './settings';
import { shopping } from './shopping';
import { storage } from './storage';
import { trends } from './trends';

export const es = {
  common,
  measures,
  problems,
  diary,
  csv,
  foodData,
  phone,
  plan,
  products,
  recipes,
  scanner,
  settings,
  shopping,
  storage,
  trends,
};
