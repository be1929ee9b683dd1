import { useTranslation } from 'react-i18next';

import type { EntryValues } from '../../../../domain/entries/values';
import type { EntryForm } from '../../../hooks/useEntryForm';
import { whenText } from '../../../i18n/entryText';
import Button from '../../ui/Button';
import Notice from '../../ui/Notice';

interface DraftOfferProps {
  draft: EntryValues;
  form: EntryForm;
  onResume: () => void;
  onDrop: () => void;
}

export default function DraftOffer({ draft, form, onResume, onDrop }: DraftOfferProps) {
  const { t } = useTranslation();
  const when = whenText(Date.parse(draft.fields.startAt), draft.fields.timeZone, form.now);
  return (
    <Notice
      icon="history"
      message={form.start.original ? t('forms:draft.offerEdit') : t('forms:draft.offer', { when })}
    >
      <Button label={t('forms:draft.resume')} onPress={onResume} />
      <Button kind="quiet" label={t('forms:draft.drop')} onPress={onDrop} />
    </Notice>
  );
}
