import { useTranslation } from 'react-i18next';

import CachedContent from '../../components/content/CachedContent';
import NutritionTable from '../../components/content/NutritionTable';
import Button from '../../components/ui/Button';
import Screen from '../../components/ui/Screen';
import Txt from '../../components/ui/Txt';
import type { ScreenProps } from '../../config/routes';
import { openWebLink } from '../../services/openLink';
import { useProducts } from '../../store/content';

export default function ProductScreen({ route }: ScreenProps<'Product'>) {
  const { t } = useTranslation();
  const query = useProducts();
  const product = query.data?.products.find(({ id }) => id === route.params.productId);
  const shop = product?.buyUrl;
  return (
    <Screen
      title={t('content:products.product')}
      width="form"
      footer={
        shop && (
          <Button kind="main" icon="open-in-new" label={t('content:products.buy')} onPress={() => openWebLink(shop)} />
        )
      }
    >
      <CachedContent query={query}>
        {() =>
          product && (
            <>
              <Txt variant="headline" heading={2}>
                {product.name}
              </Txt>
              <Txt variant="strong" tone="bottle">
                {product.ageRange}
              </Txt>
              <Txt variant="reading">{product.description}</Txt>
              {product.nutritionTable.length > 0 && <NutritionTable rows={product.nutritionTable} />}
            </>
          )
        }
      </CachedContent>
    </Screen>
  );
}
