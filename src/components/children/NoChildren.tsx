import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../ui/Button';
import EmptyState from '../ui/EmptyState';

/** What a screen shows in place of a diary, until there is a profile. */
export default function NoChildren() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState icon="account-child-outline" title={t('children:empty')} message={t('children:emptyHint')}>
      <Button kind="main" icon="plus" label={t('children:add')} onPress={() => navigation.navigate('ChildEditor')} />
    </EmptyState>
  );
}
