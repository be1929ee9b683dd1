import { useTranslation } from 'react-i18next';

import { useAction } from '../../hooks/useAction';
import { toast } from '../../services/toast';
import { exportDiary } from '../../store/backup';
import { removeChild } from '../../store/children';
import { ask } from '../../store/dialog';
import type { HeldChild } from '../../store/conflicts';
import Button from '../ui/Button';
import ErrorText from '../ui/ErrorText';
import Notice from '../ui/Notice';

interface HeldChildNoticeProps {
  held: HeldChild;
}

/** A child was deleted elsewhere, and this device holds entries that would go with it unseen. */
export default function HeldChildNotice({ held: { child, unsynced } }: HeldChildNoticeProps) {
  const { t } = useTranslation();
  const { name } = child;

  const save = useAction(
    async () => {
      const message = await exportDiary();
      if (message) toast(message);
    },
    () => t('sync:held.exportFailed'),
  );
  const remove = useAction(async () => {
    const sure = await ask({
      title: t('sync:held.removeTitle', { name }),
      message: t('sync:held.removeMessage'),
      choices: [{ label: t('sync:held.confirm'), value: true, kind: 'danger' }],
    });
    if (sure) await removeChild(child.id);
  });

  return (
    <Notice tone="caution" message={t('sync:held.message', { name, count: unsynced })}>
      <Button label={t('sync:held.export')} busy={save.busy} onPress={() => save.run()} />
      <Button kind="danger" label={t('sync:held.remove', { name })} className="shrink" onPress={() => remove.run()} />
      <ErrorText message={save.error ?? remove.error} />
    </Notice>
  );
}
