import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../ui/Button';
import EmptyState from '../ui/EmptyState';
import Loaded from '../ui/Loaded';
import Loading from '../ui/Loading';
import Screen from '../ui/Screen';

interface CardAbsentProps {
  query: { currentData?: unknown; isError: boolean; refetch: () => unknown };
  /** The query has answered, but something else that the screen needs has not. */
  waiting?: boolean;
}

/** A card's screen while it has no card to draw: loading, unreadable, or gone. */
export default function CardAbsent({ query, waiting }: CardAbsentProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const gone = (
    <EmptyState icon="card-remove-outline" title={t('cards:gone')} message={t('cards:goneMessage')}>
      <Button
        kind="main"
        label={t('cards:allCards')}
        onPress={() => navigation.navigate('Cards', undefined, { pop: true })}
      />
    </EmptyState>
  );
  return (
    <Screen title={t('cards:untitled')}>
      <Loaded query={query}>{() => (waiting ? <Loading /> : gone)}</Loaded>
    </Screen>
  );
}
