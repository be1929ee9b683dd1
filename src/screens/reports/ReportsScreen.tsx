import { useTranslation } from 'react-i18next';

import NoChildren from '../../components/children/NoChildren';
import ChildChips from '../../components/history/ChildChips';
import ReportForm from '../../components/reports/ReportForm';
import ReportHistory from '../../components/reports/ReportHistory';
import Screen from '../../components/ui/Screen';
import { useSelectedChild } from '../../store/children';

export default function ReportsScreen() {
  const { t } = useTranslation();
  const child = useSelectedChild();
  return (
    <Screen eyebrow={child?.name} title={t('reports:title')} width="form">
      {child === null && <NoChildren />}
      {child && (
        <>
          <ChildChips />
          <ReportForm childId={child.id} />
          <ReportHistory childId={child.id} />
        </>
      )}
    </Screen>
  );
}
