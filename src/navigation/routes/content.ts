import { lazy } from 'react';

import type { Routes } from './types';

export default {
  Resources: { path: 'resources', component: lazy(() => import('../../screens/content/ResourcesScreen')) },
  Tip: { path: 'resources/:tipId', component: lazy(() => import('../../screens/content/TipScreen')) },
  Recipes: { path: 'recipes', component: lazy(() => import('../../screens/content/RecipesScreen')) },
  Recipe: {
    path: 'recipes/:recipeId',
    alias: ['r/:recipeId'],
    component: lazy(() => import('../../screens/content/RecipeScreen')),
  },
  Products: { path: 'products', component: lazy(() => import('../../screens/content/ProductsScreen')) },
  Product: { path: 'products/:productId', component: lazy(() => import('../../screens/content/ProductScreen')) },
  Pharmacies: { path: 'pharmacies', component: lazy(() => import('../../screens/content/PharmaciesScreen')) },
  Coverage: { path: 'coverage', component: lazy(() => import('../../screens/content/CoverageScreen')) },
} satisfies Routes;
