import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SharedRecipe } from '../../../domain/api/content';
import CachedContent from '../../components/content/CachedContent';
import RecipeLines from '../../components/content/RecipeLines';
import Button from '../../components/ui/Button';
import ErrorText from '../../components/ui/ErrorText';
import IconButton from '../../components/ui/IconButton';
import Panel from '../../components/ui/Panel';
import Screen from '../../components/ui/Screen';
import Txt from '../../components/ui/Txt';
import type { ScreenProps } from '../../config/routes';
import { useAction } from '../../hooks/useAction';
import { shareLink } from '../../services/device/shareLink';
import { toast } from '../../services/toast';
import { useRecipes } from '../../store/content';
import { setFavourite, useFavourites } from '../../store/favourites';

export default function RecipeScreen({ route: { params } }: ScreenProps<'Recipe'>) {
  const { t } = useTranslation();
  const query = useRecipes();
  const recipe = query.data?.recipes.find(({ id }) => id === params.recipeId);
  const isFavourite = useFavourites().includes(params.recipeId);
  const [brokenImage, setBrokenImage] = useState<string>();

  const toggleFavourite = () =>
    setFavourite(params.recipeId, !isFavourite).catch(() =>
      toast(t('content:recipes.favouriteFailed'), { failed: true }),
    );

  const share = useAction(
    async ({ title, shareUrl }: SharedRecipe) => {
      if ((await shareLink(title, shareUrl)) === 'copied') toast(t('content:recipes.linkCopied'));
    },
    () => t('content:recipes.shareFailed', { link: recipe?.shareUrl ?? '' }),
  );

  return (
    <Screen
      title={t('content:recipes.recipe')}
      width="form"
      actions={
        recipe && (
          <IconButton
            filled
            icon={isFavourite ? 'heart' : 'heart-outline'}
            label={t('content:recipes.favourite')}
            chosen={isFavourite}
            onPress={toggleFavourite}
          />
        )
      }
      footer={
        recipe && (
          <>
            <ErrorText message={share.error} />
            <Button
              kind="main"
              icon="share-variant-outline"
              label={t('content:recipes.share')}
              onPress={() => share.run(recipe)}
            />
          </>
        )
      }
    >
      <CachedContent query={query}>
        {() =>
          recipe && (
            <>
              {recipe.imageUrl && recipe.imageUrl !== brokenImage ? (
                <Panel flush>
                  <Image
                    source={recipe.imageUrl}
                    accessibilityLabel={recipe.title}
                    style={{ aspectRatio: 16 / 9 }}
                    onError={() => setBrokenImage(recipe.imageUrl)}
                  />
                </Panel>
              ) : null}
              <Txt variant="headline" heading={2}>
                {recipe.title}
              </Txt>
              {recipe.allergenFree.length > 0 && (
                <Txt variant="strong" tone="meal">
                  {t('content:recipes.freeFrom', { allergens: recipe.allergenFree.join(', ') })}
                </Txt>
              )}
              <RecipeLines title={t('content:recipes.ingredients')} lines={recipe.ingredients} />
              <Txt variant="caption" tone="faint" className="px-1">
                {t('content:recipes.checkLabels')}
              </Txt>
              <RecipeLines title={t('content:recipes.steps')} lines={recipe.steps} numbered />
            </>
          )
        }
      </CachedContent>
    </Screen>
  );
}
