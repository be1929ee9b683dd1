import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import ChildSummary from '../../components/children/ChildSummary';
import NoChildren from '../../components/children/NoChildren';
import Button from '../../components/ui/Button';
import Loaded from '../../components/ui/Loaded';
import Screen from '../../components/ui/Screen';
import { useChildren } from '../../store/children';

export default function ChildListScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useChildren();
  const add = (
    <Button kind="main" icon="plus" label={t('children:add')} onPress={() => navigation.navigate('ChildEditor')} />
  );
  return (
    <Screen title={t('children:title')} width="form" footer={query.data?.length ? add : undefined}>
      <Loaded query={query}>
        {(children) =>
          children.length === 0 ? (
            <NoChildren />
          ) : (
            children.map((child) => <ChildSummary key={child.id} child={child} />)
          )
        }
      </Loaded>
    </Screen>
  );
}
