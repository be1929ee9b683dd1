import { useTranslation } from 'react-i18next';

import { useUnfetched } from '../../store/firstSync';
import Notice from '../ui/Notice';

/** For a new profile, while the account may have the same child already. */
export default function TwinWarning() {
  const { t } = useTranslation();
  return useUnfetched() ? <Notice tone="caution" message={t('account:unfetched.twin')} /> : null;
}
