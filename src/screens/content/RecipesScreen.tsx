import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SharedRecipe } from '../../../domain/api/content';
import { searchRecipes } from '../../../domain/content/browse';
import CachedContent from '../../components/content/CachedContent';
import ContentRows from '../../components/content/ContentRows';
import EmptyState from '../../components/ui/EmptyState';
import Screen from '../../components/ui/Screen';
import Segmented from '../../components/ui/Segmented';
import TextField from '../../components/ui/TextField';
import { useRecipes } from '../../store/content';
import { useFavourites } from '../../store/favourites';

const ICON = 'silverware-fork-knife';

export default function RecipesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useRecipes();
  const favourites = useFavourites();
  const [typed, setTyped] = useState('');
  const [onlyFavourites, setOnlyFavourites] = useState(false);

  function results(recipes: SharedRecipe[]) {
    const shelf = onlyFavourites ? recipes.filter(({ id }) => favourites.includes(id)) : recipes;
    if (shelf.length === 0) {
      return (
        <EmptyState
          icon="heart-outline"
          title={t('content:recipes.noFavourites')}
          message={t('content:recipes.noFavouritesMessage')}
        />
      );
    }
    const found = searchRecipes(shelf, typed);
    if (found.length === 0) {
      return (
        <EmptyState icon="magnify" title={t('content:recipes.noMatch')} message={t('content:recipes.noMatchMessage')} />
      );
    }
    return (
      <ContentRows
        items={found}
        row={({ id, title, allergenFree }) => ({
          title,
          detail: allergenFree.length > 0 ? t('content:recipes.freeFrom', { allergens: allergenFree.join(', ') }) : '',
          icon: favourites.includes(id) ? 'heart' : ICON,
          onPress: () => navigation.navigate('Recipe', { recipeId: id }),
        })}
      />
    );
  }

  return (
    <Screen title={t('content:recipes.title')}>
      <CachedContent query={query}>
        {({ recipes }) =>
          recipes.length > 0 ? (
            <>
              <TextField
                label={t('content:recipes.search')}
                placeholder={t('content:recipes.searchExample')}
                value={typed}
                onChangeText={setTyped}
                autoCorrect={false}
                enterKeyHint="search"
              />
              <Segmented
                label={t('content:recipes.show')}
                options={[
                  { value: false, label: t('content:recipes.all') },
                  { value: true, label: t('content:recipes.favourites') },
                ]}
                value={onlyFavourites}
                onChange={setOnlyFavourites}
              />
              {results(recipes)}
            </>
          ) : (
            <EmptyState icon={ICON} title={t('content:recipes.none')} message={t('content:recipes.noneMessage')} />
          )
        }
      </CachedContent>
    </Screen>
  );
}
