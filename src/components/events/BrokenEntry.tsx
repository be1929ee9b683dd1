import { useTranslation } from 'react-i18next';

import type { DiaryEvent } from '../../../domain/records/event';
import { useOneTap } from '../../hooks/useOneTap';
import { toastSaved } from '../../services/toast';
import { ask } from '../../store/dialog';
import { deleteRecord } from '../../store/records';
import Button from '../ui/Button';
import Notice from '../ui/Notice';

interface BrokenEntryProps {
  event: DiaryEvent;
}

/** Stands in a list for an entry that cannot be drawn. */
export default function BrokenEntry({ event }: BrokenEntryProps) {
  const { t } = useTranslation();
  const remove = useOneTap(async () => {
    const sure = await ask({
      title: t('events:broken.deleteTitle'),
      message: t('events:broken.deleteMessage'),
      choices: [{ label: t('common:delete'), value: true, kind: 'danger' }],
    });
    if (sure) toastSaved(t('events:broken.deleted'), await deleteRecord('events', event));
  });
  return (
    <Notice tone="caution" message={t('events:broken.message')}>
      <Button kind="danger" label={t('common:delete')} onPress={remove} />
    </Notice>
  );
}
