import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import CachedContent from '../../components/content/CachedContent';
import ContentRows from '../../components/content/ContentRows';
import EmptyState from '../../components/ui/EmptyState';
import Screen from '../../components/ui/Screen';
import { useProducts } from '../../store/content';

const ICON = 'baby-bottle-outline';

export default function ProductsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useProducts();
  return (
    <Screen title={t('content:products.title')}>
      <CachedContent query={query}>
        {({ products }) =>
          products.length > 0 ? (
            <ContentRows
              items={products}
              row={({ id, name, ageRange }) => ({
                title: name,
                detail: ageRange,
                icon: ICON,
                onPress: () => navigation.navigate('Product', { productId: id }),
              })}
            />
          ) : (
            <EmptyState icon={ICON} title={t('content:products.none')} message={t('content:products.noneMessage')} />
          )
        }
      </CachedContent>
    </Screen>
  );
}
