export interface RecipeTables {
  recipe: { id: string; name: string };
  batch: { id: string; recipeId: string | null };
}

export const RECIPE_SCHEMA = [
  `CREATE TABLE recipe (id TEXT PRIMARY KEY, name TEXT NOT NULL) STRICT`,
  `CREATE TABLE batch (id TEXT PRIMARY KEY, recipeId TEXT REFERENCES recipe ON DELETE SET NULL) STRICT`,
];
