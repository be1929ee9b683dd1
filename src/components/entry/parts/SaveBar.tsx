import { useTranslation } from 'react-i18next';

import { useAction } from '../../../hooks/useAction';
import Button from '../../ui/Button';
import ErrorText from '../../ui/ErrorText';
import KeepClear from '../../ui/KeepClear';

interface SaveBarProps {
  onSave: () => Promise<void>;
  /** Something is still on its way into the form, such as a photo. */
  waiting: boolean;
}

export default function SaveBar({ onSave, waiting }: SaveBarProps) {
  const { t } = useTranslation();
  const { run, busy, error } = useAction(onSave);
  return (
    <KeepClear className="gap-2 border-t border-divider px-5 py-3">
      <ErrorText message={error} />
      <Button kind="main" label={t('common:save')} busy={busy || waiting} onPress={run} />
    </KeepClear>
  );
}
