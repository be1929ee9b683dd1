import { useTranslation } from 'react-i18next';

import NoChildren from '../../components/children/NoChildren';
import Screen from '../../components/ui/Screen';
import { useToday } from '../../hooks/useNow';
import { dayText } from '../../i18n/dates';
import { useSelectedChild } from '../../store/children';

export default function TodayScreen() {
  const { t } = useTranslation();
  const child = useSelectedChild();
  const today = useToday();
  return (
    <Screen eyebrow={dayText(today, 'long')} title={child?.name ?? t('common:today')}>
      {child === null && <NoChildren />}
    </Screen>
  );
}
