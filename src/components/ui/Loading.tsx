import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { palette } from '../../theme/tokens';

export default function Loading() {
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={t('common:loading')} color={palette.muted} className="grow py-10" />;
}
