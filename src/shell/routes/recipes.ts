import { route, type Route } from './route';

export const recipesRoutes: Route[] = [
  route('Recipes', 'recipes', async () => (await import('@/features/recipes/recipes-screen')).RecipesScreen),
  route(
    'NewRecipe',
    'recipes/new',
    async () => (await import('@/features/recipes/form-screens')).NewRecipeScreen,
  ),
  route('Recipe', 'recipes/:id', async () => (await import('@/features/recipes/recipe-screen')).RecipeScreen),
  route(
    'EditRecipe',
    'recipes/:id/edit',
    async () => (await import('@/features/recipes/form-screens')).EditRecipeScreen,
  ),
  route('Trends', 'trends', async () => (await import('@/features/trends/trends-screen')).TrendsScreen),
  route(
    'MissingFigures',
    'trends/missing/:lacking/:from/:to',
    async () => (await import('@/features/trends/missing-figures-screen')).MissingFiguresScreen,
  ),
];
