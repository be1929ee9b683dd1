import { useTranslation } from 'react-i18next';

import { useAction } from '../../hooks/useAction';
import { confirmBringing, confirmErasing } from '../../store/accountActions';
import { accountFailureText, otherDiaryText } from '../../store/accountText';
import type { OtherDiary } from '../../store/otherDiaries';
import { useSession } from '../../store/session';
import Button from '../ui/Button';
import ErrorText from '../ui/ErrorText';
import Notice from '../ui/Notice';

interface OtherDiaryNoticeProps {
  diary: OtherDiary;
  onGone: () => void;
}

export default function OtherDiaryNotice({ diary, onGone }: OtherDiaryNoticeProps) {
  const { t } = useTranslation();
  const { status, account } = useSession();
  const { run, busy, error } = useAction((work: () => Promise<void>) => work().finally(onGone), accountFailureText);
  return (
    <Notice icon="book-lock-outline" message={otherDiaryText(diary)}>
      {status === 'signedIn' && diary.kind !== 'hidden' && (
        <Button
          label={t('account:other.bring')}
          disabled={busy}
          onPress={() => run(() => confirmBringing(diary, account))}
        />
      )}
      <Button
        kind="danger"
        label={t('account:other.erase')}
        disabled={busy}
        onPress={() => run(() => confirmErasing(diary))}
      />
      <ErrorText message={error} />
    </Notice>
  );
}
