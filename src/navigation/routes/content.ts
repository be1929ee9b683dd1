import loadLater from '../../components/shell/loadLater';
import type { Routes } from './types';

export default {
  Resources: { path: 'resources', component: loadLater(() => import('../../screens/content/ResourcesScreen')) },
  Tip: { path: 'resources/:tipId', component: loadLater(() => import('../../screens/content/TipScreen')) },
  Recipes: { path: 'recipes', component: loadLater(() => import('../../screens/content/RecipesScreen')) },
  Recipe: {
    path: 'recipes/:recipeId',
    alias: ['r/:recipeId'],
    component: loadLater(() => import('../../screens/content/RecipeScreen')),
  },
  Products: { path: 'products', component: loadLater(() => import('../../screens/content/ProductsScreen')) },
  Product: { path: 'products/:productId', component: loadLater(() => import('../../screens/content/ProductScreen')) },
  Pharmacies: { path: 'pharmacies', component: loadLater(() => import('../../screens/content/PharmaciesScreen')) },
  Coverage: { path: 'coverage', component: loadLater(() => import('../../screens/content/CoverageScreen')) },
} satisfies Routes;
