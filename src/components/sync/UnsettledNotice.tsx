import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useRival } from '../../store/conflicts';
import Button from '../ui/Button';
import Notice from '../ui/Notice';

interface UnsettledNoticeProps {
  kind: 'children' | 'events';
  id: string;
}

/** Says on a record's own page that there is another copy of it. */
export default function UnsettledNotice({ kind, id }: UnsettledNoticeProps) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  if (!useRival(kind, id)) return null;
  return (
    <Notice tone="caution" icon="call-split" message={t(`sync:unsettled.${kind}`)}>
      <Button label={t('sync:review')} onPress={() => navigate('Conflicts')} />
    </Notice>
  );
}
